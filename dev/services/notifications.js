const timersById = new Map();

function cancelTimer(id) {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
}

/** Shows a browser dialog when a notification falls due while the preview is open. */
export const notifications = {
  requestPermission: async () => true,
  openSettings: async () => {},
  async schedule({ id, title, body, time }) {
    cancelTimer(id);
    timersById.set(
      id,
      setTimeout(() => window.alert(`${title}\n${body}`), time - Date.now()),
    );
  },
  cancel: async (id) => cancelTimer(id),
  listScheduledIds: async () => [...timersById.keys()],
  getInitialUrl: async () => null,
  subscribe: () => () => {},
};
