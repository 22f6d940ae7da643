import { fireEvent, screen } from '@testing-library/react-native';

import { finishTransfer, launchReader, pressWinterIssue, restartApp } from '../support/issueActions';
import { pressControl } from '../support/launchApp';
import { FAKE_PAGE_COUNT } from '../support/readingFakes';

function scrollToPage(page) {
  fireEvent(screen.getByTestId('pdf-view'), 'pageChange', { page, pageCount: FAKE_PAGE_COUNT });
}

function failToRender() {
  fireEvent(screen.getByTestId('pdf-view'), 'error', new Error('the file is not a PDF'));
}

test.each([
  ['Next page', 'Page 6 of 12'],
  ['Previous page', 'Page 4 of 12'],
])('"%s" turns one page', async (control, expectedLabel) => {
  await launchReader();
  scrollToPage(5);

  await pressControl(control);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['Previous page', 1],
  ['Next page', FAKE_PAGE_COUNT],
])('"%s" is disabled on page %i', async (control, page) => {
  await launchReader();

  scrollToPage(page);

  expect(screen.getByRole('button', { name: control })).toBeDisabled();
});

test('an issue opens at the last page read, after a restart', async () => {
  const app = await launchReader();
  scrollToPage(7);
  await restartApp(app);

  await pressWinterIssue();

  expect(screen.getByTestId('pdf-view')).toHaveProp('initialPage', 7);
});

test('a file that cannot be rendered shows an error', async () => {
  await launchReader();

  failToRender();

  expect(screen.getByText('This issue cannot be opened')).toBeOnTheScreen();
});

test('a file that cannot be rendered opens once it is downloaded again', async () => {
  const app = await launchReader();
  failToRender();

  await pressControl('Download again');
  await finishTransfer(app);

  expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
});
