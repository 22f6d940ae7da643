import { expect } from '@playwright/test';

import { translators } from '../../../src/locales/translators';
import { STORAGE_VERSION } from '../../../src/store/persistSlice';
import { ROUTE_HANDLERS } from './apiModes';

const MONDAY_MORNING = '2027-01-11T08:10:00+08:00';
const IDLE_DURATION_MS = 300;

/** Encodes a slice's state as redux-persist stores it: each field is JSON text. */
function encodeSlice(state) {
  const fields = Object.entries({ ...state, _persist: { version: STORAGE_VERSION, rehydrated: true } });
  return JSON.stringify(Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)])));
}

/** Runs in the page before the bundle. Its values are in sessionStorage, so they survive a reload. */
function installDeviceState() {
  if (window.location.protocol === 'http:') {
    globalThis.ASCENT_API_URL = sessionStorage.apiUrl;
    globalThis.ASCENT_IS_METERED = sessionStorage.isMetered === 'true';
    Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.isOnline !== 'false' });
  }
}

/** Opens the preview in a page and controls the device and the connection that it sees. */
export class AppDriver {
  #pendingRequests = new Set();
  #lastRequestTime = 0;
  #apiMode = 'normal';
  #affectedPath = '';

  constructor(page, previewUrl, serverUrl) {
    Object.assign(this, { page, previewUrl, serverUrl, t: translators.en });
  }

  async install() {
    const settleRequest = (request) => {
      this.#pendingRequests.delete(request);
      this.#lastRequestTime = Date.now();
    };
    this.page.on('request', (request) => this.#pendingRequests.add(request));
    this.page.on('requestfinished', settleRequest).on('requestfailed', settleRequest);
    await this.page.addInitScript(installDeviceState);
    await this.page.route(
      (url) => url.origin === this.serverUrl,
      (route) => this.#handleApiRequest(route),
    );
  }

  #handleApiRequest(route) {
    const request = route.request();
    const mode = request.url().startsWith(this.serverUrl + this.#affectedPath) ? this.#apiMode : 'normal';
    if (mode === 'hanging') {
      this.#pendingRequests.delete(request);
    }
    return ROUTE_HANDLERS[mode](route);
  }

  /**
   * Starts the app. A second call is a cold start that keeps the device's storage.
   * The clock runs on from `time`. `storage` holds persisted slices by key, such as `savedItems`.
   */
  async open({
    path = '/',
    theme = 'day',
    language = 'en',
    time = MONDAY_MORNING,
    settings,
    storage,
    apiMode = 'normal',
    isMetered = false,
    serverUrl = this.serverUrl,
  } = {}) {
    Object.assign(this, { serverUrl, t: translators[language] });
    const slices = {
      settings: { themeMode: theme, language, prefersStepFree: false, ...settings },
      ...storage,
    };
    const storedItems = Object.entries(slices).map(([key, state]) => [`ascent:${key}`, encodeSlice(state)]);
    // Storage can be written only from a document of the preview's origin.
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.page.evaluate(
      ([items, deviceState]) => {
        items.forEach(([key, value]) => localStorage.setItem(key, value));
        Object.assign(sessionStorage, deviceState);
      },
      [storedItems, { apiUrl: serverUrl, isMetered }],
    );
    await this.setApiMode(apiMode);
    await this.page.clock.setSystemTime(time);
    this.#pendingRequests.clear();
    await this.page.goto(this.previewUrl + path);
    await this.page.locator('#root').getByText(/./).first().waitFor({ state: 'attached' });
    await this.waitUntilIdle();
  }

  /** `mode` is a key of ROUTE_HANDLERS. With `pathPrefix`, such as '/navigate', other requests stay normal. */
  async setApiMode(mode, pathPrefix = '') {
    this.#apiMode = mode;
    this.#affectedPath = pathPrefix;
    await this.page.evaluate((isOnline) => {
      const hasChanged = navigator.onLine !== isOnline;
      sessionStorage.isOnline = isOnline;
      if (hasChanged) {
        window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
      }
    }, mode !== 'offline');
  }

  /** Waits until no request is pending, hanging ones aside, and the fonts are loaded. */
  async waitUntilIdle() {
    this.#lastRequestTime = Date.now();
    const isIdle = () =>
      this.#pendingRequests.size === 0 && Date.now() - this.#lastRequestTime > IDLE_DURATION_MS;
    await expect.poll(isIdle, { intervals: [50], message: 'The page has pending requests.' }).toBe(true);
    await this.page.evaluate(() => document.fonts.ready);
  }
}
