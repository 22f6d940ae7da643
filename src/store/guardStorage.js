/**
 * Wraps `storage` so that a key whose read failed is not written during this launch.
 * After a failed read, redux-persist would replace the stored value with the initial state.
 */
export function guardStorage(storage, onReadError) {
  const unreadableKeys = new Set();
  return {
    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch {
        unreadableKeys.add(key);
        onReadError();
        return null;
      }
    },
    async setItem(key, value) {
      if (!unreadableKeys.has(key)) {
        await storage.setItem(key, value);
      }
    },
  };
}
