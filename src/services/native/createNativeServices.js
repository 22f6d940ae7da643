import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { resolveApiUrl } from '../../config/apiUrl';
import { appState } from './appState';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { secureStore } from './secureStore';
import { createSystemUi } from './systemUi';

export function createNativeServices() {
  const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__);
  return {
    apiUrl,
    appState,
    clock: { getTime: () => Date.now() },
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    createWebSocket: (url) => new WebSocket(url),
    DatePicker,
    deviceLanguageTag: getLocales()[0].languageTag,
    filePicker,
    fileStore,
    haptics,
    imageCache,
    keepAwake,
    links,
    location,
    MapView,
    network: createNetwork(apiUrl),
    notifications,
    PdfView,
    secureStore,
    storage: AsyncStorage,
    systemUi: createSystemUi(),
  };
}
