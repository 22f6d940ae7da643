import { useSelector } from 'react-redux';

import JourneyActions from '../components/journey/JourneyActions';
import JourneySheetContent from '../components/journey/JourneySheetContent';
import OpenInMapsButton from '../components/journey/OpenInMapsButton';
import MapLayout from '../components/map/MapLayout';
import { useBuilding } from '../hooks/useContent';
import { useDeviceLocation } from '../hooks/useDeviceLocation';
import { useIndoorTarget } from '../hooks/useIndoorTarget';
import { useJourney } from '../hooks/useJourney';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useLocale } from '../hooks/useLocale';
import { useMapsHandoff } from '../hooks/useMapsHandoff';
import { useTripForm } from '../hooks/useTripForm';
import { selectTravelMode } from '../store/journeySlice';
import { createMapScene } from '../utils/mapScenes';

/** The fraction of the window that the collapsed sheet covers. Under way, the map matters more. */
const SHEET_FRACTIONS = { planning: 0.6, guiding: 0.46 };

/** True when the sheet says why there is no start or no directions. */
function hasNoticeToShow({ trip }, { result, hasDirections }, { status }) {
  return trip
    ? !hasDirections && Boolean(result.data ?? result.error)
    : !['locating', 'precise'].includes(status);
}

export default function NavigateScreen({ route: { params } }) {
  const locale = useLocale();
  const building = useBuilding();
  const mode = useSelector(selectTravelMode);
  const location = useDeviceLocation();
  const form = useTripForm(location);
  const journey = useJourney(form.trip, mode, location.status === 'precise' ? location.fix : null);
  const indoorTarget = useIndoorTarget(params, mode);
  const openInMaps = useMapsHandoff(
    {
      start: journey.ends.start ?? form.trip?.start,
      destination: journey.ends.destination ?? form.trip?.destination,
    },
    mode,
  );
  useKeepAwake(journey.hasDirections);

  const isTyping = form.draft !== null;
  const place = journey.ends[form.isFromTower ? 'destination' : 'start'];
  const footer = form.isFromTower ? (
    openInMaps && <OpenInMapsButton onPress={openInMaps} />
  ) : (
    <JourneyActions indoorTarget={indoorTarget} onOpenInMaps={openInMaps} />
  );

  return (
    <MapLayout
      title={locale.t('journey.title')}
      scene={createMapScene({ ...journey, building, place, fix: location.fix }, locale)}
      collapsedFraction={journey.isGuiding ? SHEET_FRACTIONS.guiding : SHEET_FRACTIONS.planning}
      isLockedOpen={isTyping || journey.result.data?.reason === 'address_not_found'}
      hasNotice={hasNoticeToShow(form, journey, location)}
      hasDirections={journey.hasDirections}
      contentKey={JSON.stringify([
        form.trip,
        mode,
        isTyping,
        journey.isGuiding,
        Boolean(journey.openItinerary),
      ])}
      footer={!isTyping && footer}
    >
      <JourneySheetContent
        form={form}
        journey={journey}
        location={location}
        resolvedPlace={place}
        indoorTarget={indoorTarget}
      />
    </MapLayout>
  );
}
