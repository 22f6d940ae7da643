import { array, is, string, type } from 'superstruct';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The server's pings are not visible to JavaScript, so a dead connection looks like an idle one. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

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

function closeSocket(socket) {
  socket.onmessage = null;
  socket.onclose = null;
  // Android ignores close() during the handshake and opens the connection all the same.
  socket.onopen = () => socket.close();
  socket.close();
}

/** Keeps a WebSocket to /live open until the returned function is called. An idle one is replaced. */
export function subscribeToLiveUpdates({ apiUrl, createWebSocket }, { onConnect, onChange }) {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function scheduleReconnect(delayMs) {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      closeSocket(socket);
      connect();
    }, delayMs);
  }

  function connect() {
    socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    scheduleReconnect(IDLE_TIMEOUT_MS);
    socket.onopen = () => {
      failureCount = 0;
      onConnect();
    };
    socket.onmessage = (event) => {
      // The jitter spreads the clients that all received this message at the same time.
      scheduleReconnect(IDLE_TIMEOUT_MS - Math.random() * MAX_RETRY_DELAY_MS);
      onChange(parseChangedTypes(event.data));
    };
    socket.onclose = () => {
      scheduleReconnect(computeRetryDelay(failureCount, Math.random()));
      failureCount += 1;
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket(socket);
  };
}
