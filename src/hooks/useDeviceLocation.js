import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsForeground } from '../store/deviceSlice';
import { resolveLocationPermission } from '../store/journeySlice';
import { useServices } from './useServices';

const FIX_TIMEOUT_MS = 10_000;
const MAX_PRECISE_ACCURACY_METERS = 150;

function useLocationPermission(isActive) {
  const dispatch = useDispatch();
  const [isGranted, setIsGranted] = useState(null);

  // Checked again on each return to the screen: the user may have changed it in the phone's settings.
  useEffect(() => {
    if (isActive) {
      dispatch(resolveLocationPermission()).then(setIsGranted, () => setIsGranted(false));
    }
  }, [isActive, dispatch]);

  return isGranted;
}

function getStatus({ isGranted, fix, hasFailed }) {
  if (isGranted === false) {
    return 'denied';
  }
  if (fix) {
    return fix.accuracyMeters <= MAX_PRECISE_ACCURACY_METERS ? 'precise' : 'approximate';
  }
  return hasFailed ? 'unavailable' : 'locating';
}

/**
 * Watches the position while the screen is in view. Returns `{status, fix}`, where `status` is `locating`,
 * `denied`, `unavailable`, `approximate` or `precise`. The fix stays in component state: it is never stored.
 */
export function useDeviceLocation() {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const isActive = useSelector(selectIsForeground) && isFocused;
  const isGranted = useLocationPermission(isActive);
  const [fix, setFix] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isActive || !isGranted) {
      return undefined;
    }
    const timer = setTimeout(() => setHasFailed(true), FIX_TIMEOUT_MS);
    const stopWatching = location.watchPosition(setFix, () => setHasFailed(true));
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [isActive, isGranted, location]);

  return { status: getStatus({ isGranted, fix, hasFailed }), fix: isGranted ? fix : null };
}
