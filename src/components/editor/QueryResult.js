import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../utils/editor/errorMessages';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import Skeleton from '../Skeleton';

/** Renders `children(data)` of an editorApi `query`, a skeleton before it, and its error with a retry. */
export default function QueryResult({ query, skeletonCount, children }) {
  const { t } = useLocale();
  const { data, error, isFetching, refetch } = query;
  const message = error && !isFetching && describeError(error, t);

  if (data) {
    return (
      <>
        {Boolean(message) && (
          <Banner
            icon="cloud-offline-outline"
            tone="neutral"
            title={t('editor.notUpToDate')}
            message={message}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (!message) {
    return <Skeleton cardCount={skeletonCount} cardHeight={76} />;
  }
  return (
    <EmptyState
      icon={error.status ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="neutral"
      title={t('editor.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => refetch() }}
    />
  );
}
