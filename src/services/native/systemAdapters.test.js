import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';

import { appState } from './appState';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { createSystemUi } from './systemUi';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { prefetch: jest.fn(async () => true) } }));
jest.mock('expo-keep-awake', () => ({ deactivateKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s gives isForeground %s', (state, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('haptics ignore a device without a vibrator', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('unavailable'));

  await expect(haptics.signalSelection()).resolves.toBeUndefined();
});

test('releasing a wake lock that is already gone does not reject', async () => {
  deactivateKeepAwake.mockRejectedValue(new Error('the current activity is no longer available'));

  await expect(keepAwake.deactivate('tag')).resolves.toBeUndefined();
});

test('images are prefetched to disk, not to memory', () => {
  imageCache.prefetch('https://ascent.test/files/step.jpg');

  expect(Image.prefetch).toHaveBeenCalledWith('https://ascent.test/files/step.jpg', 'disk');
});

test('a link listener receives the URL', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'ascent://shuttle' });

  expect(listener).toHaveBeenCalledWith('ascent://shuttle');
});

test('the splash screen stays until a theme is applied', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  const systemUi = createSystemUi();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  systemUi.applyTheme({ isDark: true, backgroundColor: '#0A0A0F' });

  expect(setColorScheme).toHaveBeenCalledWith('dark');
  expect(SplashScreen.hide).toHaveBeenCalled();
});
