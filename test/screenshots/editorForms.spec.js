import { CONTENT_TYPES } from '../../src/config/contentSchemas';
import { getRecordLabel } from '../../src/utils/editor/recordLabels';
import { createPdfFile } from '../browser/support/uploadFixtures';
import {
  captureConsoleScreen,
  createRequestStates,
  EMPTY_INSTALLATION,
  scrollToTop,
} from './support/consoleStates';

function createRecordOpener(contentType, englishName) {
  return async ({ driver, editor, localize }) => {
    const record = englishName
      ? await editor.findByName(contentType, englishName)
      : (await editor.list(contentType))[0];
    await driver.openRecord(contentType, localize(getRecordLabel(record)));
  };
}

const SHORT_FORM_TYPES = ['building-facts', 'destinations', 'holidays', 'lobby-zones', 'periodicals'];
const scrollToEnd = ({ driver, t }) => scrollToTop(driver.getControl(t('editor.fields.published'), 'switch'));

for (const contentType of CONTENT_TYPES) {
  captureConsoleScreen(
    `form-${contentType}`,
    { open: createRecordOpener(contentType) },
    {
      top: {},
      ...(!SHORT_FORM_TYPES.includes(contentType) && { end: scrollToEnd }),
    },
  );
}

captureConsoleScreen(
  'zone',
  { open: createRecordOpener('lobby-zones', 'Mid Zone Lobby') },
  {
    async overlap({ driver, t }) {
      await driver.fillField('levelTo', '72');
      await driver.pressAction('editor.form.saveChanges');
      const toast = driver.getText(t('editor.form.checkFields'));
      await toast.waitFor();
      await toast.waitFor({ state: 'hidden' });
    },
    picker: ({ driver }) => driver.openPicker('routeId'),
    async conflict({ driver, editor }) {
      await editor.update('lobby-zones', {
        ...(await editor.findByName('lobby-zones', 'Mid Zone Lobby')),
        liftBank: 'M',
      });
      await driver.fillField('levelTo', '68');
      await driver.pressAction('editor.form.saveChanges');
    },
    async discard({ driver }) {
      await driver.fillField('liftBank', 'M');
      await driver.goBack();
    },
    async offline({ driver, app }) {
      await driver.fillField('liftBank', 'M');
      await app.setApiMode('offline');
      await driver.pressAction('editor.form.saveChanges');
    },
  },
);

captureConsoleScreen(
  'route',
  { open: createRecordOpener('routes', 'Mid Zone Lobby') },
  {
    steps: ({ driver, t }) =>
      scrollToTop(driver.getControl(new RegExp(`^${t('editor.fields.steps')}$`), 'heading')),
    preview: ({ driver }) => driver.pressAction('editor.steps.preview'),
    delete: ({ driver }) => driver.pressAction('editor.types.routes.delete'),
  },
);

captureConsoleScreen(
  'record',
  { open: ({ driver }) => driver.openList('building') },
  createRequestStates('/editor/content/building/', ({ driver, localize }) =>
    driver.press(localize({ en: 'Harbour Crest', zh: '海冠中心' })),
  ),
);

captureConsoleScreen(
  'new',
  {},
  {
    async invalid({ driver }) {
      await driver.openNewForm('destinations');
      await driver.pressAction('editor.form.saveDraft');
    },
    async choice({ driver }) {
      await driver.openNewForm('destinations');
      await driver.openPicker('kind');
    },
    async date({ driver }) {
      await driver.openNewForm('holidays');
      await driver.openPicker('date');
    },
    async period({ driver, t }) {
      await driver.openNewForm('notices');
      await driver.chooseDate('startsAt', '2027-01-12');
      await scrollToTop(driver.getControl(t('editor.sections.details'), 'heading'));
    },
    'no-options': {
      ...EMPTY_INSTALLATION,
      async prepare({ driver }) {
        await driver.openNewForm('issues');
        await driver.openPicker('periodicalId');
      },
    },
    async uploading({ driver, app, t }) {
      await driver.openNewForm('issues');
      await app.setApiMode('hanging', '/editor/files');
      await driver.chooseFile(t('editor.files.pdf.add'), await createPdfFile());
      await driver.getControl(t('editor.files.cancel')).scrollIntoViewIfNeeded();
    },
    async 'fifth-restaurant'({ driver }) {
      await driver.openNewForm('restaurants');
      for (const [field, en] of Object.entries({ name: 'Nimbus', cuisine: 'French', hours: '18:00–23:00' })) {
        await driver.fillText(field, { en });
      }
      await driver.fillField('phone', '+852 0555 0105');
      await driver.saveAndPublish();
    },
  },
);

async function openMap({ driver, t }) {
  await driver.openNewForm('transport-points');
  await driver.press(t('editor.coordinates.choose'));
  await driver.getInput(t('editor.coordinates.search')).fill('Jordan');
}

captureConsoleScreen(
  'position',
  { open: openMap },
  {
    search: ({ driver }) => driver.getControl('Jordan Station').waitFor(),
    map: ({ driver }) => driver.press('Jordan Station'),
  },
);

async function openTimetable(context) {
  await createRecordOpener('shuttle-lines', 'Central Express')(context);
  await scrollToTop(context.driver.getControl(context.t('editor.fields.departures'), 'heading'));
}

const createPaste =
  (text) =>
  async ({ driver, t }) => {
    await driver.pressAction('editor.imports.timetable.paste');
    await driver.getInput(t('editor.imports.timetable.cells')).fill(text);
    await driver.pressAction('editor.imports.preview');
  };

captureConsoleScreen(
  'timetable',
  { open: openTimetable },
  {
    loaded: {},
    async cleared({ driver }) {
      await driver.pressAction('editor.timetable.removeAll');
    },
    async type({ driver, t }) {
      await driver.pressAction('editor.timetable.type');
      await driver.getInput(t('editor.timetable.times')).fill('7:15, 7.45, 6:15pm');
    },
    async fill({ driver, t }) {
      await driver.pressAction('editor.timetable.fill');
      await driver.getInput(t('editor.timetable.first')).fill('08:00');
      await driver.getInput(t('editor.timetable.last')).fill('10:00');
    },
    file: ({ driver }) => driver.pressAction('editor.imports.timetable.file'),
    preview: createPaste('Weekday\tSaturday\n08:00\t09:00\n08:30\t13:30\n18:15\n23:45\n00:30'),
    invalid: createPaste('Weekday\tSaturday\n08:00\t09:00\n08:75\t13:30'),
  },
);
