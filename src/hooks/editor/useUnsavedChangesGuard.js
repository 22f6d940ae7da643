import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirm } from '../useConfirm';
import { useLocale } from '../useLocale';

/** Asks before the screen closes while `hasChanges`. Returns `closeScreen()`, which closes it without asking. */
export function useUnsavedChangesGuard(hasChanges) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('editor.form.discardTitle'),
      message: t('editor.form.discardMessage'),
      confirmLabel: t('editor.form.discard'),
      cancelLabel: t('editor.form.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // The guard is lifted by a render, so the navigation has to follow one.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
