import { useState } from 'react';

import ContentScreen from '../components/ContentScreen';
import EmptyState from '../components/EmptyState';
import OfflineBar from '../components/OfflineBar';
import IssueCard from '../components/publications/IssueCard';
import IssueReader from '../components/publications/IssueReader';
import Screen from '../components/Screen';
import Unavailable from '../components/Unavailable';
import { useIssueActions } from '../hooks/useIssueActions';
import { useLocale } from '../hooks/useLocale';
import { PUBLICATION_CONTENT_TYPES, useIssueEntry } from '../hooks/usePublications';

function UnreadableIssue({ entry: { issue, isPublished } }) {
  const { t } = useLocale();
  const { startDownload } = useIssueActions();
  const action = { label: t('publications.reader.downloadAgain'), onPress: () => startDownload(issue.id) };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('publications.reader.unreadable')}
      message={t('publications.reader.damaged')}
      action={isPublished ? action : undefined}
    />
  );
}

/** Shows the downloaded PDF; without a readable one, the card that downloads or deletes it. */
export default function ReaderScreen({ route }) {
  const { t, localize } = useLocale();
  const entry = useIssueEntry(route.params.issueId);
  const [unreadableFileName, setUnreadableFileName] = useState(null);
  const download = entry?.download;
  const title = entry ? localize(entry.issue.title) : t('publications.title');

  if (download && download.fileName !== unreadableFileName) {
    return (
      <Screen title={title}>
        <OfflineBar contentTypes={PUBLICATION_CONTENT_TYPES} />
        <IssueReader
          key={download.fileName}
          download={download}
          onError={() => setUnreadableFileName(download.fileName)}
        />
      </Screen>
    );
  }
  return (
    <ContentScreen title={title} contentTypes={PUBLICATION_CONTENT_TYPES}>
      {download && <UnreadableIssue entry={entry} />}
      {entry ? <IssueCard entry={entry} /> : <Unavailable icon="book-outline" />}
    </ContentScreen>
  );
}
