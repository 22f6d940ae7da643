import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '../../browser/support/fixtures';
import { scaleText } from './scaleText';
import { OUTPUT_DIRECTORY, SAFE_AREA_INSETS, TEXT_SCALE, VARIANTS, VIEWPORT } from './variants';

const TIME_BY_THEME = { day: '2027-01-11T08:10:00+08:00', night: '2027-01-11T20:03:00+08:00' };
const MAX_CAPTURE_COUNT = 6;

/** react-native-web hard-codes the `fontScale` that layouts read from useWindowDimensions. */
async function serveWithFontScale(route) {
  const response = await route.fetch();
  const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${TEXT_SCALE},`);
  await route.fulfill({ response, body });
}

async function emulatePhone(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  if (TEXT_SCALE !== 1) {
    await page.addInitScript(scaleText, TEXT_SCALE);
    await page.route('**/index-*.js', serveWithFontScale);
  }
}

/** Captures until two frames are equal. A spinner never settles, hence MAX_CAPTURE_COUNT. */
async function captureSettledFrame(page) {
  let previousFrame = null;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const frame = await page.screenshot({ animations: 'disabled' });
    if (previousFrame?.equals(frame)) {
      break;
    }
    previousFrame = frame;
  }
  return previousFrame;
}

function captureState(name, variant, { setUp, prepare, ...options }) {
  test(name, async ({ page, app, server, editor, mail }) => {
    const context = { page, app, server, editor, mail, ...variant };
    const openOptions = {
      time: TIME_BY_THEME[variant.theme],
      ...options,
      ...(await setUp?.(context)),
      ...variant,
    };
    const reopen = (changes) => app.open({ ...openOptions, ...changes });
    const localize = (text) => text[variant.language];
    await emulatePhone(page);
    await app.open(openOptions);
    await prepare?.({ ...context, t: app.t, localize, reopen });
    await app.waitUntilIdle();
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), await captureSettledFrame(page));
  });
}

/**
 * Declares a screenshot of each of a screen's `states`, in every theme and language.
 * A state holds the options of AppDriver.open, over those in `defaults`, and optionally:
 * - `use`: Playwright options, such as `{ content: 'empty' }` or a geolocation;
 * - `setUp(context)`: runs before the app opens, and can return more options;
 * - `prepare(context)`: runs before the capture.
 */
export function captureScreen(screen, defaults, states) {
  for (const [stateName, state] of Object.entries(states)) {
    test.describe(() => {
      test.use({ viewport: VIEWPORT, ...defaults.use, ...state.use });
      for (const variant of VARIANTS) {
        captureState(`${screen}-${stateName}-${variant.theme}-${variant.language}`, variant, {
          ...defaults,
          ...state,
        });
      }
    });
  }
}

/** The states that every screen of server content has. */
export const CONTENT_STATES = {
  loaded: {},
  loading: { apiMode: 'hanging' },
  empty: { use: { content: 'empty' } },
  offline: { prepare: ({ app }) => app.setApiMode('offline') },
  error: { apiMode: 'failing' },
};

export { expect };
