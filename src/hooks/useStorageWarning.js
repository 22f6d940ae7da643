import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectHasStorageFailed } from '../store/deviceSlice';
import { useLocale } from './useLocale';
import { useToast } from './useToast';

/** Tells the user, once a launch, that a write to the device store failed. */
export function useStorageWarning() {
  const { t } = useLocale();
  const showToast = useToast();
  const hasStorageFailed = useSelector(selectHasStorageFailed);
  const showWarning = useEffectEvent(() => showToast({ message: t('common.storageFull') }));

  useEffect(() => {
    if (hasStorageFailed) {
      showWarning();
    }
  }, [hasStorageFailed]);
}
