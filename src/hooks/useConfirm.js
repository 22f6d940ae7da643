import { createContext, use } from 'react';

export const ConfirmContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel?, isDestructive?})`, a promise of a boolean. */
export function useConfirm() {
  return use(ConfirmContext);
}
