import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/deviceSlice';
import { useServices } from './useServices';

/**
 * Calls `sendRequest(http, request, signal)` whenever `request` changes by value, and aborts the call before.
 * A null `request` sends nothing. Returns `{data, error, isPending, retry}`.
 *
 * `scope` names the question that the request asks. `data` is dropped as soon as it changes, but is kept
 * while a request of the same scope is pending or has failed.
 */
export function useLatestResponse(sendRequest, request, scope) {
  const { http } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({ scope });
  const requestKey = request && JSON.stringify({ request, attemptCount });

  if (outcome.scope !== scope) {
    setOutcome({ scope });
  }

  useEffect(() => {
    if (!requestKey || !isOnline || !isFocused) {
      return undefined;
    }
    const controller = new AbortController();
    function storeOutcome(fields) {
      if (!controller.signal.aborted) {
        setOutcome((previous) =>
          previous.scope === scope ? { ...previous, ...fields, requestKey } : previous,
        );
      }
    }
    sendRequest(http, JSON.parse(requestKey).request, controller.signal).then(
      (data) => storeOutcome({ data, error: undefined }),
      (error) => storeOutcome({ error }),
    );
    return () => controller.abort();
  }, [sendRequest, http, requestKey, scope, isOnline, isFocused]);

  const current = outcome.scope === scope ? outcome : {};
  const isAnswered = current.requestKey === requestKey;
  return {
    data: current.data,
    error: isAnswered ? current.error : undefined,
    isPending: Boolean(requestKey) && isOnline && !isAnswered,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
