import { CONTENT_STATES, captureScreen } from './support/captureScreen';

captureScreen('facts', { path: '/facts' }, CONTENT_STATES);
