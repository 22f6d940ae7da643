import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectHasReadFailed, selectHasWriteFailed } from '../store/deviceSlice';
import { useLocale } from './useLocale';
import { useToast } from './useToast';

function useWarning(isActive, messageKey) {
  const { t } = useLocale();
  const showToast = useToast();
  const showWarning = useEffectEvent(() => showToast({ message: t(messageKey) }));

  useEffect(() => {
    if (isActive) {
      showWarning();
    }
  }, [isActive]);
}

/** Tells the user, once a launch, that a read from or a write to the device store failed. */
export function useStorageWarning() {
  useWarning(useSelector(selectHasReadFailed), 'common.storageUnreadable');
  useWarning(useSelector(selectHasWriteFailed), 'common.storageFull');
}
