import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name });
const getText = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function advanceToLastStep(page, stepCount) {
  for (let stepNumber = 1; stepNumber < stepCount; stepNumber += 1) {
    await getButton(page, 'Next').click();
  }
  await expect(getText(page, `Step ${stepCount} of ${stepCount}`)).toBeVisible();
}

test('a typed address leads to the last indoor step of level 55', async ({ page, app }) => {
  await app.open({ path: '/finder' });
  await page.getByRole('textbox').fill('55');
  await getButton(page, /Take me there/).click();

  await page.getByRole('textbox', { name: 'Start' }).fill('Langham Place');
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: /^Walk/ }).click();
  await expect(getText(page, /^\d\.\d km · arrive \d\d:\d\d$/)).toBeVisible();

  await getButton(page, 'Continue inside to level 55').click();
  await advanceToLastStep(page, 4);
  await expect(getText(page, /Ride lift bank B/)).toBeVisible();
});

test.describe('with the position shared', () => {
  test.use({
    geolocation: { latitude: 22.3182, longitude: 114.1687, accuracy: 10 },
    permissions: ['geolocation'],
  });

  test('a drive leads to a restaurant through valet parking', async ({ page, app, context }) => {
    await app.open({ path: '/dining' });
    await getButton(page, /^Jade Terrace/).click();
    await getButton(page, /Take me there/).click();
    await expect(getText(page, /onto Nga Cheung Road/)).toBeAttached();

    await context.setGeolocation({ latitude: 22.30353, longitude: 114.15975, accuracy: 10 });
    await expect(getText(page, 'You have arrived')).toBeVisible();

    await getButton(page, 'Continue inside from valet parking').click();
    await expect(page.getByRole('heading', { name: 'Valet to Dining' })).toBeVisible();
    await advanceToLastStep(page, 5);
    await expect(getText(page, /The host will show you to your restaurant/)).toBeVisible();
  });
});
