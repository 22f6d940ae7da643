import { screen } from '@testing-library/react-native';

import {
  ADMIN,
  createErrorReply,
  createItemsReply,
  launchConsole,
  pressControls,
} from '../support/editorConsole';
import { pressControl, typeText } from '../support/launchApp';

const COLLEAGUE = { id: 'colleague', email: 'desk@example.com', role: 'editor', invited: true };

async function openTeam(replies) {
  const app = await launchConsole({
    replies: { 'GET /editor/accounts': createItemsReply([ADMIN, COLLEAGUE]), ...replies },
  });
  await pressControls('Your account', /^Editors/);
  return app;
}

async function changePassword(newPassword) {
  await pressControls('Your account', 'Change password');
  await typeText('Current password', 'the-old-password');
  await typeText('New password', newPassword);
  await pressControls('Save new password');
}

test('an admin who has been demoted is not offered the accounts', async () => {
  await launchConsole({ replies: { 'GET /editor/me': { data: { ...ADMIN, role: 'editor' } } } });

  await pressControls('Your account');

  expect(screen.queryByRole('button', { name: /^Editors/ })).not.toBeOnTheScreen();
});

test('a new password of 11 characters is refused without a request', async () => {
  const { listRequests } = await launchConsole();

  await changePassword('12345678901');

  expect(screen.getByText('Use at least 12 characters.')).toBeOnTheScreen();
  expect(listRequests('POST /editor/password')).toEqual([]);
});

test('a wrong current password is shown without ending the session', async () => {
  await launchConsole({
    replies: { 'POST /editor/password': createErrorReply(400, 'wrong_password', 'currentPassword') },
  });

  await changePassword('a-long-new-password');

  expect(screen.getByText('This is not your current password.')).toBeOnTheScreen();
});

test('an invitation that was not mailed offers its code for sharing', async () => {
  const { services } = await openTeam({
    'POST /editor/accounts': { data: { editor: COLLEAGUE, code: 'K7M2P9QX' } },
  });
  await pressControls('Invite an editor');
  await typeText('E-mail', COLLEAGUE.email);

  await pressControls('Send invitation', 'Share the code');

  expect(screen.getByText('K7M2P9QX')).toBeOnTheScreen();
  expect(services.links.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M2P9QX'));
});

test('an admin changes a role', async () => {
  const { listRequests } = await openTeam({ 'PUT /editor/accounts/colleague': { data: COLLEAGUE } });
  await pressControls(/^desk@example.com/);

  await pressControl(/^Admin/, 'radio');
  await pressControls('Save role');

  expect(listRequests('PUT /editor/accounts/colleague')[0].body).toEqual({ role: 'admin' });
});

test('an account is removed only after a confirmation', async () => {
  const route = 'DELETE /editor/accounts/colleague';
  const { listRequests } = await openTeam({ [route]: { status: 204 } });

  await pressControls(/^desk@example.com/, 'Remove account');
  expect(listRequests(route)).toHaveLength(0);

  await pressControls('Remove');
  expect(listRequests(route)).toHaveLength(1);
});

test('removing the last admin says what to do first', async () => {
  await openTeam({ 'DELETE /editor/accounts/admin': createErrorReply(409, 'last_admin') });

  await pressControls(/^admin@example.com/, 'Remove account', 'Remove');

  expect(screen.getByText('This is the only admin. Make someone else an admin first.')).toBeOnTheScreen();
});
