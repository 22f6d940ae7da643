import { CONTENT_STATES, captureScreen } from './support/captureScreen';

captureScreen('home', { path: '/' }, CONTENT_STATES);
