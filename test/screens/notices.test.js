import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControl } from '../support/launchApp';
import { createText } from '../support/sampleContent';
import { createLine, createLoopLine, createNotice, createSuspension } from '../support/shuttleContent';

const MINUTE_MS = 60_000;
const centralLine = createLine({ weekday: ['08:00', '08:30', '09:00'] });

function launchWithNotices(path, notices, lines = [centralLine]) {
  return launchApp({ path, content: { notices, 'shuttle-lines': lines } });
}

describe.each([
  ['Home', undefined],
  ['Shuttle', 'shuttle'],
])('%s', (_, path) => {
  test('says that a line is suspended and shows none of its departures', async () => {
    await launchWithNotices(path, [createSuspension()]);

    expect(screen.getByText('Suspended: Central Express')).toBeOnTheScreen();
    expect(screen.getByText('Service suspended')).toBeOnTheScreen();
    expect(screen.queryByText('08:30')).not.toBeOnTheScreen();
  });

  test('shows a notice that is published while the app is open', async () => {
    const app = await launchWithNotices(path, []);

    await app.publishContent('notices', [createNotice()]);

    expect(screen.getByText('Typhoon signal No. 8')).toBeOnTheScreen();
  });
});

test('a notice appears at its start', async () => {
  await launchWithNotices('shuttle', [createNotice({ startsAt: '2027-01-11T08:11:00+08:00' })]);
  expect(screen.queryByText('Typhoon signal No. 8')).not.toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Typhoon signal No. 8')).toBeOnTheScreen();
});

test('a line runs again at the end of its suspension', async () => {
  await launchWithNotices('shuttle', [createSuspension({ endsAt: '2027-01-11T08:11:00+08:00' })]);

  await advanceTime(MINUTE_MS);

  expect(screen.queryByText('Typhoon signal No. 8')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('08:30, next departure')).toBeOnTheScreen();
});

test('a suspension with an end names the first departure after it', async () => {
  await launchWithNotices('shuttle', [createSuspension({ endsAt: '2027-01-11T08:45:00+08:00' })]);

  expect(screen.getByText('Resumes: Today, 09:00')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/next departure/)).not.toBeOnTheScreen();
});

test('a suspension that has not begun strikes out the departures within it', async () => {
  const period = { startsAt: '2027-01-11T08:20:00+08:00', endsAt: '2027-01-11T08:45:00+08:00' };

  await launchWithNotices('shuttle', [createSuspension(period)]);

  expect(screen.getByLabelText('08:30, suspended')).toBeOnTheScreen();
  expect(screen.getByLabelText('09:00, next departure')).toBeOnTheScreen();
});

test('Home shows a line that runs in place of a suspended one', async () => {
  await launchWithNotices(
    undefined,
    [createSuspension()],
    [centralLine, createLoopLine({ weekday: ['09:40'] })],
  );

  expect(screen.getByRole('button', { name: /^Next shuttle/ })).toHaveTextContent(/09:40.*To Canton Road/);
});

test('the most severe notice comes first', async () => {
  const notices = ['info', 'critical', 'warning'].map((severity) =>
    createNotice({ id: severity, severity, title: createText(`Notice: ${severity}`) }),
  );

  await launchWithNotices('shuttle', notices);

  const actualTitles = screen.getAllByText(/^Notice:/).map((title) => title.props.children);
  expect(actualTitles).toEqual(['Notice: critical', 'Notice: warning', 'Notice: info']);
});

test('a suspension is shown above the lines, whatever its severity', async () => {
  await launchWithNotices('shuttle', [createSuspension({ severity: 'info' })]);

  expect(screen.getAllByText(/^(Typhoon|Central Express)/)[0]).toHaveTextContent('Typhoon signal No. 8');
});

test('a long notice is shown whole on request', async () => {
  const body = 'Lifts are slower today. '.repeat(10).trim();
  await launchWithNotices('shuttle', [createNotice({ body: createText(body) })]);
  expect(screen.getByText(body)).toHaveProp('numberOfLines', 2);

  await pressControl('Read more');

  expect(screen.getByText(body)).not.toHaveProp('numberOfLines', 2);
});
