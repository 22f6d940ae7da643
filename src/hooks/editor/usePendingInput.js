import { createContext, use, useEffect } from 'react';

/** Its value is the state setter of a form's count of pending inputs. */
export const PendingInputContext = createContext(null);

/** While `isPending`, the form counts as changed by input that is not yet in its values, such as an upload. */
export function usePendingInput(isPending) {
  const setPendingInputCount = use(PendingInputContext);

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    setPendingInputCount((count) => count + 1);
    return () => setPendingInputCount((count) => count - 1);
  }, [isPending, setPendingInputCount]);
}
