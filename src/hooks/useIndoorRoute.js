import { useSelector } from 'react-redux';

import { selectPrefersStepFree } from '../store/settingsSlice';
import { resolveIndoorRoute } from '../utils/indoorRoutes';
import { useContent } from './useContent';

/** Returns `{route, isStepFreeMissing}` for `routeId` under the user's step-free setting. */
export function useIndoorRoute(routeId) {
  return resolveIndoorRoute(useContent('routes'), routeId, useSelector(selectPrefersStepFree));
}
