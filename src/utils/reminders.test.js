import { createLine, createSuspension, parseHongKongTime } from '../../test/support/shuttleContent';
import { findReminderChange } from './reminders';

const atMonday = (time) => parseHongKongTime(`2027-01-11 ${time}`);
const reminder = { lineId: 'central', departure: atMonday('09:00'), leadMinutes: 10 };

function findChange(weekday, { now = '08:00', notices = [] } = {}) {
  const content = { lines: [createLine({ weekday })], holidays: [], notices };
  return findReminderChange(reminder, content, atMonday(now));
}

test.each([
  ['the nearer of two departures', ['08:40', '09:10'], '09:10'],
  ['the earlier of two equally near departures', ['08:50', '09:10'], '08:50'],
  ['a departure 30 minutes away', ['09:30'], '09:30'],
])('a reminder moves to %s', (_, weekday, expectedTime) => {
  expect(findChange(weekday)).toMatchObject({ kind: 'moved', newDeparture: atMonday(expectedTime) });
});

test('a reminder does not move to a departure 31 minutes away', () => {
  expect(findChange(['08:29', '09:31'])).toMatchObject({ kind: 'removed' });
});

test('a reminder does not move to a departure whose alert time has passed', () => {
  expect(findChange(['08:55', '09:20'], { now: '08:45' })).toMatchObject({ newDeparture: atMonday('09:20') });
});

test('a reminder does not move to a suspended departure', () => {
  const notices = [createSuspension({ startsAt: '2027-01-11T09:05:00+08:00' })];

  expect(findChange(['09:10'], { notices })).toMatchObject({ kind: 'removed' });
});

test('a reminder that has already alerted holds while its departure does', () => {
  expect(findChange(['09:00', '09:20'], { now: '08:55' })).toBeNull();
});
