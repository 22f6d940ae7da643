import { useNavigation } from '@react-navigation/native';

import { MAX_PUBLISHED_RESTAURANT_COUNT } from '../../../config/editorLimits';
import { EDITOR_TYPES } from '../../../config/editorTypes';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useLocale } from '../../../hooks/useLocale';
import Icon from '../../Icon';
import ListRow from '../../ListRow';
import { createBadgeProps } from './createBadgeProps';

/** A content type with its counts from `summaries`. It opens the type's list. */
export default function TypeRow({ contentType, summaries }) {
  const { t } = useLocale();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const { publishedCount = 0, draftCount = 0 } = summaries.find(({ type }) => type === contentType) ?? {};
  const countKey = contentType === 'restaurants' ? 'publishedOfLimit' : 'published';
  const subtitle = t(`editor.console.${countKey}`, { publishedCount, limit: MAX_PUBLISHED_RESTAURANT_COUNT });
  const badge = draftCount > 0 && t('editor.console.drafts', { count: draftCount });
  return (
    <ListRow
      leading={!isTextLarge && <Icon name={EDITOR_TYPES[contentType].icon} size={22} />}
      title={t(`editor.types.${contentType}.title`)}
      {...createBadgeProps(subtitle, badge, isTextLarge)}
      onPress={() => navigation.navigate('EditorRecordList', { contentType })}
    />
  );
}
