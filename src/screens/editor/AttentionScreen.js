import AppText from '../../components/AppText';
import EditorScreen from '../../components/editor/EditorScreen';
import QueryList from '../../components/editor/QueryList';
import EmptyState from '../../components/EmptyState';
import { EDITOR_TYPES } from '../../config/editorTypes';
import { useLocale } from '../../hooks/useLocale';
import { useListAttentionItemsQuery } from '../../services/editor/recordsApi';
import {
  describeAttentionItem,
  getAttentionTarget,
  isSetUpIncomplete,
} from '../../utils/editor/attentionItems';

/** The gaps in the published content, each leading to its fix. On a new installation, the set-up checklist. */
export default function AttentionScreen({ navigation }) {
  const locale = useLocale();
  const { t } = locale;
  const query = useListAttentionItemsQuery();
  const items = (query.data ?? []).map((item, index) => ({ ...item, id: index }));
  const isChecklist = isSetUpIncomplete(items);

  function getRowProps(item) {
    const { title, hint } = describeAttentionItem(item, locale);
    const target = getAttentionTarget(item);
    return {
      icon: EDITOR_TYPES[item.type]?.icon ?? 'alert-circle-outline',
      title,
      subtitle: hint,
      hasChevron: Boolean(target),
      onPress: target ? () => navigation.navigate(...target) : undefined,
    };
  }

  return (
    <EditorScreen title={t(isChecklist ? 'editor.attention.setUpTitle' : 'editor.attention.title')}>
      <QueryList
        query={query}
        items={items}
        getRowProps={getRowProps}
        header={isChecklist && <AppText color="onSurfaceVariant">{t('editor.attention.setUpHint')}</AppText>}
        emptyState={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('editor.attention.none')}
            message={t('editor.attention.noneHint')}
          />
        }
      />
    </EditorScreen>
  );
}
