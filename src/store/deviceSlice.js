import { createSlice } from '@reduxjs/toolkit';

export function createDeviceState(now) {
  return {
    now,
    isOnline: true,
    isMetered: false,
    isForeground: true,
    hasReadFailed: false,
    hasWriteFailed: false,
  };
}

const deviceSlice = createSlice({
  name: 'device',
  initialState: createDeviceState(0),
  reducers: {
    clockTicked(state, { payload: now }) {
      state.now = now;
    },
    networkChanged(state, { payload: { isOnline, isMetered } }) {
      state.isOnline = isOnline;
      state.isMetered = isMetered;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    storageReadFailed(state) {
      state.hasReadFailed = true;
    },
    storageWriteFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  selectors: {
    /** Epoch milliseconds; advances at each minute boundary and on return to the foreground. */
    selectNow: (state) => state.now,
    selectIsOnline: (state) => state.isOnline,
    selectIsMetered: (state) => state.isMetered,
    selectIsForeground: (state) => state.isForeground,
    selectCanSync: (state) => state.isOnline && state.isForeground,
    /** True if the user's stored records may be missing from the state for this launch. */
    selectHasReadFailed: (state) => state.hasReadFailed,
    selectHasWriteFailed: (state) => state.hasWriteFailed,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { clockTicked, networkChanged, foregroundChanged, storageReadFailed, storageWriteFailed } =
  deviceSlice.actions;
export const {
  selectNow,
  selectIsOnline,
  selectIsMetered,
  selectIsForeground,
  selectCanSync,
  selectHasReadFailed,
  selectHasWriteFailed,
} = deviceSlice.selectors;
