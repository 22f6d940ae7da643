import { useFieldArray, useFormContext } from 'react-hook-form';

import { useLocale } from '../useLocale';
import { useToast } from '../useToast';

/** react-hook-form's field array, with a `removeItem(index, label)` that offers to undo. */
export function useListField(name) {
  const { t } = useLocale();
  const { getValues } = useFormContext();
  const showToast = useToast();
  const list = useFieldArray({ name });

  function removeItem(index, label) {
    const item = getValues(`${name}.${index}`);
    list.remove(index);
    showToast({
      message: t('editor.form.removed', { label }),
      action: { label: t('common.undo'), onPress: () => list.insert(index, item, { shouldFocus: false }) },
    });
  }

  return { ...list, removeItem };
}
