import { TEST_ADMIN } from '../browser/support/fixtures';
import { captureConsoleScreen } from './support/consoleStates';

const WRONG_CREDENTIALS = { email: TEST_ADMIN.email, password: 'not-the-password' };
const INVITED_EMAIL = 'front.desk@example.com';
const ATTEMPT_LIMIT = 5;

captureConsoleScreen(
  'sign-in',
  { isSignedOut: true },
  {
    blank: {},
    invalid: ({ driver }) => driver.pressAction('editor.session.signIn'),
    refused: ({ driver }) => driver.submitCredentials(WRONG_CREDENTIALS),
    async locked({ driver }) {
      for (let attempt = 0; attempt < ATTEMPT_LIMIT; attempt += 1) {
        await driver.submitCredentials(WRONG_CREDENTIALS);
      }
    },
    reset: ({ driver }) => driver.pressAction('editor.session.forgotPassword'),
    async code({ driver, t }) {
      await driver.getInput(t('editor.session.email')).fill(TEST_ADMIN.email);
      await driver.pressAction('editor.session.forgotPassword');
      await driver.pressAction('editor.reset.request.submit');
    },
    invitation: ({ driver }) => driver.pressAction('editor.session.haveInvitation'),
  },
);

const openAccount = ({ driver }) => driver.pressAction('editor.account.title');

captureConsoleScreen(
  'account',
  { open: openAccount },
  {
    loaded: {},
    password: ({ driver, t }) => driver.press(t('editor.account.changePassword')),
    async expired({ driver, editor, t }) {
      await editor.http.post('/password', {
        currentPassword: TEST_ADMIN.password,
        newPassword: 'another-long-password',
      });
      await driver.press(t('editor.team.title'));
    },
  },
);

async function openTeam({ driver, editor, t }) {
  await editor.http.post('/accounts', { email: INVITED_EMAIL, role: 'editor' });
  await openAccount({ driver });
  await driver.press(t('editor.team.title'));
}

async function inviteEditor({ driver, t }) {
  await driver.pressAction('editor.team.invite');
  await driver.getInput(t('editor.session.email')).fill('concierge@example.com');
  await driver.pressAction('editor.team.sendInvitation');
}

captureConsoleScreen(
  'team',
  { open: openTeam },
  {
    loaded: {},
    invite: ({ driver }) => driver.pressAction('editor.team.invite'),
    mailed: inviteEditor,
    code: { use: { serverEnv: { SMTP_URL: '' } }, prepare: inviteEditor },
    role: ({ driver }) => driver.press(INVITED_EMAIL),
    async remove({ driver }) {
      await driver.press(TEST_ADMIN.email);
      await driver.pressAction('editor.team.remove');
      await driver.pressAction('editor.team.confirmRemove');
    },
  },
);
