import { CONTENT_STATES, captureScreen } from './support/captureScreen';

captureScreen(
  'transport',
  { path: '/transport' },
  { ...CONTENT_STATES, bus: { path: '/transport?mode=bus' }, walking: { path: '/transport?mode=walk' } },
);
