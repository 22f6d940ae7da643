import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { subscribeToLiveUpdates } from '../services/liveUpdates';
import { refreshContent, refreshStaleContent } from '../store/contentSlice';
import { selectIsForeground, selectIsMetered, selectIsOnline, selectNow } from '../store/deviceSlice';
import { useServices } from './useServices';

/** Keeps the content cache current while the app is online and in the foreground. */
export function useContentSync() {
  const services = useServices();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const isMetered = useSelector(selectIsMetered);
  const isActive = useSelector((state) => selectIsOnline(state) && selectIsForeground(state));

  useEffect(() => {
    if (isActive) {
      dispatch(refreshStaleContent());
    }
  }, [isActive, now, dispatch]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    return subscribeToLiveUpdates(services, {
      // Changes made while disconnected are not replayed; an unchanged type costs one 304.
      onConnect: () => dispatch(refreshContent()),
      onChange: (changedTypes) => dispatch(refreshContent(changedTypes)),
    });
    // A change between Wi-Fi and mobile data, which changes isMetered, ends a connection with no close event.
  }, [isActive, isMetered, services, dispatch]);
}
