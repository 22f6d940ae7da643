import { createAction, createReducer } from '@reduxjs/toolkit';
import { boolean, enums, type } from 'superstruct';

import { resolveThemeName } from '../utils/timeOfDay';
import { selectNow } from './deviceSlice';

export const settingsSchema = type({
  themeMode: enums(['day', 'night', 'auto']),
  language: enums(['en', 'zh']),
  prefersStepFree: boolean(),
});

export const settingsChanged = createAction('settings/changed');

export function createSettingsReducer(defaultLanguage) {
  return createReducer(
    { themeMode: 'auto', language: defaultLanguage, prefersStepFree: false },
    (builder) => {
      builder.addCase(settingsChanged, (state, { payload: changes }) => ({ ...state, ...changes }));
    },
  );
}

export const selectThemeMode = (state) => state.settings.themeMode;
export const selectLanguage = (state) => state.settings.language;
export const selectPrefersStepFree = (state) => state.settings.prefersStepFree;
export const selectThemeName = (state) => resolveThemeName(selectThemeMode(state), selectNow(state));
