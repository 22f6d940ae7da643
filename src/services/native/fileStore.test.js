import { File } from 'expo-file-system';

import { fileStore } from './fileStore';

const DIRECTORY_URI = 'file:///documents/issues';
const mockSizesByUri = new Map();

// Like the library, the mock throws for a missing file or directory and for creating one twice.
jest.mock('expo-file-system', () => {
  class MockEntry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
      this.name = name;
    }
    get exists() {
      return mockSizesByUri.has(this.uri);
    }
    get size() {
      return mockSizesByUri.get(this.uri);
    }
    requireExistence() {
      if (!this.exists) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
    create(options) {
      if (this.exists && !options?.idempotent) {
        throw new Error(`${this.uri} already exists`);
      }
      mockSizesByUri.set(this.uri, 0);
    }
    delete() {
      this.requireExistence();
      mockSizesByUri.delete(this.uri);
    }
    rename(newName) {
      mockSizesByUri.set(this.uri.replace(/[^/]+$/, newName), this.size);
      this.delete();
    }
    list() {
      this.requireExistence();
      const childUris = [...mockSizesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return childUris.map((uri) => new MockEntry(this, uri.slice(this.uri.length + 1)));
    }
    static downloadFileAsync = jest.fn(async (url, file, { onProgress }) => {
      onProgress({ bytesWritten: 400, totalBytes: 1000 });
      mockSizesByUri.set(file.uri, 1000);
      return file;
    });
  }
  return { Directory: MockEntry, File: MockEntry, Paths: { document: { uri: 'file:///documents' } } };
});

function downloadTo(name, options) {
  return fileStore.download('https://ascent.test/files/a.pdf', name, { onProgress: () => {}, ...options });
}

beforeEach(() => mockSizesByUri.clear());

test('download resolves to the size of the file', async () => {
  await expect(downloadTo('a.pdf')).resolves.toBe(1000);
});

test('download reports the bytes written', async () => {
  const onProgress = jest.fn();

  await downloadTo('a.pdf', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(400);
});

test('download hands its abort signal to the library', async () => {
  const { signal } = new AbortController();

  await downloadTo('a.pdf', { signal });

  expect(File.downloadFileAsync.mock.lastCall[2].signal).toBe(signal);
});

test('listNames is empty before the directory exists', async () => {
  await expect(fileStore.listNames()).resolves.toEqual([]);
});

test('listNames follows downloads, renames and removals', async () => {
  await downloadTo('a.part');
  await downloadTo('b.pdf');

  await fileStore.rename('a.part', 'a.pdf');
  await fileStore.remove('b.pdf');

  await expect(fileStore.listNames()).resolves.toEqual(['a.pdf']);
});

test('remove accepts a file that does not exist', async () => {
  await expect(fileStore.remove('missing.pdf')).resolves.toBeUndefined();
});

test('getUri resolves a name in the documents directory', () => {
  expect(fileStore.getUri('a.pdf')).toBe(`${DIRECTORY_URI}/a.pdf`);
});
