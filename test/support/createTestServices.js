import { silentCrashReporter } from '../../dev/fakes/crashReporter';
import { createEditorFakes } from './editorFakes';
import { createJourneyFakes } from './journeyFakes';
import { createReadingFakes } from './readingFakes';
import { createReminderFakes } from './reminderFakes';

export const TEST_API_URL = 'https://ascent.test';

/** An AsyncStorage in memory. Pass one instance to two launches to test a restart. */
export function createMemoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A subscribable service with an `emit` method. A subscriber first receives `initialValue`, if given. */
function createEventSource(initialValue) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (initialValue !== undefined) {
        listener(initialValue);
      }
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

export function createTestServices({ server, storage, language, url, isOnline, isMetered }) {
  return {
    ...createEditorFakes(),
    ...createJourneyFakes(),
    ...createReadingFakes(),
    ...createReminderFakes(),
    apiUrl: TEST_API_URL,
    appState: createEventSource(),
    clock: { getTime: () => Date.now() },
    crashReporter: silentCrashReporter,
    createWebSocket: jest.fn(() => ({ close: jest.fn() })),
    deviceLanguageTag: language,
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    httpAdapter: server.adapter,
    imageCache: { prefetch: jest.fn(async () => true) },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    links: {
      ...createEventSource(),
      getInitialUrl: async () => url,
      openUrl: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    network: createEventSource({ isOnline, isMetered }),
    storage,
    systemUi: { applyTheme: jest.fn() },
  };
}
