import * as SecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(async () => {}),
}));

test('a value is written as JSON that never leaves this device', async () => {
  await secureStore.writeValue('key', { token: 'abc' });

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', '{"token":"abc"}', {
    keychainAccessible: 'this-device-only',
  });
});

test.each([
  ['a stored value', async () => '{"token":"abc"}', { token: 'abc' }],
  ['no value', async () => null, null],
  ['a corrupt value', async () => '{', null],
  ['a keystore failure', () => Promise.reject(new Error('could not decrypt')), null],
])('reading %s', async (_description, getItem, expected) => {
  SecureStore.getItemAsync.mockImplementation(getItem);

  expect(await secureStore.readValue('key')).toEqual(expected);
});
