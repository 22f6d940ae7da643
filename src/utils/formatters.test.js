import { translators } from '../locales/translators';
import {
  formatCalendarDate,
  formatFileSize,
  formatMinutes,
  formatOpeningHours,
  formatTimestamp,
} from './formatters';

test.each([
  ['2027-01-11T07:05:00', 'en', '07:05'],
  ['2027-01-08T17:40:00', 'en', '8 Jan, 17:40'],
  ['2027-01-08T17:40:00', 'zh', '1月8日 17:40'],
  ['2026-12-31T17:40:00', 'en', '31 Dec 2026, 17:40'],
])('formatTimestamp shows %s in %s as "%s" on 11 January 2027', (time, language, expected) => {
  expect(formatTimestamp(time, '2027-01-11T08:10:00', translators[language])).toBe(expected);
});

test('formatCalendarDate uses the Chinese date order', () => {
  expect(formatCalendarDate('2027-10-01', 'date', translators.zh)).toBe('2027年10月1日');
});

test.each([
  [5, 'short', '5 min'],
  [5, 'spoken', '5 minutes'],
  [61, 'spoken', '1 hour 1 minute'],
  [120, 'short', '2 hr'],
])('formatMinutes gives %i minutes in %s form as "%s"', (minutes, width, expected) => {
  expect(formatMinutes(minutes, translators.en, width)).toBe(expected);
});

test.each([
  [480_000, '480\u00A0KB'],
  [1_240_000, '1.2\u00A0MB'],
  [62_000_000, '62\u00A0MB'],
])('formatFileSize shows %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test('formatOpeningHours joins the ends of each time range', () => {
  expect(formatOpeningHours('11:30–15:00, 18:00-22:30')).toBe('11:30–\u206015:00, 18:00-\u206022:30');
});
