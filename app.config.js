const { withEntitlementsPlist } = require('expo/config-plugins');

const { resolveApiUrl } = require('./src/config/apiUrl');

const FONT_WEIGHTS = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' };

function createFontPlugin() {
  const fontDefinitions = Object.entries(FONT_WEIGHTS).map(([weight, name]) => ({
    path: `./node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    weight: Number(weight),
  }));
  // One family with several weights, so that the system's Chinese fallback font takes the weight too.
  return [
    'expo-font',
    {
      ios: { fonts: fontDefinitions.map(({ path }) => path) },
      android: { fonts: [{ fontFamily: 'Inter', fontDefinitions }] },
    },
  ];
}

/** Reminders are local notifications, so the push entitlement that expo-notifications adds is unused. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Guest links open the app only over HTTPS, so a development server has no link host. */
function getLinkHost() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!configuredUrl) {
    return null;
  }
  const url = new URL(resolveApiUrl(configuredUrl, process.env.NODE_ENV === 'production'));
  return url.protocol === 'https:' ? url.hostname : null;
}

function createIntentFilter(host) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/guide/' }],
  };
}

/** Adds to app.json what depends on the environment. */
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const linkHost = getLinkHost();
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined },
    android: { ...config.android, intentFilters: linkHost ? [createIntentFilter(linkHost)] : undefined },
    // A plugin listed earlier edits a native file later.
    plugins: [
      removePushEntitlement,
      ...config.plugins,
      createFontPlugin(),
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
};
