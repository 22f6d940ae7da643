import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  createErrorReply,
  launchConsole,
  pressControls,
  pressVersionNumber,
  SESSION,
} from '../support/editorConsole';
import { NETWORK_FAILURE } from '../support/fakeServer';
import { advanceTime, typeText } from '../support/launchApp';

const LOCKED_REPLY = { ...createErrorReply(423, 'account_locked'), headers: { 'retry-after': '900' } };
const UNAUTHORIZED_REPLY = createErrorReply(401, 'unauthorized');

async function signIn() {
  await typeText('E-mail', ' admin@example.com ');
  await typeText('Password', 'a-long-password');
  await pressControls('Sign in');
}

test('signing in opens the console and keeps the token in the secure store only', async () => {
  const { services, storage, listRequests } = await launchConsole({ session: null });

  await signIn();

  expect(screen.getByRole('heading', { name: 'Editor console' })).toBeOnTheScreen();
  expect(listRequests('POST /editor/login')[0].body.email).toBe('admin@example.com');
  expect(await services.secureStore.readValue('editorSession')).toMatchObject({ token: 'second-token' });
  expect([...storage.values.values()].join()).not.toContain('second-token');
});

test('a stored session opens the console and authorises its requests alone', async () => {
  const { listRequests } = await launchConsole();

  expect(listRequests('GET /editor/summary')[0].headers.Authorization).toBe('Bearer first-token');
  expect(listRequests('GET /content/routes')[0].headers.Authorization).toBeUndefined();
});

test.each([
  ['has expired', { ...SESSION, expiresAt: '2027-01-11T08:00:00+08:00' }],
  ['is malformed', { token: 5 }],
])('a stored session that %s asks for a sign-in', async (_description, session) => {
  await launchConsole({ session });

  expect(screen.getByRole('heading', { name: 'Editor sign-in' })).toBeOnTheScreen();
});

test('an invalid address is refused without a request', async () => {
  const { listRequests } = await launchConsole({ session: null });

  await typeText('E-mail', 'admin');
  await pressControls('Sign in');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(listRequests('POST /editor/login')).toEqual([]);
});

test('signing in closes the keyboard, which would cover a refusal', async () => {
  const replies = { 'POST /editor/login': createErrorReply(401, 'invalid_credentials') };
  await launchConsole({ session: null, replies });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await signIn();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the lock counts down and then invites another attempt', async () => {
  await launchConsole({ session: null, replies: { 'POST /editor/login': LOCKED_REPLY } });
  await signIn();

  await advanceTime(90_000);
  expect(screen.getByText(/^Time left: 13:30/)).toBeOnTheScreen();

  await advanceTime(810_000);
  expect(screen.getByText('You can try again now.')).toBeOnTheScreen();
});

test('a session that expires under a form keeps the typed values', async () => {
  const { server, listRequests } = await launchConsole();
  await pressControls(/^Lobby zones/, /^Mid Zone Lobby/);
  await typeText('Lift bank', 'M2');
  server.forceReply(UNAUTHORIZED_REPLY);
  await pressControls('Save changes');
  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  server.forceReply(null);

  await signIn();
  expect(screen.getByLabelText('Lift bank')).toHaveDisplayValue('M2');

  await pressControls('Save changes');
  expect(listRequests('PUT /editor/content/lobby-zones/mid').at(-1).headers.Authorization).toBe(
    'Bearer second-token',
  );
});

test('a session that expires under a sheet brings the sheet back as it was', async () => {
  await launchConsole({ replies: { 'POST /editor/imports/timetable': UNAUTHORIZED_REPLY } });
  await pressControls(/^Shuttle lines/, /^Central Express/, 'Paste cells');
  await typeText('Cells', 'Weekday\n08:00');
  await pressControls('Preview');
  expect(screen.queryByLabelText('Cells')).not.toBeOnTheScreen();

  await signIn();

  expect(screen.getByLabelText('Cells')).toHaveDisplayValue('Weekday\n08:00');
});

test('signing out revokes the token and asks for a sign-in next time', async () => {
  const { listRequests } = await launchConsole();

  await pressControls('Your account', 'Sign out');
  await pressVersionNumber();

  expect(listRequests('POST /editor/logout')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Editor sign-in' })).toBeOnTheScreen();
});

test('signing out without a connection deletes the token and says what did not happen', async () => {
  const { services } = await launchConsole({ replies: { 'POST /editor/logout': NETWORK_FAILURE } });

  await pressControls('Your account', 'Sign out');

  expect(await services.secureStore.readValue('editorSession')).toBeNull();
  expect(screen.getByText(/The server could not be reached/)).toBeOnTheScreen();
});

test('a reset on a server without mail says whom to ask', async () => {
  await launchConsole({
    session: null,
    replies: { 'POST /editor/password-reset': createErrorReply(503, 'mail_not_configured') },
  });
  await typeText('E-mail', 'admin@example.com');

  await pressControls('Forgot your password?', 'Send code');

  expect(screen.getByText(/Ask whoever runs it to reset your password/)).toBeOnTheScreen();
});
