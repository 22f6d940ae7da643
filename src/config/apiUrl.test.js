import { resolveApiUrl } from './apiUrl';

test('a release refuses an address that is not HTTPS', () => {
  expect(() => resolveApiUrl('http://ascent.example', true)).toThrow('must start with https://');
});

test('a development build accepts HTTP', () => {
  expect(resolveApiUrl('http://127.0.0.1:8080', false)).toBe('http://127.0.0.1:8080');
});

test('a trailing slash is removed', () => {
  expect(resolveApiUrl('https://ascent.example/', true)).toBe('https://ascent.example');
});

test('an unset address names the variable', () => {
  expect(() => resolveApiUrl(undefined, false)).toThrow('EXPO_PUBLIC_API_URL is not set');
});
