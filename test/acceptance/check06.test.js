import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { createHoliday, createLine } from '../support/shuttleContent';

test('acceptance check 6: a holiday shows the sunday_holiday departures', async () => {
  const content = {
    'shuttle-lines': [createLine({ weekday: ['08:30'], sunday_holiday: ['10:00'] })],
    holidays: [createHoliday('2027-01-11', 'Founders Day')],
  };

  await launchApp({ path: 'shuttle', content, now: '2027-01-11T08:10:00+08:00' });

  expect(screen.getByText('Sunday/holiday · Founders Day')).toBeOnTheScreen();
  expect(screen.getByLabelText('10:00, next departure')).toBeOnTheScreen();
  expect(screen.queryByText('08:30')).not.toBeOnTheScreen();
});
