import { useLocale } from '../useLocale';
import { useToast } from '../useToast';

/** Returns `showRemovalToast(label, onUndo)`. */
export function useRemovalToast() {
  const { t } = useLocale();
  const showToast = useToast();
  return (label, onUndo) =>
    showToast({
      message: t('editor.form.removed', { label }),
      action: { label: t('common.undo'), onPress: onUndo },
    });
}
