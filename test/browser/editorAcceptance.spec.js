import { expect, test, TEST_ADMIN } from './support/consoleFixtures';

test('acceptance check 2: a route published with three steps appears in the public app in order', async ({
  driver,
  page,
}) => {
  const stepTexts = ['Enter by the east doors', 'Turn left at the cafe', 'Ride the garden lift'];
  await driver.openNewForm('routes');
  await driver.fillText('title', { en: 'Sky Garden' });
  await driver.fillText('startLabel', { en: 'East doors' });
  await driver.press('Add a step');
  await driver.press('Add a step');
  for (const [index, en] of stepTexts.entries()) {
    await driver.fillLanguages(`Step ${index + 1}`, { en });
  }
  await driver.saveAndPublish();
  await driver.waitForFormToClose();

  await driver.goBack();
  await driver.goBack();
  await page.getByRole('tab', { name: 'Home' }).click();
  await driver.press(/^Route/);
  await driver.press('Sky Garden');

  await expect(driver.getText('Step 1 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: /east doors|cafe|garden lift/ })).toContainText(stepTexts);
});

test('acceptance check 8: a fifth restaurant is blocked with a message that names the four', async ({
  driver,
  editor,
}) => {
  await driver.openNewForm('restaurants');
  await driver.fillText('name', { en: 'Nimbus' });
  await driver.fillText('cuisine', { en: 'French' });
  await driver.fillText('hours', { en: '18:00–23:00' });
  await driver.fillField('phone', '+852 5550 0105');

  await driver.saveAndPublish();

  await expect(
    driver.getText('Four restaurants are already published: Jade Terrace, Kumo, Altura, Ember.'),
  ).toBeVisible();
  await expect(driver.getControl('Published', 'switch')).not.toBeChecked();
  expect(await editor.findByName('restaurants', 'Nimbus')).toMatchObject({ published: false });
});

test('acceptance check 12: five wrong passwords lock sign-in for 15 minutes', async ({
  signedOutDriver: driver,
}) => {
  const wrongCredentials = { email: TEST_ADMIN.email, password: 'not-the-password' };
  await driver.openSignIn();
  for (let attempt = 1; attempt <= 4; attempt += 1) {
    await driver.submitCredentials(wrongCredentials);
    await expect(driver.getText('The e-mail or the password is wrong.')).toBeVisible();
  }

  await driver.submitCredentials(wrongCredentials);

  await expect(driver.getText('Sign-in is locked for 15 minutes.')).toBeVisible();
  await expect(driver.getText(/Time left: 1[45]:\d\d/)).toBeVisible();
});
