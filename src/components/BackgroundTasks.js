import { useContentSync } from '../hooks/useContentSync';
import { useDeviceSync } from '../hooks/useDeviceSync';
import { useDownloadCleanup } from '../hooks/useDownloadCleanup';
import { useImagePrefetch } from '../hooks/useImagePrefetch';
import { useReminderSync } from '../hooks/useReminderSync';
import { useStorageWarning } from '../hooks/useStorageWarning';

/** Runs the app-wide effects in a leaf component, so that their updates render no view again. */
export default function BackgroundTasks() {
  useDeviceSync();
  useContentSync();
  useImagePrefetch();
  useReminderSync();
  useDownloadCleanup();
  useStorageWarning();
  return null;
}
