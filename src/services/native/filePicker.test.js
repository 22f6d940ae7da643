import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 42, write: jest.fn() })),
  Paths: { cache: 'cache' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/picked' }] };

test('a photo is requested in a format that the server accepts', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED);

  await filePicker.pickFile('image');

  const [options] = launchImageLibraryAsync.mock.lastCall;
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});

test.each([
  ['pdf', 'application/pdf'],
  ['timetable', '*/*'],
])('a %s is picked among %s, and has the size of its copy on disk', async (kind, type) => {
  getDocumentAsync.mockResolvedValue(PICKED);

  const file = await filePicker.pickFile(kind);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type });
  expect(File).toHaveBeenLastCalledWith('file:///cache/picked');
  expect(file.sizeBytes).toBe(42);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile('pdf')).toBeNull();
});

test('pasted text is written to a file in the cache', async () => {
  await filePicker.createTextFile('平日\t08:00');

  expect(File).toHaveBeenLastCalledWith('cache', 'pasted-cells.txt');
  expect(File.mock.results.at(-1).value.write).toHaveBeenCalledWith('平日\t08:00');
});
