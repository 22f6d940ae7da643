import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { reconcileDownloads } from '../store/downloadThunks';
import { useServices } from './useServices';

/** Removes, once at start, what a download left behind when the app was killed. */
export function useDownloadCleanup() {
  const { crashReporter } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(reconcileDownloads()).catch(crashReporter.reportError);
  }, [crashReporter, dispatch]);
}
