import { useSelector } from 'react-redux';

import { fetchDirections } from '../services/journeyApi';
import { selectNow } from '../store/deviceSlice';
import { selectPrefersStepFree } from '../store/settingsSlice';
import { toHongKongTime } from '../utils/hongKongTime';
import { toRequestEnd } from '../utils/trips';
import { useLatestResponse } from './useLatestResponse';

/**
 * Fetches directions in one `mode` for `trip`, which is `{start, destination}` or null.
 * `rerouteStart` replaces the start; the earlier route stays until the new one arrives.
 */
export function useDirections(trip, mode, rerouteStart) {
  const stepFree = useSelector(selectPrefersStepFree) && mode !== 'drive';
  // The next whole minute, so that no departure offered has already left, and the list renews each minute.
  const departAt = useSelector((state) =>
    mode === 'transit'
      ? toHongKongTime(selectNow(state)).startOf('minute').add(1, 'minute').format()
      : undefined,
  );
  const request = trip && {
    start: toRequestEnd(rerouteStart ?? trip.start),
    destination: toRequestEnd(trip.destination),
    mode,
    stepFree,
    departAt,
  };
  return useLatestResponse(fetchDirections, request, JSON.stringify({ trip, stepFree }));
}
