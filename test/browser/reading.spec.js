import { expect, test } from './support/fixtures';

async function openWinterIssue(page) {
  await page.getByRole('button', { name: /^Skyline/ }).click();
  await page.getByRole('button', { name: /^The Winter Issue/ }).click();
}

test.beforeEach(async ({ page, app }) => {
  await app.open({ path: '/publications' });
  await openWinterIssue(page);
});

test("an issue is downloaded from the server and shows the PDF's pages", async ({ page }) => {
  await expect(page.getByText('Page 1 of 5')).toBeVisible();

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByRole('img', { name: /The harbour in winter/ })).toBeInViewport({ ratio: 0.9 });
});

test('a downloaded issue opens at the last page after a cold start offline', async ({ page, app }) => {
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(page.getByText('Page 2 of 5')).toBeVisible();
  await app.waitUntilIdle();
  await app.open({ path: '/publications', apiMode: 'offline' });

  await openWinterIssue(page);

  await expect(page.getByText('Page 2 of 5')).toBeVisible();
  await expect(page.getByText(/^Offline, last updated/).filter({ visible: true })).toBeVisible();
});
