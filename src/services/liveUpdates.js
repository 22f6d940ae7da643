import { array, is, string, type } from 'superstruct';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

const messageSchema = type({ changedTypes: array(string()) });

/** Exponential backoff. `jitter`, from 0 to 1, spreads the clients that lost the same server. */
export function computeRetryDelay(failureCount, jitter) {
  const ceiling = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return (ceiling * (1 + jitter)) / 2;
}

function parseChangedTypes(data) {
  try {
    const message = JSON.parse(data);
    return is(message, messageSchema) ? message.changedTypes : [];
  } catch {
    return [];
  }
}

/** Keeps a WebSocket to /live open until the returned function is called. */
export function subscribeToLiveUpdates({ apiUrl, createWebSocket }, { onConnect, onChange }) {
  let socket;
  let retryTimer;
  let failureCount = 0;

  function connect() {
    socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => {
      failureCount = 0;
      onConnect();
    };
    socket.onmessage = (event) => onChange(parseChangedTypes(event.data));
    socket.onclose = () => {
      retryTimer = setTimeout(connect, computeRetryDelay(failureCount, Math.random()));
      failureCount += 1;
    };
  }

  connect();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
