import { resolveIndoorTarget } from '../utils/indoorTarget';
import { useContent } from './useContent';

/** `params` are Navigate's: one of `level`, `restaurantId` and `destinationId`, or none. */
export function useIndoorTarget(params, travelMode) {
  return resolveIndoorTarget(params ?? {}, travelMode, {
    routes: useContent('routes'),
    zones: useContent('lobby-zones'),
    destinations: useContent('destinations'),
    restaurants: useContent('restaurants'),
  });
}
