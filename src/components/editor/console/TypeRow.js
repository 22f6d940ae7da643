import { useNavigation } from '@react-navigation/native';

import { MAX_PUBLISHED_RESTAURANT_COUNT } from '../../../config/editorLimits';
import { EDITOR_TYPES } from '../../../config/editorTypes';
import { useLocale } from '../../../hooks/useLocale';
import Badge from '../../Badge';
import Icon from '../../Icon';
import ListRow from '../../ListRow';

/** A content type with its counts from `summaries`. It opens the type's list. */
export default function TypeRow({ contentType, summaries }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { publishedCount = 0, draftCount = 0 } = summaries.find(({ type }) => type === contentType) ?? {};
  const countKey = contentType === 'restaurants' ? 'publishedOfLimit' : 'published';
  return (
    <ListRow
      leading={<Icon name={EDITOR_TYPES[contentType].icon} size={22} />}
      title={t(`editor.types.${contentType}.title`)}
      subtitle={t(`editor.console.${countKey}`, { publishedCount, limit: MAX_PUBLISHED_RESTAURANT_COUNT })}
      trailing={draftCount > 0 && <Badge label={t('editor.console.drafts', { count: draftCount })} />}
      onPress={() => navigation.navigate('EditorRecordList', { contentType })}
    />
  );
}
