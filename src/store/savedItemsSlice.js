import { createSlice } from '@reduxjs/toolkit';
import { array, enums, string, type } from 'superstruct';

export const savedItemsSchema = type({
  items: array(type({ id: string(), refType: enums(['route', 'transport']), refId: string() })),
});

export function getSavedItemId(refType, refId) {
  return `${refType}:${refId}`;
}

/** The order of `items` is the order on screen. */
const savedItemsSlice = createSlice({
  name: 'savedItems',
  initialState: { items: [] },
  reducers: {
    itemSaved(state, { payload: { item, index = 0 } }) {
      if (!state.items.some(({ id }) => id === item.id)) {
        state.items.splice(index, 0, item);
      }
    },
    itemRemoved(state, { payload: id }) {
      state.items = state.items.filter((item) => item.id !== id);
    },
    itemMoved(state, { payload: { from, to } }) {
      state.items.splice(to, 0, ...state.items.splice(from, 1));
    },
  },
  selectors: {
    selectSavedItems: (state) => state.items,
    selectSavedIndex: (state, id) => state.items.findIndex((item) => item.id === id),
  },
});

export const savedItemsReducer = savedItemsSlice.reducer;
export const { itemSaved, itemRemoved, itemMoved } = savedItemsSlice.actions;
export const { selectSavedItems, selectSavedIndex } = savedItemsSlice.selectors;
