import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({message, action?: {label, onPress}})`. */
export function useToast() {
  return use(ToastContext);
}
