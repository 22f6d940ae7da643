import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDirections, LANGHAM_PLACE } from '../../dev/fakes/directions';
import { createFakeServer } from './fakeServer';
import { createFakeLocation } from './journeyFakes';
import { advanceTime, launchApp, pressControl, typeText } from './launchApp';
import { sampleContent } from './sampleContent';

/**
 * Launches the app on Navigate, or on `path`, against the fixed directions.
 * `responses` replaces the response of a mode; `isLocationGranted` is the user's answer to the prompt.
 */
export async function launchJourney({
  responses = {},
  isLocationGranted,
  content,
  services,
  ...options
} = {}) {
  const server = createFakeServer({ ...sampleContent, ...content });
  server.on('POST /navigate', ({ body }) => ({ data: responses[body.mode] ?? createDirections(body) }));
  server.on('POST /geocode', { data: { items: [LANGHAM_PLACE] } });
  const location = createFakeLocation({ isGrantedOnRequest: isLocationGranted });
  const app = await launchApp({ path: 'navigate', server, services: { location, ...services }, ...options });
  await advanceTime();

  return {
    ...app,
    location,
    async moveTo(fix) {
      act(() => location.emitFix(fix));
      await advanceTime();
    },
    /** Returns the bodies of the /navigate requests for `mode`, oldest first. */
    listRequests: (mode) =>
      server.requests
        .filter(({ path, body }) => path === '/navigate' && body.mode === mode)
        .map(({ body }) => body),
  };
}

export async function submitPlace(text, fieldLabel = 'Start') {
  await typeText(fieldLabel, text);
  fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing');
  await advanceTime();
}

/** `name` is the start of the tab's label, which goes on to give the mode's figures. */
export function selectMode(name) {
  return pressControl(new RegExp(`^${name}`), 'tab');
}

export function getMapProps() {
  return screen.getByTestId('map').props;
}
