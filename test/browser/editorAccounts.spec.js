import { expect, test, TEST_ADMIN } from './support/consoleFixtures';

const NEW_PASSWORD = 'lanterns-over-water';

async function setPasswordWithMailedCode(driver, mail) {
  await expect.poll(() => mail.messages).toHaveLength(1);
  const [code] = mail.messages[0].text.match(/\b[A-Z0-9]{4} ?[A-Z0-9]{4}\b/);
  await driver.getInput('Code').fill(code);
  await driver.getInput('New password').fill(NEW_PASSWORD);
  await driver.press('Set password');
}

test('a forgotten password is reset with a mailed code', async ({ signedOutDriver: driver, mail }) => {
  await driver.openSignIn();
  await driver.getInput('E-mail').fill(TEST_ADMIN.email);
  await driver.press('Forgot your password?');
  await driver.press('Send code');

  await setPasswordWithMailedCode(driver, mail);

  await expect(driver.getControl('Editor console', 'heading')).toBeVisible();
});

test('an invited editor sets a password and cannot manage accounts', async ({ driver, page, mail }) => {
  const email = 'front.desk@example.com';
  await driver.press('Your account');
  await driver.press('Editors');
  await driver.press('Invite an editor');
  await driver.getInput('E-mail').fill(email);
  await driver.press('Send invitation');
  await driver.press('Done');
  await driver.goBack();
  await driver.press('Sign out');

  await driver.openSignIn();
  await driver.press('I have an invitation code');
  await driver.getInput('E-mail').fill(email);
  await setPasswordWithMailedCode(driver, mail);
  await driver.press('Your account');

  await expect(driver.getText(email)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Editors' })).toHaveCount(0);
});

test('a changed password keeps this phone signed in', async ({ driver }) => {
  await driver.press('Your account');
  await driver.press('Change password');
  await driver.getInput('Current password').fill(TEST_ADMIN.password);
  await driver.getInput('New password').fill(NEW_PASSWORD);
  await driver.press('Save new password');
  await expect(driver.getText('Password changed')).toBeVisible();

  await driver.press('Editors');

  await expect(driver.getControl(TEST_ADMIN.email)).toBeVisible();
});
