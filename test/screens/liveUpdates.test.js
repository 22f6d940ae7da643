import { act, screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from '../support/launchApp';

test('a live message refetches the named type alone', async () => {
  const app = await launchApp({ path: 'dining' });
  app.server.requests.length = 0;

  await app.publishContent('restaurants', []);

  expect(app.server.requests.map((request) => request.path)).toEqual(['/content/restaurants']);
  expect(screen.getByText('Information coming soon')).toBeVisible();
});

test('a reconnection catches up on a missed change', async () => {
  const app = await launchApp({ path: 'dining' });
  app.getSocket().onclose();
  app.server.setContent('restaurants', []);
  await advanceTime(1000);
  expect(app.services.createWebSocket).toHaveBeenCalledTimes(2);

  act(() => app.getSocket().onopen());
  await advanceTime();

  expect(screen.getByText('Information coming soon')).toBeVisible();
});

test('the socket closes in the background and reopens in the foreground', async () => {
  const app = await launchApp();

  await app.enterBackground();
  expect(app.getSocket().close).toHaveBeenCalledTimes(1);

  await app.enterForeground();
  expect(app.services.createWebSocket).toHaveBeenCalledTimes(2);
});

test.each(['not JSON', '{"changedTypes":["future-type"]}'])(
  'the message %s causes no request',
  async (data) => {
    const app = await launchApp();
    app.server.requests.length = 0;

    act(() => void app.getSocket().onmessage({ data }));
    await advanceTime();

    expect(app.server.requests).toEqual([]);
  },
);

test('a socket that is silent for five minutes is replaced', async () => {
  const app = await launchApp();
  const silentSocket = app.getSocket();

  await advanceTime(5 * 60_000);

  expect(silentSocket.close).toHaveBeenCalled();
  expect(app.services.createWebSocket).toHaveBeenCalledTimes(2);
});

test('a change from Wi-Fi to mobile data replaces the socket', async () => {
  const app = await launchApp();

  act(() => app.services.network.emit({ isOnline: true, isMetered: true }));

  expect(app.services.createWebSocket).toHaveBeenCalledTimes(2);
});

test('a socket whose handshake completes in the background is closed again', async () => {
  const app = await launchApp();
  await app.enterBackground();

  app.getSocket().onopen();

  expect(app.getSocket().close).toHaveBeenCalledTimes(2);
});
