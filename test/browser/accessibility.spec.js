import { expect, test } from './support/fixtures';

const MIN_TARGET_SIZE = 44;
const PATHS = [
  '/',
  '/search',
  '/saved',
  '/settings',
  '/routes',
  '/guide/levels/55',
  '/navigate',
  '/shuttle',
  '/transport',
  '/dining',
  '/publications',
  '/facts',
];

test.use({ viewport: { width: 320, height: 640 } });

/** Runs in the page. Describes each visible control that a screen reader can reach. */
function describeControls() {
  return [...document.querySelectorAll('button, a, input, textarea, [tabindex="0"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => ({
      role: element.role ?? (element.localName === 'div' ? null : element.localName),
      // Icons are glyphs in Unicode's private use area.
      name: element.ariaLabel ?? element.textContent.replace(/\p{Private_Use}/gu, '').trim(),
      size: Math.min(element.offsetWidth, element.offsetHeight),
    }));
}

for (const path of PATHS) {
  test(`every control on ${path} has a role, a label and a 44-point target`, async ({ page, app }) => {
    await app.open({ path });

    const controls = await page.evaluate(describeControls);

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter(({ role, name, size }) => !role || !name || size < MIN_TARGET_SIZE)).toEqual([]);
  });
}
