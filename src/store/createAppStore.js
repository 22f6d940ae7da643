import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { CONTENT_TYPES } from '../config/contentSchemas';
import { editorApi } from '../services/editor/editorApi';
import { chooseLanguage } from '../utils/language';
import { contentRequestsReducer, createContentCacheReducer, createContentCacheSchema } from './contentSlice';
import { createDeviceState, deviceReducer, storageReadFailed, storageWriteFailed } from './deviceSlice';
import { downloadsReducer, downloadsSchema, transfersReducer } from './downloadsSlice';
import { editorSessionReducer } from './editorSessionSlice';
import { guardStorage } from './guardStorage';
import { journeyReducer, journeySchema } from './journeySlice';
import { persistSlice } from './persistSlice';
import { savedItemsReducer, savedItemsSchema } from './savedItemsSlice';
import { createSettingsReducer, settingsSchema } from './settingsSlice';
import { shuttleReducer, shuttleSchema } from './shuttleSlice';

/** One storage key for each type keeps every value under Android's 2 MB row limit. */
function createContentReducer(persistence) {
  const entries = CONTENT_TYPES.map((type) => [
    type,
    persistSlice(
      persistence,
      `content:${type}`,
      createContentCacheReducer(type),
      createContentCacheSchema(type),
    ),
  ]);
  return combineReducers(Object.fromEntries(entries));
}

export function createAppStore(services) {
  const onWriteError = () => store.dispatch(storageWriteFailed());
  const guardedStorage = guardStorage(services.storage, () => store.dispatch(storageReadFailed()));
  const persistence = { storage: guardedStorage, onWriteError };
  const settingsReducer = createSettingsReducer(chooseLanguage(services.deviceLanguageTag));
  const store = configureStore({
    reducer: {
      // Content can be fetched again, so an unreadable value is replaced and needs no guard.
      content: createContentReducer({ storage: services.storage, onWriteError }),
      contentRequests: contentRequestsReducer,
      device: deviceReducer,
      downloads: persistSlice(persistence, 'downloads', downloadsReducer, downloadsSchema),
      [editorApi.reducerPath]: editorApi.reducer,
      editorSession: editorSessionReducer,
      journey: persistSlice(persistence, 'journey', journeyReducer, journeySchema),
      savedItems: persistSlice(persistence, 'savedItems', savedItemsReducer, savedItemsSchema),
      settings: persistSlice(persistence, 'settings', settingsReducer, settingsSchema),
      shuttle: persistSlice(persistence, 'shuttle', shuttleReducer, shuttleSchema),
      transfers: transfersReducer,
    },
    preloadedState: { device: createDeviceState(services.clock.getTime()) },
    // Both development checks walk the whole content cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(editorApi.middleware),
  });
  return { store, persistor: persistStore(store) };
}
