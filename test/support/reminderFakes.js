/** The phone's notification centre. Pass one instance to two launches to test a restart. */
export function createFakeNotifications({ isAllowed = true, initialUrl = null } = {}) {
  const scheduledById = new Map();
  const listeners = new Set();
  return {
    requestPermission: jest.fn(async () => isAllowed),
    openSettings: jest.fn(async () => {}),
    schedule: jest.fn(async (notification) => void scheduledById.set(notification.id, notification)),
    cancel: async (id) => void scheduledById.delete(id),
    listScheduledIds: async () => [...scheduledById.keys()],
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listScheduled: () => [...scheduledById.values()],
    tap: (notification) => listeners.forEach((listener) => listener(notification.url)),
  };
}

export function createReminderFakes() {
  return { notifications: createFakeNotifications() };
}
