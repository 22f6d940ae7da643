import { StyleSheet } from 'react-native';

import { TRANSPORT_ICONS } from '../../config/icons';
import { useBuilding } from '../../hooks/useContent';
import { useDirections } from '../../hooks/useDirections';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocale } from '../../hooks/useLocale';
import { useMapsHandoff } from '../../hooks/useMapsHandoff';
import { formatMinutes } from '../../utils/formatters';
import { createMapScene } from '../../utils/mapScenes';
import { decodePolyline } from '../../utils/routeProgress';
import { TOWER } from '../../utils/trips';
import NoRouteNotice from '../journey/NoRouteNotice';
import OpenInMapsButton from '../journey/OpenInMapsButton';
import RequestStatus from '../journey/RequestStatus';
import RouteDirections from '../journey/RouteDirections';
import StepFreeSwitch from '../journey/StepFreeSwitch';
import ListRow from '../ListRow';
import MapLayout from '../map/MapLayout';
import SaveButton from '../SaveButton';
import PointLines from './PointLines';

const COLLAPSED_SHEET_FRACTION = 0.52;

/** The walk from the tower to a transport point. Both ends are known, so it never asks for the position. */
export default function PointWalk({ point }) {
  const locale = useLocale();
  const { t, localize } = locale;
  const building = useBuilding();
  const trip = { start: TOWER, destination: { lat: point.lat, lng: point.lng } };
  const response = useDirections(trip, 'walk');
  const openInMaps = useMapsHandoff(trip, 'walk');
  const route = response.data?.route;
  const points = decodePolyline(route?.polyline ?? '');
  useKeepAwake(Boolean(route));

  return (
    <MapLayout
      title={t('transport.map')}
      scene={createMapScene({ building, place: point, points }, locale)}
      collapsedFraction={COLLAPSED_SHEET_FRACTION}
      hasDirections={Boolean(route)}
      contentKey={route?.polyline}
      footer={openInMaps && <OpenInMapsButton onPress={openInMaps} />}
    >
      <ListRow
        icon={TRANSPORT_ICONS[point.mode]}
        title={localize(point.name)}
        subtitle={
          route
            ? t('transport.walkFromTower')
            : t('transport.usualWalk', { duration: formatMinutes(point.walkMinutes, t, 'spoken') })
        }
        trailing={<SaveButton refType="transport" refId={point.id} title={point.name} />}
        style={styles.heading}
      />
      <PointLines lines={point.lines} />
      {!response.data && <RequestStatus response={response} />}
      {response.data && !route && <NoRouteNotice reason={response.data.reason} />}
      {route && <RouteDirections route={route} mode="walk" />}
      {response.data && <StepFreeSwitch />}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 0, paddingVertical: 0 },
});
