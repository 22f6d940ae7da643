import { expect, test, TEST_ADMIN } from './support/consoleFixtures';

test.describe('from Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an issue date saved twice is unchanged', async ({ driver, editor }) => {
    await driver.openRecord('issues', 'The Winter Issue');
    await driver.chooseDate('issueDate', '2027-10-01');
    await driver.press('Save changes');
    await driver.waitForFormToClose();

    await driver.press('The Winter Issue');
    await expect(driver.getControl('Issue date: 1 Oct 2027')).toBeVisible();
    await driver.fillText('title', { en: 'The Autumn Issue' });
    await driver.press('Save changes');
    await driver.waitForFormToClose();

    expect(await editor.findByName('issues', 'The Autumn Issue')).toMatchObject({ issueDate: '2027-10-01' });
  });
});

test('unpublishing and a walk of 0 minutes are both stored', async ({ driver, editor }) => {
  await driver.openRecord('transport-points', 'Austin Station');

  await driver.fillField('walkMinutes', '0');
  await driver.togglePublished();
  await driver.press('Save as draft');
  await driver.waitForFormToClose();

  expect(await editor.findByName('transport-points', 'Austin Station')).toMatchObject({
    walkMinutes: 0,
    published: false,
  });
});

test('typed values outlast a session that ends while the form is open', async ({ driver, editor }) => {
  const newPassword = 'a-different-password';
  await driver.openRecord('lobby-zones', 'Mid Zone Lobby');
  await driver.fillField('liftBank', 'M2');
  await editor.http.post('/password', { currentPassword: TEST_ADMIN.password, newPassword });
  await driver.press('Save changes');
  await expect(driver.getText('Your session has ended')).toBeVisible();

  await driver.submitCredentials({ email: TEST_ADMIN.email, password: newPassword });

  await expect(driver.getInput('Lift bank')).toHaveValue('M2');
  await driver.press('Save changes');
  await expect(driver.getControl('Lift bank M2')).toBeVisible();
});

test('the second of two editors keeps what was typed, and can save it on top', async ({ driver, editor }) => {
  await driver.openRecord('lobby-zones', 'Mid Zone Lobby');
  await driver.fillField('liftBank', 'M2');
  await editor.update('lobby-zones', {
    ...(await editor.findByName('lobby-zones', 'Mid Zone Lobby')),
    levelTo: 65,
  });

  await driver.press('Save changes');
  await expect(driver.getText('Someone else changed this')).toBeVisible();
  await expect(driver.getInput('Lift bank')).toHaveValue('M2');
  await driver.press('Save my changes on top');
  await expect(driver.getControl('Lift bank M2')).toBeVisible();

  expect(await editor.findByName('lobby-zones', 'Mid Zone Lobby')).toMatchObject({
    liftBank: 'M2',
    levelTo: 65,
  });
});

test('a moved step is stored in its new position', async ({ driver, editor }) => {
  await driver.openRecord('routes', 'Mid Zone Lobby');

  await driver.press('Move up: Step 3');
  await driver.press('Save changes');
  await driver.waitForFormToClose();

  const { steps } = await editor.findByName('routes', 'Mid Zone Lobby');
  expect(steps[1]).toMatchObject({ order: 2, text: { en: 'Go through gate B' } });
});

test('overlapping levels are named with the zone that has them', async ({ driver }) => {
  await driver.openRecord('lobby-zones', 'Mid Zone Lobby');

  await driver.fillField('levelTo', '72');
  await driver.press('Save changes');

  await expect(driver.getText('Levels 70–72 already belong to High Zone Lobby.')).toBeVisible();
});

test('a deleted record is restored from the history as a draft', async ({ driver }) => {
  await driver.openRecord('restaurants', 'Kumo');
  await driver.press('Delete restaurant');
  await driver.pressAction('common.delete');
  await expect(driver.getText('3 of 4 restaurants published')).toBeVisible();

  await driver.press('History');
  await driver.press(`Kumo Deleted by ${TEST_ADMIN.email}`);
  await driver.press('Restore as a draft');
  await expect(driver.getControl('Kumo Restored by')).toBeVisible();
  await driver.goBack();

  await expect(driver.getControl('Kumo')).toContainText('Draft');
});

test('a typhoon suspension is announced in two presses and ended in two', async ({ driver, editor }) => {
  const findNotice = () => editor.findByName('notices', 'Typhoon: shuttle suspended');
  const lineIds = (await editor.list('shuttle-lines')).map(({ id }) => id);

  await driver.press('Suspend the shuttle');
  await driver.press('Announce now');
  await expect(driver.getControl('End suspension')).toBeVisible();
  expect(await findNotice()).toMatchObject({
    published: true,
    suspendedLineIds: expect.arrayContaining(lineIds),
  });

  await driver.press('End suspension');
  await driver.press('Resume the shuttle');
  await expect(driver.getControl('Suspend the shuttle')).toBeVisible();
  expect(await findNotice()).toMatchObject({ published: false });
});
