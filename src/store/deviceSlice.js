import { createSlice } from '@reduxjs/toolkit';

export function createDeviceState(now) {
  return { now, isOnline: true, isMetered: false, isForeground: true };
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
  },
  selectors: {
    /** Epoch milliseconds; advances at each minute boundary and on return to the foreground. */
    selectNow: (state) => state.now,
    selectIsOnline: (state) => state.isOnline,
    selectIsMetered: (state) => state.isMetered,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { clockTicked, networkChanged, foregroundChanged } = deviceSlice.actions;
export const { selectNow, selectIsOnline, selectIsMetered, selectIsForeground } = deviceSlice.selectors;
