import { createSlice } from '@reduxjs/toolkit';

export function createDeviceState(now) {
  return { now, isOnline: true, isMetered: false, isForeground: true, hasStorageFailed: false };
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
    storageWriteFailed(state) {
      state.hasStorageFailed = true;
    },
  },
  selectors: {
    /** Epoch milliseconds; advances at each minute boundary and on return to the foreground. */
    selectNow: (state) => state.now,
    selectIsOnline: (state) => state.isOnline,
    selectIsMetered: (state) => state.isMetered,
    selectIsForeground: (state) => state.isForeground,
    selectHasStorageFailed: (state) => state.hasStorageFailed,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { clockTicked, networkChanged, foregroundChanged, storageWriteFailed } = deviceSlice.actions;
export const { selectNow, selectIsOnline, selectIsMetered, selectIsForeground, selectHasStorageFailed } =
  deviceSlice.selectors;
