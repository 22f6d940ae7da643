// A guest page holds both languages, so it has one screenshot for each theme.
import path from 'node:path';

import { test } from '../browser/support/fixtures';
import { OUTPUT_DIRECTORY, TEXT_SCALE, VARIANTS, VIEWPORT } from './support/variants';

const COLOR_SCHEME_BY_THEME = { day: 'light', night: 'dark' };

const GET_PATH_BY_STATE = {
  level: () => 'levels/55',
  unserved: () => 'levels/5',
  missing: () => 'levels/119',
  destination: async (editor) => `destinations/${(await editor.findByName('destinations', 'Gym')).id}`,
  restaurant: async (editor) => `restaurants/${(await editor.findByName('restaurants', 'Kumo')).id}`,
};

test.use({ viewport: VIEWPORT });

for (const theme of new Set(VARIANTS.map((variant) => variant.theme))) {
  for (const [state, getPath] of Object.entries(GET_PATH_BY_STATE)) {
    const name = `guest-${state}-${theme}-en`;

    test(name, async ({ page, server, editor }) => {
      await page.emulateMedia({ colorScheme: COLOR_SCHEME_BY_THEME[theme] });
      await page.goto(`${server.url}/guide/${await getPath(editor)}`);
      await page.locator('html').evaluate((root, textScale) => {
        root.style.fontSize = `${textScale * 100}%`;
      }, TEXT_SCALE);
      for (const picture of await page.locator('img').filter({ visible: true }).all()) {
        await picture.scrollIntoViewIfNeeded();
        await picture.evaluate((image) => image.decode());
      }
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage: true });
    });
  }
}
