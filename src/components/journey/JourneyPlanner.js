import { useDispatch } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { travelModeChanged } from '../../store/journeySlice';
import AppText from '../AppText';
import NearbyTransport from '../transport/NearbyTransport';
import JourneyResult from './JourneyResult';
import LocationNotice from './LocationNotice';
import ModeTabs from './ModeTabs';
import StepFreeSwitch from './StepFreeSwitch';

/** What follows the trip card: the modes, the result of the chosen one, and its options. */
export default function JourneyPlanner({ form, journey, location }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { mode, results, hasDirections, isGuiding } = journey;
  const changeMode = (nextMode) => dispatch(travelModeChanged(nextMode));
  const needsStart = !form.place && !form.isFromTower && location.status !== 'precise';
  const isStartApproximate = form.place?.isDeviceLocation && location.status === 'approximate' && !isGuiding;

  return (
    <>
      {needsStart && <LocationNotice location={location} onUseApproximate={form.chooseDeviceLocation} />}
      {isStartApproximate && <LocationNotice location={location} />}
      <ModeTabs results={results} mode={mode} onChange={changeMode} />
      {form.trip && !isGuiding && <JourneyResult journey={journey} form={form} onModeChange={changeMode} />}
      {form.trip && mode !== 'drive' && <StepFreeSwitch />}
      {hasDirections && (
        <AppText variant="caption" color="onSurfaceSubtle">
          {t(mode === 'transit' ? 'journey.transit.estimateNote' : 'journey.estimateNote')}
        </AppText>
      )}
      {mode === 'transit' && <NearbyTransport />}
    </>
  );
}
