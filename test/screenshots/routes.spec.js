import { CONTENT_STATES, captureScreen } from './support/captureScreen';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

function openDestination(name) {
  return async ({ editor }) => ({
    path: `/guide/destinations/${(await editor.findByName('destinations', name)).id}`,
  });
}

captureScreen('route-list', { path: '/routes' }, CONTENT_STATES);

captureScreen(
  'finder',
  { path: '/guide/levels/55' },
  {
    ...CONTENT_STATES,
    blank: { path: '/finder' },
    invalid: { prepare: ({ page, t }) => page.getByLabel(t('routes.finder.question')).fill('119') },
    unserved: { path: '/guide/levels/5' },
    share: { prepare: ({ page, t }) => pressButton(page, t('routes.share.open')) },
  },
);

captureScreen(
  'route-detail',
  { setUp: openDestination('Mid Zone Lobby') },
  {
    ...CONTENT_STATES,
    empty: { ...CONTENT_STATES.empty, setUp: undefined, path: '/guide/routes/removed' },
    advanced: {
      async prepare({ page, t }) {
        await pressButton(page, t('routes.next'));
        await pressButton(page, t('routes.next'));
      },
    },
    'step-free': { settings: { prefersStepFree: true } },
    'no-step-free': { setUp: openDestination('Gym'), settings: { prefersStepFree: true } },
  },
);
