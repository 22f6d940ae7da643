import { CONTENT_STATES, captureScreen } from './support/captureScreen';

function typeQuery(query) {
  return ({ page, t }) => page.getByLabel(t('search.fieldLabel')).fill(query);
}

function createSavedItem(refType, refId, title) {
  return { id: `${refType}:${refId}`, refType, refId, title };
}

async function storeSavedItems({ editor }) {
  const route = await editor.findByName('routes', 'Mid Zone Lobby');
  const station = await editor.findByName('transport-points', 'Kowloon Station');
  const items = [
    createSavedItem('route', route.id, route.title),
    createSavedItem('transport', station.id, station.name),
    createSavedItem('route', 'removed', { en: 'Podium garden', zh: '平台花園' }),
  ];
  return { storage: { savedItems: { items } } };
}

captureScreen(
  'search',
  { path: '/search' },
  {
    ...CONTENT_STATES,
    results: { prepare: typeQuery('line') },
    level: { prepare: typeQuery('101') },
    'no-results': { prepare: typeQuery('cinema') },
  },
);

captureScreen(
  'saved',
  { path: '/saved', setUp: storeSavedItems },
  {
    ...CONTENT_STATES,
    empty: { setUp: undefined },
    reordering: { prepare: ({ page, t }) => page.getByRole('button', { name: t('saved.reorder') }).click() },
    removed: {
      prepare: ({ page, t, localize }) =>
        page
          .getByRole('button', {
            name: t('saved.remove', { name: localize({ en: 'Podium garden', zh: '平台花園' }) }),
          })
          .click(),
    },
  },
);

captureScreen('settings', { path: '/settings' }, { loaded: {} });
