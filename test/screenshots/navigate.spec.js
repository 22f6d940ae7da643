import { captureScreen, expect } from './support/captureScreen';

const MONG_KOK = { latitude: 22.314, longitude: 114.168, accuracy: 10 };
const JORDAN = { latitude: 22.3072, longitude: 114.17, accuracy: 10 };

const locateAt = (geolocation) => ({ geolocation, permissions: ['geolocation'] });
const travelBy = (travelMode) => ({ journey: { travelMode, canRequestLocation: true } });

async function typeStart({ page, t }, text) {
  await page.getByRole('textbox', { name: t('journey.start') }).fill(text);
}

function submitStart(text) {
  return async (context) => {
    await typeStart(context, text);
    await context.page.keyboard.press('Enter');
    await context.app.waitUntilIdle();
  };
}

function runInOrder(...actions) {
  return async (context) => {
    for (const action of actions) {
      await action(context);
    }
  };
}

function waitForText(key) {
  return ({ page, t }) => expect(page.getByText(t(key)).first()).toBeAttached();
}

function pressButton(key) {
  return ({ page, t }) => page.getByRole('button', { name: t(key) }).click();
}

function moveTo(latitude, longitude) {
  return ({ page }) => page.context().setGeolocation({ latitude, longitude, accuracy: 10 });
}

const setApiMode =
  (...args) =>
  ({ app }) =>
    app.setApiMode(...args);
const waitForRoute = waitForText('journey.estimateNote');
const waitForItineraries = waitForText('journey.transit.estimateNote');
const expandSheet = pressButton('journey.map.expand');

async function openFirstItinerary({ page, t }) {
  await page
    .getByRole('button', { name: t('journey.arriveAt', { time: '' }).trim() })
    .first()
    .click();
}

captureScreen(
  'navigate',
  { path: '/navigate?level=55' },
  {
    walk: { use: locateAt(JORDAN), storage: travelBy('walk'), prepare: waitForRoute },
    drive: { path: '/navigate', prepare: runInOrder(submitStart('Central Pier'), waitForRoute) },
    steps: { prepare: runInOrder(submitStart('Langham Place'), waitForRoute, expandSheet) },
    'step-free': {
      storage: travelBy('walk'),
      settings: { prefersStepFree: true },
      prepare: runInOrder(submitStart('Jordan Station'), waitForRoute, expandSheet),
    },
    'from-tower': {
      prepare: runInOrder(submitStart('Star Ferry'), pressButton('journey.swap'), waitForRoute),
    },
    guiding: { use: locateAt(MONG_KOK), prepare: runInOrder(waitForRoute, moveTo(22.314, 114.1668)) },
    arrived: {
      use: locateAt(JORDAN),
      storage: travelBy('walk'),
      prepare: runInOrder(waitForRoute, moveTo(22.3035, 114.16003), waitForText('journey.arrived')),
    },
    transit: {
      storage: travelBy('transit'),
      prepare: runInOrder(submitStart('Star Ferry'), waitForItineraries),
    },
    itineraries: {
      storage: travelBy('transit'),
      prepare: runInOrder(submitStart('Star Ferry'), waitForItineraries, expandSheet),
    },
    timeline: {
      storage: travelBy('transit'),
      prepare: runInOrder(submitStart('Tsim Sha Tsui Station'), openFirstItinerary, expandSheet),
    },
    'no-feed': {
      use: { serverEnv: { GTFS_FILE: '' } },
      storage: travelBy('transit'),
      prepare: runInOrder(submitStart('Star Ferry'), waitForText('journey.noRoute.no_feed'), expandSheet),
    },
    denied: { prepare: waitForText('journey.location.denied.title') },
    approximate: {
      use: locateAt({ ...MONG_KOK, accuracy: 2000 }),
      prepare: waitForText('journey.location.approximate.title'),
    },
    suggestions: {
      async prepare(context) {
        await typeStart(context, context.localize({ en: 'kow', zh: '九龍' }));
        await expect(context.page.getByRole('button', { name: /九龍站/ }).first()).toBeVisible();
      },
    },
    'no-match': {
      prepare: runInOrder((context) => typeStart(context, 'qqqzzz'), waitForText('journey.search.noMatch')),
    },
    'not-found': {
      prepare: runInOrder(submitStart('Hong Kong M'), waitForText('journey.search.didYouMean')),
    },
    'no-route': {
      storage: travelBy('walk'),
      prepare: runInOrder(submitStart('Central Pier'), waitForText('journey.noRoute.not_connected')),
    },
    loading: { prepare: runInOrder(setApiMode('hanging', '/navigate'), submitStart('Langham Place')) },
    error: {
      prepare: runInOrder(
        setApiMode('failing', '/navigate'),
        submitStart('Langham Place'),
        waitForText('journey.failure.title'),
      ),
    },
    empty: {
      use: { content: 'empty' },
      path: '/navigate',
      prepare: runInOrder(submitStart('Langham Place'), waitForText('journey.noRoute.no_tower')),
    },
    offline: { storage: travelBy('transit'), prepare: setApiMode('offline') },
    'offline-route': {
      prepare: runInOrder(submitStart('Langham Place'), waitForRoute, setApiMode('offline')),
    },
  },
);
