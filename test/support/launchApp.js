import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

import App from '../../App';
import { createMemoryStorage, createTestServices } from './createTestServices';
import { createFakeServer, NETWORK_FAILURE } from './fakeServer';
import { sampleContent } from './sampleContent';

/** Long enough for a screen transition, a debounce and a storage write. */
const SETTLE_DURATION_MS = 600;

/** Runs the timers and promises that are due within `durationMs` of simulated time. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with `role` and the accessible `name`, and waits for its effects. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** React Navigation gives a bottom tab the role of a button on iOS. */
export function pressBottomTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime();
}

/**
 * Renders the whole app on fake timers against a fake server.
 * `content` overrides types of the sample content; `path` is a deep link such as "shuttle".
 */
export async function launchApp({
  content,
  server = createFakeServer({ ...sampleContent, ...content }),
  storage = createMemoryStorage(),
  now = '2027-01-11T08:10:00+08:00',
  language = 'en',
  path,
  isOnline = true,
  isMetered = false,
  services: serviceOverrides,
} = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  const url = path ? `ascent://${path}` : null;
  const services = {
    ...createTestServices({ server, storage, language, url, isOnline, isMetered }),
    ...serviceOverrides,
  };
  if (!isOnline) {
    server.forceReply(NETWORK_FAILURE);
  }
  const { unmount } = render(<App services={services} />);
  // Storage is read, then the initial link is resolved, then content is fetched: a render follows each.
  for (let phase = 0; phase < 3; phase += 1) {
    await advanceTime(20);
  }

  async function emitEvent(notify) {
    act(notify);
    await advanceTime();
  }

  const getSocket = () => services.createWebSocket.mock.results.at(-1).value;

  return {
    server,
    services,
    storage,
    getSocket,
    async close() {
      await advanceTime();
      unmount();
    },
    setOnline(isNowOnline) {
      server.forceReply(isNowOnline ? null : NETWORK_FAILURE);
      return emitEvent(() => services.network.emit({ isOnline: isNowOnline, isMetered }));
    },
    enterBackground: () => emitEvent(() => services.appState.emit(false)),
    enterForeground(time = Date.now()) {
      jest.setSystemTime(new Date(time));
      return emitEvent(() => services.appState.emit(true));
    },
    openLink: (link) => emitEvent(() => services.links.emit(link)),
    /** Replaces a type on the server and announces the change on the live socket. */
    publishContent(type, items) {
      server.setContent(type, items);
      return emitEvent(() => void getSocket().onmessage({ data: JSON.stringify({ changedTypes: [type] }) }));
    },
  };
}
