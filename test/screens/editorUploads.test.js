import { act, screen } from '@testing-library/react-native';

import { createErrorReply, launchConsole, pressControls } from '../support/editorConsole';
import { createFakeFile } from '../support/editorFakes';
import { advanceTime } from '../support/launchApp';

const UPLOAD_ROUTE = 'POST /editor/files';
const STORED_REPLY = { data: { url: '/files/new.jpg', sizeBytes: 1000 } };

/** Launches the console with an upload that stays pending until `finishUpload`. */
async function launchWithPendingUpload() {
  let resolveReply;
  const reply = new Promise((resolve) => {
    resolveReply = resolve;
  });
  const app = await launchConsole({ replies: { [UPLOAD_ROUTE]: reply } });
  const getConfig = () => app.listRequests(UPLOAD_ROUTE)[0].config;
  return {
    ...app,
    getConfig,
    reportProgress: (loaded) => act(() => getConfig().onUploadProgress({ loaded, total: 100 })),
    finishUpload() {
      resolveReply(STORED_REPLY);
      return advanceTime();
    },
  };
}

const replacePdf = () => pressControls(/^Issues/, /^The Winter Issue/, 'PDF: Replace the PDF');

test('an uploaded hero image is saved with the building', async () => {
  const { findRecord } = await launchConsole({ replies: { [UPLOAD_ROUTE]: STORED_REPLY } });

  await pressControls(/^Building details/, /^Harbour Crest/, 'Night picture: Choose a photo', 'Save changes');

  expect(findRecord('building', 'building')).toMatchObject({
    heroDayUrl: null,
    heroNightUrl: '/files/new.jpg',
  });
});

test('an upload that keeps making progress outlasts 15 seconds', async () => {
  const { reportProgress } = await launchWithPendingUpload();
  await replacePdf();

  for (const loaded of [20, 40, 60]) {
    await advanceTime(10_000);
    reportProgress(loaded);
  }

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({ now: 60 });
});

test('an upload fails after 15 seconds without progress', async () => {
  const { reportProgress, getConfig } = await launchWithPendingUpload();
  await replacePdf();
  reportProgress(20);

  await advanceTime(15_000);

  expect(screen.getByText(/^The upload made no progress for 15 seconds/)).toBeOnTheScreen();
  expect(getConfig().signal.aborted).toBe(true);
});

test('a cancelled upload keeps the earlier file and shows no error', async () => {
  const { findRecord } = await launchWithPendingUpload();
  await replacePdf();

  await pressControls('Cancel the upload');
  expect(screen.queryByText('Cancelled.')).not.toBeOnTheScreen();

  await pressControls('Save changes');
  expect(findRecord('issues', 'winter').pdfUrl).toBe('/files/winter.pdf');
});

test('a form is not saved until its upload ends', async () => {
  const { finishUpload } = await launchWithPendingUpload();
  await replacePdf();

  await pressControls('Save changes');

  expect(screen.getByText(/^Wait for the upload/)).toBeOnTheScreen();

  await finishUpload();
  expect(screen.queryByText(/^Wait for the upload/)).not.toBeOnTheScreen();
});

test('a photo follows its step when the step is moved during the upload', async () => {
  const { findRecord, finishUpload } = await launchWithPendingUpload();
  await pressControls(/^Routes/, /^To lift bank A/, 'Step 1, Photo: Replace the photo', 'Move down: Step 1');

  await finishUpload();
  await pressControls('Save changes');

  expect(findRecord('routes', 'route-low').steps).toMatchObject([
    { text: { en: 'Ride lift bank A' }, imageUrl: '/files/route-low-2.jpg' },
    { text: { en: 'Enter by the north doors' }, imageUrl: '/files/new.jpg' },
  ]);
});

test('a file over the limit is refused before it is sent', async () => {
  const { services, listRequests } = await launchConsole();
  services.filePicker.pickFile.mockResolvedValue(createFakeFile({ sizeBytes: 200 * 1024 * 1024 + 1 }));

  await replacePdf();

  expect(screen.getByText('A PDF can be at most 200 MB.')).toBeOnTheScreen();
  expect(listRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a file of the wrong type names the type that the field takes', async () => {
  await launchConsole({ replies: { [UPLOAD_ROUTE]: createErrorReply(415, 'unsupported_file_type') } });

  await replacePdf();

  expect(screen.getByText('This file is not a PDF.')).toBeOnTheScreen();
});

test('a picker that fails says that the file could not be opened', async () => {
  const { services } = await launchConsole();
  services.filePicker.pickFile.mockRejectedValue(new Error('the provider denied access'));

  await replacePdf();

  expect(screen.getByText('That file could not be opened. Choose another.')).toBeOnTheScreen();
});

test('leaving an otherwise unchanged form during an upload asks first', async () => {
  const { getConfig } = await launchWithPendingUpload();
  await replacePdf();

  await pressControls('Go back', 'Keep editing');

  expect(getConfig().signal.aborted).toBe(false);
});

test('leaving after a cancelled upload does not ask', async () => {
  await launchWithPendingUpload();
  await replacePdf();

  await pressControls('Cancel the upload', 'Go back');

  expect(screen.getByRole('heading', { name: 'Issues' })).toBeOnTheScreen();
});

test('a form is not saved while the picker is still fetching its file', async () => {
  const { services } = await launchConsole();
  services.filePicker.pickFile.mockReturnValue(new Promise(() => {}));
  await replacePdf();

  await pressControls('Save changes');

  expect(screen.getByText(/^Wait for the upload/)).toBeOnTheScreen();
});

test('the display stays on until an upload ends', async () => {
  const { services, finishUpload } = await launchWithPendingUpload();
  await replacePdf();
  expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);

  await finishUpload();

  expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
