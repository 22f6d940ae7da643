import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/deviceSlice';
import { spacing } from '../../styles/metrics';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import OfflineBar from '../OfflineBar';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';
import MapCredit from './MapCredit';
import SheetOverMap from './SheetOverMap';

const CONTENT_TYPES = ['building', 'transport-points'];

/**
 * Shows `children` in a sheet over the map that `scene` describes, or as a plain screen when the phone is
 * offline or has no map. `contentKey` names what is shown: a change scrolls to the top and recentres the map.
 */
export default function MapLayout({ title, footer, hasDirections, contentKey, children, ...sheetProps }) {
  const { MapView } = useServices();
  const { t } = useLocale();
  const isOnline = useSelector(selectIsOnline);
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  if (MapView && isOnline) {
    return (
      <SheetOverMap footer={footer} contentKey={contentKey} {...sheetProps}>
        <ScrollBody ref={scrollRef}>{children}</ScrollBody>
      </SheetOverMap>
    );
  }
  const OfflineNotice = hasDirections || sheetProps.isLockedOpen ? Banner : EmptyState;
  return (
    <Screen title={title} footer={footer}>
      <OfflineBar contentTypes={CONTENT_TYPES} style={styles.offlineBar} />
      <ScrollBody ref={scrollRef}>
        {!isOnline && (
          <OfflineNotice
            icon="map-outline"
            tone="neutral"
            title={t('journey.map.needsConnection')}
            message={t(hasDirections ? 'journey.map.offlineWithRoute' : 'journey.map.offlineHint')}
          />
        )}
        {children}
        {hasDirections && <MapCredit />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineBar: { marginBottom: spacing.gap },
});
