import { useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { selectNow } from '../../store/deviceSlice';
import { selectPrefersStepFree } from '../../store/settingsSlice';
import { joinDetails } from '../../utils/formatters';
import { toHongKongTime } from '../../utils/hongKongTime';
import {
  formatDistance,
  formatDuration,
  formatTripTime,
  roundToMinutes,
} from '../../utils/journeyFormatters';
import Badge from '../Badge';
import Divider from '../Divider';
import SavingBadge from './SavingBadge';
import StepList from './StepList';
import TripSummary from './TripSummary';

/** The figures and steps of a driving or walking `route`; with `progress`, of what is left of it. */
export default function RouteDirections({ route, mode, progress, drivingRoute }) {
  const { t } = useLocale();
  const now = useSelector(selectNow);
  const isStepFree = useSelector(selectPrefersStepFree) && mode === 'walk';
  const { distanceMeters, durationSeconds } = progress ?? route;
  const arrivalTime = formatTripTime(toHongKongTime(now).add(roundToMinutes(durationSeconds), 'minutes'));
  useAnnouncement(
    joinDetails(
      formatDuration(route.durationSeconds, t, 'spoken'),
      formatDistance(route.distanceMeters, t, 'spoken'),
    ),
  );

  function formatCaption(width) {
    const distance = formatDistance(distanceMeters, t, width);
    return joinDetails(
      progress ? t('journey.distanceLeft', { distance }) : distance,
      t('journey.arriveAt', { time: arrivalTime }),
    );
  }

  return (
    <>
      <TripSummary
        durationSeconds={durationSeconds}
        caption={formatCaption('short')}
        spokenCaption={formatCaption('spoken')}
      >
        {route.hasToll && <Badge tone="primary" icon="card-outline" label={t('journey.toll')} />}
        {isStepFree && <Badge tone="info" icon="accessibility" label={t('journey.stepFree')} />}
        <SavingBadge legs={[{ ...route, mode }]} drivingRoute={drivingRoute} />
      </TripSummary>
      <Divider />
      <StepList steps={route.steps} firstIndex={progress?.nextStepIndex ?? 0} />
    </>
  );
}
