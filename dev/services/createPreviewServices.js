import AsyncStorage from '@react-native-async-storage/async-storage';

import { appState } from '../../src/services/native/appState';
import { imageCache } from '../../src/services/native/imageCache';
import { silentCrashReporter } from '../fakes/crashReporter';
import { browserLinks } from './browserLinks';
import { browserNetwork } from './browserNetwork';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { location } from './location';
import { MapView } from './MapView';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { secureStore } from './secureStore';

const doNothing = () => {};

export function createPreviewServices() {
  return {
    // Browser tests start a server each and set ASCENT_API_URL before the bundle loads.
    apiUrl: globalThis.ASCENT_API_URL ?? process.env.EXPO_PUBLIC_API_URL,
    appState,
    clock: { getTime: () => Date.now() },
    crashReporter: silentCrashReporter,
    createWebSocket: (url) => new WebSocket(url),
    DatePicker,
    deviceLanguageTag: navigator.language,
    filePicker,
    fileStore,
    haptics: { signalSelection: doNothing, signalSuccess: doNothing },
    imageCache,
    keepAwake: { activate: doNothing, deactivate: doNothing },
    links: browserLinks,
    location,
    MapView,
    network: browserNetwork,
    notifications,
    PdfView,
    secureStore,
    storage: AsyncStorage,
    systemUi: {
      applyTheme({ isDark, backgroundColor }) {
        Object.assign(document.documentElement.style, {
          backgroundColor,
          colorScheme: isDark ? 'dark' : 'light',
        });
      },
    },
  };
}
