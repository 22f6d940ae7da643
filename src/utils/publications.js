/**
 * Returns the published and the downloaded issues, newest first, as `{issue, download, isPublished, isOutdated}`.
 * `isOutdated` means that an editor has replaced the PDF since it was downloaded.
 */
export function listIssueEntries(issues, downloadsByIssueId) {
  const publishedEntries = issues.map((issue) => {
    const download = downloadsByIssueId[issue.id];
    const isOutdated = Boolean(download) && download.issue.pdfUrl !== issue.pdfUrl;
    return { issue, download, isPublished: true, isOutdated };
  });
  const withdrawnEntries = Object.values(downloadsByIssueId)
    .filter((download) => !issues.some(({ id }) => id === download.issue.id))
    .map((download) => ({ issue: download.issue, download, isPublished: false, isOutdated: false }));
  return [...publishedEntries, ...withdrawnEntries].sort(
    (a, b) => Date.parse(b.issue.issueDate) - Date.parse(a.issue.issueDate),
  );
}

/** Returns `{id, title, entries}` for each published periodical, then for each that only a download recalls. */
export function groupByPeriodical(periodicals, entries) {
  const titlesById = new Map(periodicals.map(({ id, title }) => [id, title]));
  for (const { issue, download } of entries) {
    if (download && !titlesById.has(issue.periodicalId)) {
      titlesById.set(issue.periodicalId, download.periodicalTitle ?? issue.title);
    }
  }
  return [...titlesById].map(([id, title]) => ({
    id,
    title,
    entries: entries.filter(({ issue }) => issue.periodicalId === id),
  }));
}
