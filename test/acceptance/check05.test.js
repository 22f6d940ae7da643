import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { createLine } from '../support/shuttleContent';

const content = { 'shuttle-lines': [createLine({ weekday: ['08:00', '08:30'] })] };

test('acceptance check 5: 08:30 is highlighted at 08:10 on a weekday', async () => {
  await launchApp({ path: 'shuttle', content, now: '2027-01-11T08:10:00+08:00' });

  expect(screen.getByLabelText(/next departure/)).toHaveTextContent('08:30');
  expect(screen.getByLabelText('08:00, departed')).toBeOnTheScreen();
});

test("acceptance check 5: 23:00 shows no more departures and tomorrow's first", async () => {
  await launchApp({ path: 'shuttle', content, now: '2027-01-11T23:00:00+08:00' });

  expect(screen.getByText('No more departures today')).toBeOnTheScreen();
  expect(screen.getByText('First tomorrow: 08:00')).toBeOnTheScreen();
});
