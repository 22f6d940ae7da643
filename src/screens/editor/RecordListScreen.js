import Button from '../../components/Button';
import { createBadgeProps } from '../../components/editor/console/createBadgeProps';
import ListAdvice from '../../components/editor/console/ListAdvice';
import EditorScreen from '../../components/editor/EditorScreen';
import HistoryButton from '../../components/editor/HistoryButton';
import QueryList from '../../components/editor/QueryList';
import EmptyState from '../../components/EmptyState';
import { EDITOR_TYPES } from '../../config/editorTypes';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useLocale } from '../../hooks/useLocale';
import { useListRecordsQuery } from '../../services/editor/recordsApi';
import { layout } from '../../styles/layout';
import { describeRecord, getRecordLabel } from '../../utils/editor/recordLabels';

export default function RecordListScreen({ navigation, route }) {
  const { contentType } = route.params;
  const locale = useLocale();
  const { t, localize } = locale;
  const isTextLarge = useIsTextLarge();
  const query = useListRecordsQuery(contentType);
  const records = query.data ?? [];
  const { icon } = EDITOR_TYPES[contentType];
  const canAdd = contentType !== 'building' || query.data?.length === 0;
  const openRecord = (id) => navigation.navigate('EditorRecord', { contentType, id });

  const getRowProps = (record) => ({
    icon,
    tone: record.published ? 'primary' : 'neutral',
    title: localize(getRecordLabel(record)),
    ...createBadgeProps(
      describeRecord(contentType, record, locale),
      !record.published && t('editor.list.draft'),
      isTextLarge,
    ),
    onPress: () => openRecord(record.id),
  });

  return (
    <EditorScreen
      title={t(`editor.types.${contentType}.title`)}
      actions={<HistoryButton contentType={contentType} />}
      footer={
        canAdd && (
          <Button
            icon="add"
            label={t(`editor.types.${contentType}.new`)}
            onPress={() => openRecord()}
            style={layout.fill}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={records}
        getRowProps={getRowProps}
        header={<ListAdvice contentType={contentType} records={records} />}
        emptyState={
          <EmptyState
            icon={icon}
            title={t('editor.list.empty')}
            message={t(`editor.types.${contentType}.purpose`)}
          />
        }
      />
    </EditorScreen>
  );
}
