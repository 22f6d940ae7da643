const toStorageKey = (key) => `ascent-secure:${key}`;

/** A browser has no keychain, so the preview keeps the editor's session until its tab closes. */
export const secureStore = {
  readValue: async (key) => JSON.parse(sessionStorage.getItem(toStorageKey(key))),
  writeValue: async (key, value) => sessionStorage.setItem(toStorageKey(key), JSON.stringify(value)),
  deleteValue: async (key) => sessionStorage.removeItem(toStorageKey(key)),
};
