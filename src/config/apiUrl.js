/** Returns the server address without a trailing slash. A release accepts HTTPS only. */
function resolveApiUrl(configuredUrl, isRelease) {
  if (!configuredUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; set it to the address of the Ascent server');
  }
  if (isRelease && !configuredUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, but is "${configuredUrl}"`);
  }
  return configuredUrl.replace(/\/+$/, '');
}

// CommonJS, because app.config.js applies the same rule at build time in Node.
module.exports = { resolveApiUrl };
