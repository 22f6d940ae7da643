import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useContentRefresh } from '../hooks/useContentRefresh';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { selectIsContentLoading } from '../store/contentSlice';
import { spacing } from '../styles/metrics';
import OfflineBar from './OfflineBar';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import Skeleton from './Skeleton';

/**
 * A Screen of published content, with the offline bar, pull to refresh and a skeleton until the first fetch.
 * `toolbar` stays above the scrolling area.
 * `renderList(refreshControl)` replaces the scroll view of `children` with a virtualised list.
 */
export default function ContentScreen({
  contentTypes,
  toolbar,
  renderList,
  scrollRef,
  children,
  ...screenProps
}) {
  const isLoading = useSelector((state) => selectIsContentLoading(state, contentTypes));
  const refreshControl = useRefreshControl(useContentRefresh());
  return (
    <Screen {...screenProps}>
      <OfflineBar contentTypes={contentTypes} style={styles.offlineBar} />
      {toolbar}
      {renderList && !isLoading ? (
        renderList(refreshControl)
      ) : (
        <ScrollBody ref={scrollRef} refreshControl={refreshControl}>
          {isLoading ? <Skeleton /> : children}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineBar: { marginBottom: spacing.gap },
});
