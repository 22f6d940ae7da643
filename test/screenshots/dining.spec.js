import { CONTENT_STATES, captureScreen } from './support/captureScreen';

captureScreen('dining', { path: '/dining' }, CONTENT_STATES);

captureScreen(
  'restaurant',
  {
    setUp: async ({ editor }) => ({
      path: `/guide/restaurants/${(await editor.findByName('restaurants', 'Jade Terrace')).id}`,
    }),
  },
  {
    ...CONTENT_STATES,
    empty: { ...CONTENT_STATES.empty, setUp: undefined, path: '/guide/restaurants/removed' },
  },
);
