import { CONTENT_STATES, captureScreen } from './support/captureScreen';

captureScreen(
  'home',
  { path: '/' },
  {
    ...CONTENT_STATES,
    scrolled: {
      use: { viewport: { width: 390, height: 560 } },
      prepare: ({ page, t }) => page.getByRole('button', { name: t('facts.title') }).scrollIntoViewIfNeeded(),
    },
  },
);
