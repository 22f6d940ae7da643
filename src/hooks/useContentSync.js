import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { subscribeToLiveUpdates } from '../services/liveUpdates';
import { refreshContent, refreshStaleContent } from '../store/contentSlice';
import { selectCanSync, selectIsMetered, selectNow } from '../store/deviceSlice';
import { useServices } from './useServices';

/** Keeps the content cache current while the app is online and in the foreground. */
export function useContentSync() {
  const services = useServices();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const isMetered = useSelector(selectIsMetered);
  const canSync = useSelector(selectCanSync);

  useEffect(() => {
    if (canSync) {
      dispatch(refreshStaleContent());
    }
  }, [canSync, now, dispatch]);

  useEffect(() => {
    if (!canSync) {
      return undefined;
    }
    return subscribeToLiveUpdates(services, {
      // Changes made while disconnected are not replayed; an unchanged type costs one 304.
      onConnect: () => dispatch(refreshContent()),
      onChange: (changedTypes) => dispatch(refreshContent(changedTypes)),
    });
    // A change between Wi-Fi and mobile data, which changes isMetered, ends a connection with no close event.
  }, [canSync, isMetered, services, dispatch]);
}
