import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdf(props) {
  render(<PdfView uri="file:///issues/a.pdf" initialPage={3} {...props} />);
  return screen.UNSAFE_getByType('Pdf');
}

test('opens the file at the initial page and trusts no unknown certificate', () => {
  expect(renderPdf().props).toMatchObject({
    source: { uri: 'file:///issues/a.pdf' },
    page: 3,
    trustAllCerts: false,
  });
});

test.each([
  ['loadComplete', [12, '/issues/a.pdf'], 3],
  ['pageChanged', [5, 12], 5],
])('reports the position on %s', (eventName, eventArguments, expectedPage) => {
  const onPageChange = jest.fn();

  fireEvent(renderPdf({ onPageChange }), eventName, ...eventArguments);

  expect(onPageChange).toHaveBeenCalledWith({ page: expectedPage, pageCount: 12 });
});

test('hands its error handler to the library', () => {
  const onError = jest.fn();

  expect(renderPdf({ onError }).props.onError).toBe(onError);
});
