import { ConsoleDriver } from '../../browser/support/ConsoleDriver';
import { captureScreen } from './captureScreen';

/**
 * captureScreen for the editor console. `open` and then a state's `prepare` receive the usual context and a
 * `driver` that has signed in, unless `isSignedOut`. A state can also be its `prepare` function alone.
 */
export function captureConsoleScreen(screen, { open, isSignedOut = false }, states) {
  const createState = ({ prepare, ...options }) => ({
    ...options,
    async prepare(context) {
      const driver = new ConsoleDriver(context.page, context.t);
      await (isSignedOut ? driver.openSignIn() : driver.signIn());
      await open?.({ ...context, driver });
      await prepare?.({ ...context, driver });
    },
  });
  const entries = Object.entries(states).map(([name, state]) => [
    name,
    createState(typeof state === 'function' ? { prepare: state } : state),
  ]);
  captureScreen(`editor-${screen}`, { path: '/settings' }, Object.fromEntries(entries));
}

export const EMPTY_INSTALLATION = { use: { content: 'empty' } };

/** The loading, offline and error states of a screen that `open` leads to and that requests `path`. */
export function createRequestStates(path, open) {
  const createState = (apiMode) => async (context) => {
    await context.app.waitUntilIdle();
    await context.app.setApiMode(apiMode, path);
    await open(context);
  };
  return {
    loading: createState('hanging'),
    offline: createState('unreachable'),
    error: createState('failing'),
  };
}

export async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
