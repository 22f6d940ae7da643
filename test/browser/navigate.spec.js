import { expect, test } from './support/fixtures';

const locateAt = (latitude, longitude) => ({
  geolocation: { latitude, longitude, accuracy: 10 },
  permissions: ['geolocation'],
});

const selectMode = (page, name) => page.getByRole('tab', { name }).click();

test('a suggestion typed in Chinese gives Chinese steps', async ({ page, app }) => {
  await app.open({ path: '/navigate', language: 'zh' });

  await page.getByRole('textbox', { name: '起點' }).fill('柯士甸');
  await page.getByRole('button', { name: /^柯士甸站/ }).click();

  await expect(page.getByText('右轉入雅翔道')).toBeAttached();
});

test('the Star Ferry offers buses with a stop timeline', async ({ page, app }) => {
  await app.open({ path: '/navigate' });
  await selectMode(page, /^Public transport/);
  await page.getByRole('textbox', { name: 'Start' }).fill('Star Ferry');
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: /215X or 281A/ }).click();

  await expect(page.getByText(/\d+ stops? in \d+ min/)).toBeVisible();
});

test('dragging the handle expands the sheet', async ({ page, app }) => {
  await app.open({ path: '/navigate' });
  await page.getByRole('button', { name: 'Show more details' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 100, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show more of the map' })).toBeVisible();
});

test.describe('at Central pier', () => {
  test.use(locateAt(22.287, 114.161));

  test('there is no walk across the harbour, and transport guidance is offered', async ({ page, app }) => {
    await app.open({ path: '/navigate' });
    await selectMode(page, /^Walk/);
    await expect(page.getByText('No route found')).toBeVisible();

    await page.getByRole('button', { name: 'See public transport' }).click();

    await expect(page.getByText(/^Scheduled \d\d:\d\d/).first()).toBeVisible();
  });
});

for (const [name, latitude, longitude] of [
  ['London', 51.5072, -0.1276],
  ['0, 0', 0, 0],
]) {
  test.describe(`in ${name}`, () => {
    test.use(locateAt(latitude, longitude));

    test('there is no route, and the reason is given', async ({ page, app }) => {
      await app.open({ path: '/navigate' });

      await expect(page.getByText(/The start is too far/)).toBeVisible();
    });
  });
}

test.describe('in Mong Kok', () => {
  test.use(locateAt(22.314, 114.168));

  test('leaving the route gives a new one from the new street', async ({ page, app, context }) => {
    await app.open({ path: '/navigate' });
    await expect(page.getByText('Turn left onto Ferry Street')).toBeAttached();

    await context.setGeolocation({ latitude: 22.2975, longitude: 114.172, accuracy: 10 });

    await expect(page.getByText('Turn left onto Austin Road', { exact: true }).first()).toBeVisible();
    await expect(page.getByText('Turn left onto Ferry Street')).toHaveCount(0);
  });
});
