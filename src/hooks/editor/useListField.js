import { useFieldArray, useFormContext } from 'react-hook-form';

import { useRemovalToast } from './useRemovalToast';

/** react-hook-form's field array, with a `removeItem(index, label)` that offers to undo. */
export function useListField(name) {
  const { getValues } = useFormContext();
  const showRemovalToast = useRemovalToast();
  const list = useFieldArray({ name });

  function removeItem(index, label) {
    const item = getValues(`${name}.${index}`);
    list.remove(index);
    showRemovalToast(label, () => list.insert(index, item, { shouldFocus: false }));
  }

  return { ...list, removeItem };
}
