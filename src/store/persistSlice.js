import { persistReducer } from 'redux-persist';
import { is } from 'superstruct';

/** Increment with a migration below whenever a stored shape changes. */
export const STORAGE_VERSION = 1;

/** Stores a reducer's state under its own `key`. A value that fails `schema` resets that key alone. */
export function persistSlice({ storage, onWriteError }, key, reducer, schema) {
  return persistReducer(
    {
      key,
      storage,
      keyPrefix: 'ascent:',
      version: STORAGE_VERSION,
      // The default gives up after 5 seconds and overwrites the stored value with the initial state.
      timeout: 0,
      writeFailHandler: onWriteError,
      migrate: async (storedState) => (is(storedState, schema) ? storedState : undefined),
    },
    reducer,
  );
}
