import { TEST_ADMIN } from '../browser/support/fixtures';
import { createTextFile } from '../browser/support/uploadFixtures';
import {
  captureConsoleScreen,
  createRequestStates,
  EMPTY_INSTALLATION,
  scrollToTop,
} from './support/consoleStates';

async function createGaps({ editor }) {
  await editor.unpublish('routes', (await editor.findByName('routes', 'Mid Zone Lobby')).id);
  await editor.unpublish('restaurants', (await editor.findByName('restaurants', 'Ember')).id);
}

const openSuspension = ({ driver, t }) => driver.press(t('editor.suspension.title'));

captureConsoleScreen(
  'console',
  {},
  {
    loaded: { setUp: createGaps },
    end: ({ driver, t }) => scrollToTop(driver.getControl(t('editor.history.summary'))),
    empty: EMPTY_INSTALLATION,
    suspend: openSuspension,
    async suspended(context) {
      await openSuspension(context);
      await context.driver.pressAction('editor.suspension.announce');
    },
  },
);

captureConsoleScreen(
  'console',
  { isSignedOut: true },
  createRequestStates('/editor/summary', ({ driver }) => driver.submitCredentials(TEST_ADMIN)),
);

const openAttention = ({ driver }) => driver.press(/attention|Set up the guide|待處理|建立指南/);

captureConsoleScreen(
  'attention',
  { open: openAttention },
  {
    loaded: { setUp: createGaps },
    checklist: EMPTY_INSTALLATION,
    async clear({ driver, page }) {
      await page.route('**/editor/attention', async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items: [] } }),
      );
      await driver.goBack();
      await openAttention({ driver });
    },
  },
);

const createListOpener =
  (contentType) =>
  ({ driver }) =>
    driver.openList(contentType);

captureConsoleScreen(
  'list',
  {},
  {
    routes: createListOpener('routes'),
    restaurants: { setUp: createGaps, prepare: createListOpener('restaurants') },
    holidays: createListOpener('holidays'),
    empty: { ...EMPTY_INSTALLATION, prepare: createListOpener('lobby-zones') },
    ...createRequestStates('/editor/content', createListOpener('routes')),
  },
);

async function createHistory({ editor }) {
  const line = await editor.findByName('shuttle-lines', 'Tsim Sha Tsui Loop');
  await editor.remove('shuttle-lines', line.id);
  const zone = await editor.findByName('lobby-zones', 'Mid Zone Lobby');
  await editor.update('lobby-zones', { ...zone, liftBank: 'B2' });
}

const openHistory = ({ driver, t }) => driver.press(t('editor.history.summary'));
const createEntryOpener =
  (action) =>
  ({ page, t }) =>
    page
      .getByRole('button', { name: t(`editor.history.actions.${action}`, { editorEmail: TEST_ADMIN.email }) })
      .first()
      .click();

captureConsoleScreen(
  'history',
  { open: openHistory },
  {
    loaded: { setUp: createHistory },
    edited: { setUp: createHistory, prepare: createEntryOpener('update') },
    deleted: { setUp: createHistory, prepare: createEntryOpener('delete') },
    empty: EMPTY_INSTALLATION,
  },
);

async function openHolidayImport({ driver, t }) {
  await driver.openList('holidays');
  await driver.press(t('editor.imports.holidays.title'));
}

const createHolidayUpload =
  (lines) =>
  ({ driver, t }) =>
    driver.chooseFile(
      t('editor.imports.chooseFile'),
      createTextFile('holidays.csv', ['Date,Name', ...lines]),
    );

captureConsoleScreen(
  'holiday-import',
  { open: openHolidayImport },
  {
    start: {},
    preview: createHolidayUpload([
      '1/1/2028,New Year’s Day',
      '26/1/2028,Lunar New Year’s Day',
      '4/4/2028,Ching Ming Festival',
    ]),
    invalid: createHolidayUpload(['1/1/2028,New Year’s Day', '31/2/2028,Lunar New Year’s Day']),
  },
);
