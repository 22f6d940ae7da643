import { expect, test } from './support/fixtures';

const LONG_PRESS_DURATION_MS = 900;

test('a long press drags a saved item to a new position', async ({ page, app, editor }) => {
  const routes = await Promise.all(
    ['Low Zone Lobby', 'Mid Zone Lobby'].map((name) => editor.findByName('routes', name)),
  );
  const items = routes.map(({ id, title }) => ({ id: `route:${id}`, refType: 'route', refId: id, title }));
  await app.open({ path: '/saved', storage: { savedItems: { items } } });
  const titles = page.getByText(/Zone Lobby$/);
  await expect(titles).toHaveText(['Low Zone Lobby', 'Mid Zone Lobby']);
  const target = await titles.last().boundingBox();

  await titles.first().hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(target.x + 20, target.y + 50, { steps: 12 });
  await page.mouse.up();

  await expect(titles).toHaveText(['Mid Zone Lobby', 'Low Zone Lobby']);
});
