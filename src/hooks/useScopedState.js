import { useState } from 'react';

/** Like useState, but the value returns to `initialValue` whenever `scope` changes. */
export function useScopedState(scope, initialValue) {
  const [state, setState] = useState({ scope, value: initialValue });
  const isCurrent = state.scope === scope;
  if (!isCurrent) {
    setState({ scope, value: initialValue });
  }
  return [isCurrent ? state.value : initialValue, (value) => setState({ scope, value })];
}
