import { captureScreen } from './support/captureScreen';

async function linkToStation({ editor }) {
  const point = await editor.findByName('transport-points', 'Austin Station');
  return { path: `/transport/${point.id}` };
}

function requestAgain(apiMode) {
  return async ({ app, page, t }) => {
    await app.setApiMode(apiMode, '/navigate');
    await page.getByRole('switch', { name: t('journey.stepFreeSetting') }).click();
  };
}

captureScreen(
  'map',
  { setUp: linkToStation },
  {
    loaded: {},
    loading: { prepare: requestAgain('hanging') },
    error: { prepare: requestAgain('failing') },
    'no-route': { use: { serverEnv: { OSM_FILE: '', GTFS_FILE: '' } } },
    offline: { prepare: ({ reopen }) => reopen({ apiMode: 'offline' }) },
    unavailable: { setUp: () => ({ path: '/transport/deleted' }) },
  },
);
