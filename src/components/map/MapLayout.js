import { useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/deviceSlice';
import Banner from '../Banner';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';
import MapCredit from './MapCredit';
import SheetOverMap from './SheetOverMap';

/**
 * Shows `children` in a sheet over the map that `scene` describes, or as a plain screen when the phone is
 * offline or has no map. `contentKey` names what is shown: a change scrolls to the top and recentres the map.
 */
export default function MapLayout({ title, footer, hasDirections, contentKey, children, ...sheetProps }) {
  const { MapView } = useServices();
  const { t } = useLocale();
  const isOnline = useSelector(selectIsOnline);

  if (MapView && isOnline) {
    return (
      <SheetOverMap title={title} footer={footer} contentKey={contentKey} {...sheetProps}>
        {children}
      </SheetOverMap>
    );
  }
  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>
        {!isOnline && (
          <Banner
            icon="cloud-offline-outline"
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
