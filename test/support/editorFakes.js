function createMemorySecureStore() {
  const values = new Map();
  return {
    values,
    readValue: async (key) => values.get(key) ?? null,
    writeValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
  };
}

/** A picked file whose request body, for the fake server, is `{text}`. */
export function createFakeFile({ text = '', sizeBytes = 1000 } = {}) {
  return { sizeBytes, requestConfig: { data: { text } } };
}

export function createEditorFakes() {
  return {
    // A host component: a test fires its `select` event.
    DatePicker: 'DatePicker',
    filePicker: {
      pickFile: jest.fn(async () => createFakeFile()),
      createTextFile: async (text) => createFakeFile({ text }),
    },
    secureStore: createMemorySecureStore(),
  };
}
