import { getStateFromPath } from '@react-navigation/native';

import { parseLevel } from '../utils/levels';

const APP_SCHEME = 'ascent://';

/** The paths under guide/ are also the server's guest pages. The editor console has no path. */
const config = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Search: 'search', Saved: 'saved', Settings: 'settings' } },
    BuildingFacts: 'facts',
    Dining: 'dining',
    IssueList: 'publications/:periodicalId',
    LobbyFinder: { path: 'finder', alias: ['guide/levels/:level'] },
    Map: 'transport/:pointId',
    Navigate: { path: 'navigate', parse: { level: parseLevel } },
    Publications: 'publications',
    Restaurant: 'guide/restaurants/:restaurantId',
    RouteDetail: { path: 'route', alias: ['guide/routes/:routeId', 'guide/destinations/:destinationId'] },
    RouteList: 'routes',
    Shuttle: 'shuttle',
    Transport: 'transport',
  },
};

function createInvalidLinkState() {
  return {
    routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home', params: { hasInvalidLink: true } }] } }],
  };
}

function hasInvalidLevel({ name, params }) {
  return name === 'LobbyFinder' && params?.level !== undefined && parseLevel(params.level) === null;
}

function resolveLinkState(path, options) {
  try {
    const state = getStateFromPath(path, options);
    return !state || state.routes.some(hasInvalidLevel) ? createInvalidLinkState() : state;
  } catch {
    // getStateFromPath throws a URIError for malformed percent-encoding.
    return createInvalidLinkState();
  }
}

export function createLinking({ apiUrl, links, notifications }) {
  let hasStarted = false;

  // Navigation mounts again after a crash, and the launch link may lead to the screen that crashed.
  async function consumeInitialUrl() {
    if (hasStarted) {
      return null;
    }
    hasStarted = true;
    return (await links.getInitialUrl()) ?? notifications.getInitialUrl();
  }

  return {
    prefixes: [APP_SCHEME, apiUrl],
    config,
    // A development build is launched with a URL that addresses Expo, not a screen.
    filter: (url) => !url.includes('expo-development-client'),
    getInitialURL: consumeInitialUrl,
    subscribe(listener) {
      const unsubscribers = [links, notifications].map((source) => source.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    getStateFromPath: resolveLinkState,
  };
}
