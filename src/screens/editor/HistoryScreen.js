import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EditorScreen from '../../components/editor/EditorScreen';
import HistoryEntrySheet from '../../components/editor/history/HistoryEntrySheet';
import QueryList from '../../components/editor/QueryList';
import EmptyState from '../../components/EmptyState';
import { EDITOR_TYPES } from '../../config/editorTypes';
import { useLocale } from '../../hooks/useLocale';
import { useListHistoryInfiniteQuery } from '../../services/editor/historyApi';
import { selectNow } from '../../store/deviceSlice';
import { formatTimestamp, joinDetails } from '../../utils/formatters';

const ACTION_TONES = { publish: 'success', unpublish: 'neutral', delete: 'error', restore: 'info' };

/** Every change, newest first; or those of the route's `contentType` or `recordId`. */
export default function HistoryScreen({ route }) {
  const { t, localize } = useLocale();
  const now = useSelector(selectNow);
  const query = useListHistoryInfiniteQuery(route.params);
  const [selectedEntry, setSelectedEntry] = useState(null);
  const entries = query.data?.pages.flatMap(({ items }) => items) ?? [];

  function describeChange({ type, action, editorEmail, createdAt }) {
    const details = joinDetails(t(`editor.types.${type}.title`), formatTimestamp(createdAt, now, t));
    return `${t(`editor.history.actions.${action}`, { editorEmail })}\n${details}`;
  }

  const getRowProps = (entry) => ({
    icon: entry.action === 'delete' ? 'trash-outline' : EDITOR_TYPES[entry.type].icon,
    tone: ACTION_TONES[entry.action],
    title: localize(entry.label),
    subtitle: describeChange(entry),
    onPress: () => setSelectedEntry(entry),
  });

  return (
    <EditorScreen title={t('editor.history.title')}>
      <QueryList
        query={query}
        items={entries}
        getRowProps={getRowProps}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t('editor.history.empty')}
            message={t('editor.history.emptyHint')}
          />
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="secondary"
              label={t('editor.history.showEarlier')}
              isBusy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          ) : null
        }
      />
      {selectedEntry && (
        <HistoryEntrySheet
          entry={selectedEntry}
          summary={describeChange(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </EditorScreen>
  );
}
