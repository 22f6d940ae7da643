import { Platform } from 'react-native';

import { createMapsUrl } from '../utils/trips';
import { useBuilding } from './useContent';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens `trip` in the phone's maps app; null until both ends are known. */
export function useMapsHandoff(trip, mode) {
  const { links } = useServices();
  const { t } = useLocale();
  const building = useBuilding();
  const showToast = useToast();

  function openInMaps() {
    links
      .openUrl(createMapsUrl({ ...trip, mode, building }, Platform.OS))
      .catch(() => showToast({ message: t('journey.mapsAppFailed') }));
  }

  return trip.start && trip.destination && building ? openInMaps : null;
}
