import { Directory, File, Paths } from 'expo-file-system';

// Callers hold file names only, because iOS moves the documents directory when the app is updated.
const getDirectory = () => new Directory(Paths.document, 'issues');
const getFile = (name) => new File(getDirectory(), name);

export const fileStore = {
  /** Resolves to the size in bytes. A failure can leave a partial file on Android. */
  async download(url, name, { signal, onProgress }) {
    getDirectory().create({ idempotent: true });
    const file = await File.downloadFileAsync(url, getFile(name), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.size;
  },

  rename: async (name, newName) => getFile(name).rename(newName),

  /** Does nothing if the file does not exist. */
  async remove(name) {
    const file = getFile(name);
    if (file.exists) {
      file.delete();
    }
  },

  async listNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getUri: (name) => getFile(name).uri,
};
