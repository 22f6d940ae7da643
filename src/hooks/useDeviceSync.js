import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { clockTicked, foregroundChanged, networkChanged, selectIsForeground } from '../store/deviceSlice';
import { MINUTE_MS } from '../utils/serviceDays';
import { useServices } from './useServices';

/** Copies the clock, the network state and the foreground state into the store. */
export function useDeviceSync() {
  const { appState, clock, network } = useServices();
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => network.subscribe((state) => dispatch(networkChanged(state))), [network, dispatch]);

  useEffect(() => appState.subscribe((state) => dispatch(foregroundChanged(state))), [appState, dispatch]);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    let timer;
    function dispatchTick() {
      const now = clock.getTime();
      dispatch(clockTicked(now));
      timer = setTimeout(dispatchTick, MINUTE_MS - (now % MINUTE_MS));
    }
    dispatchTick();
    return () => clearTimeout(timer);
  }, [isForeground, clock, dispatch]);
}
