import { useNavigation } from '@react-navigation/native';

import { MAX_PUBLISHED_RESTAURANT_COUNT } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import { describeAttentionItem } from '../../../utils/editor/attentionItems';
import Banner from '../../Banner';
import RowCard from '../../RowCard';

/** What a type adds above its list: the holiday import, or the warning about too few restaurants. */
export default function ListAdvice({ contentType, records }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const count = records.filter(({ published }) => published).length;

  if (contentType === 'holidays') {
    return (
      <RowCard
        isHighlighted
        icon="download-outline"
        title={locale.t('editor.imports.holidays.title')}
        subtitle={locale.t('editor.imports.holidays.summary')}
        onPress={() => navigation.navigate('EditorHolidayImport')}
      />
    );
  }
  if (contentType === 'restaurants' && count < MAX_PUBLISHED_RESTAURANT_COUNT) {
    const { title, hint } = describeAttentionItem({ code: 'too_few_restaurants', count }, locale);
    return <Banner icon="alert-circle-outline" tone="primary" title={title} message={hint} />;
  }
  return null;
}
