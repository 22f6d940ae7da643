// The pages that a guest without the app opens from a shared link.
import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';

const MAX_PAGE_BYTES = 50_000;
const SMALL_PHONE = { width: 320, height: 568 };

/** Returns the URL of one page of each kind, the not-found page included. */
async function listPageUrls(server) {
  const findId = async (type, name) => (await server.editor.findByName(type, name)).id;
  const paths = [
    'levels/55',
    'levels/5',
    'levels/119',
    `destinations/${await findId('destinations', 'Gym')}`,
    `restaurants/${await findId('restaurants', 'Kumo')}`,
    `routes/${await findId('routes', 'Valet to Dining')}`,
  ];
  return paths.map((path) => `${server.url}/guide/${path}`);
}

async function openStepFreeRoutes(page) {
  for (const summary of await page.locator('summary').all()) {
    await summary.click();
  }
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('level 55 shows the address, transport, lobby, lift bank and steps', async ({ page, server }) => {
    await page.goto(`${server.url}/guide/levels/55`);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Level 55 55 樓');
    await expect(page.getByText('請載我到 海冠中心')).toBeVisible();
    await expect(page.getByText('Kowloon Station', { exact: true })).toBeVisible();
    await expect(page.getByRole('definition')).toContainText(['Mid Zone Lobby', 'Levels 40–69', 'B']);
    await expect(page.getByText('Take the escalator up to level 8')).toBeVisible();
  });

  test('the step-free route opens in place', async ({ page, server }) => {
    await page.goto(`${server.url}/guide/levels/55`);
    const firstStep = page.locator('details li').first();
    await expect(firstStep).toBeHidden();

    await openStepFreeRoutes(page);

    await expect(firstStep).toBeVisible();
  });
});

for (const [colorScheme, expectedBackground] of [
  ['light', 'rgb(247, 243, 234)'],
  ['dark', 'rgb(10, 10, 15)'],
]) {
  test(`every page is styled and passes an axe scan in ${colorScheme} mode`, async ({ page, server }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    for (const url of await listPageUrls(server)) {
      await page.goto(url);
      await openStepFreeRoutes(page);

      await expect(page.locator('body')).toHaveCSS('background-color', expectedBackground);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations, url).toEqual([]);
    }
  });
}

test('every page is under 50 KB without its images', async ({ request, server }) => {
  for (const url of await listPageUrls(server)) {
    const response = await request.get(url);

    expect((await response.body()).length, url).toBeLessThan(MAX_PAGE_BYTES);
  }
});

test('no page scrolls sideways on a small phone', async ({ page, server }) => {
  await page.setViewportSize(SMALL_PHONE);
  for (const url of await listPageUrls(server)) {
    await page.goto(url);
    await openStepFreeRoutes(page);

    await expect(page.locator('html'), url).toHaveJSProperty('scrollWidth', SMALL_PHONE.width);
  }
});

test('the picture of a step loads under the content security policy', async ({ page, server }) => {
  await page.goto(`${server.url}/guide/levels/55`);
  const picture = page.locator('li img').filter({ visible: true }).first();

  await picture.scrollIntoViewIfNeeded();

  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a script in a step is shown as text', async ({ page, server, editor }) => {
  const markup = '<script>alert(1)</script>';
  const route = await editor.createPublished('routes', {
    title: { en: 'Loading bay' },
    startLabel: { en: 'Gate' },
    steps: [{ text: { en: markup } }],
  });

  await page.goto(`${server.url}/guide/routes/${route.id}`);

  await expect(page.getByText(markup)).toBeVisible();
  await expect(page.locator('script')).toHaveCount(0);
});
