import { createSlice } from '@reduxjs/toolkit';
import { boolean, enums, type } from 'superstruct';

import { TRAVEL_MODES } from '../config/travel';

// This slice is persisted, so it must never hold a position or a typed place.
export const journeySchema = type({ travelMode: enums(TRAVEL_MODES), canRequestLocation: boolean() });

const journeySlice = createSlice({
  name: 'journey',
  initialState: { travelMode: 'drive', canRequestLocation: true },
  reducers: {
    travelModeChanged(state, { payload: travelMode }) {
      state.travelMode = travelMode;
    },
    locationRequested(state) {
      state.canRequestLocation = false;
    },
    locationGranted(state) {
      state.canRequestLocation = true;
    },
  },
  selectors: { selectTravelMode: (state) => state.travelMode },
});

const { locationRequested, locationGranted } = journeySlice.actions;

export const journeyReducer = journeySlice.reducer;
export const { travelModeChanged } = journeySlice.actions;
export const { selectTravelMode } = journeySlice.selectors;

/**
 * Resolves to whether the app may read the position. It never prompts again after a refusal,
 * but does after a grant that has expired ("Allow once").
 */
export function resolveLocationPermission() {
  return async (dispatch, getState, { location }) => {
    let isGranted = await location.hasPermission();
    if (!isGranted && getState().journey.canRequestLocation) {
      // Recorded before the prompt: Android backgrounds the app under it, and the return calls this again.
      dispatch(locationRequested());
      isGranted = await location.requestPermission();
    }
    if (isGranted) {
      dispatch(locationGranted());
    }
    return isGranted;
  };
}
