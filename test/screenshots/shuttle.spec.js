import { captureScreen, CONTENT_STATES, expect } from './support/captureScreen';

const LATE_SATURDAY = '2027-01-16T23:00:00+08:00';
const CENTRAL_EXPRESS = { en: 'Central Express', zh: '中環快線' };

const TYPHOON_NOTICE = {
  title: { en: 'Typhoon signal No. 8', zh: '八號烈風或暴風信號' },
  body: { en: 'Please stay indoors until the signal is lowered.', zh: '信號取消前，請留在室內安全地方。' },
  severity: 'critical',
};

const ROADWORKS_NOTICE = {
  title: { en: 'Roadworks on Austin Road West', zh: '柯士甸道西道路工程' },
  body: {
    en: 'One lane is closed outside the tower for resurfacing this week. Shuttles may leave a few minutes late at peak hours, and the taxi stand has moved to the north doors on level 1.',
    zh: '大廈對出一條行車線本周封閉以重鋪路面。繁忙時間的穿梭巴士或會稍遲開出，的士站暫時遷往 1 樓北門。',
  },
  severity: 'warning',
};

async function suspendLines(editor, period) {
  const suspendedLineIds = (await editor.list('shuttle-lines')).map((line) => line.id);
  await editor.createPublished('notices', { ...TYPHOON_NOTICE, ...period, suspendedLineIds });
}

function pressLineButton({ page, t, localize }, key) {
  return page.getByRole('button', { name: t(key, { line: localize(CENTRAL_EXPRESS) }) }).click();
}

async function setReminder(context) {
  await pressLineButton(context, 'shuttle.reminder.open');
  await context.page
    .getByRole('button', { name: context.t('shuttle.reminder.confirm'), exact: true })
    .click();
}

const SERVICE_STATES = {
  ended: { time: LATE_SATURDAY },
  suspended: { setUp: ({ editor }) => suspendLines(editor) },
  abroad: { use: { timezoneId: 'America/Los_Angeles' } },
};

captureScreen('home-shuttle', { path: '/' }, SERVICE_STATES);

captureScreen(
  'shuttle',
  { path: '/shuttle' },
  {
    ...CONTENT_STATES,
    ...SERVICE_STATES,
    holiday: { time: '2027-03-27T11:55:00+08:00' },
    departures: {
      prepare: ({ page, t }) =>
        page
          .getByRole('button', { name: t('shuttle.departure.next', { time: '' }) })
          .first()
          .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    },
    warning: {
      async setUp({ editor }) {
        await editor.createPublished('notices', ROADWORKS_NOTICE);
      },
    },
    'planned-suspension': {
      time: '2027-01-11T18:05:00+08:00',
      setUp: ({ editor }) =>
        suspendLines(editor, { startsAt: '2027-01-11T19:00:00+08:00', endsAt: '2027-01-11T20:00:00+08:00' }),
    },
    timetable: { prepare: (context) => pressLineButton(context, 'shuttle.fullTimetableOf') },
    'reminder-form': { prepare: (context) => pressLineButton(context, 'shuttle.reminder.open') },
    'reminder-set': { prepare: setReminder },
    'reminder-cancelled': {
      async prepare(context) {
        await setReminder(context);
        await suspendLines(context.editor, { endsAt: '2027-01-12T12:00:00+08:00' });
        await expect(context.page.getByText(context.t('shuttle.reminderChanges.dismiss'))).toBeVisible();
      },
    },
  },
);
