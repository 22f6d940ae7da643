import { createRecord, createText } from './sampleContent';

/** Parses a Hong Kong date and time such as "2027-01-11 08:10" to epoch milliseconds. */
export function parseHongKongTime(text) {
  return Date.parse(`${text.replace(' ', 'T')}+08:00`);
}

/** `timesByDayType` is such as `{weekday: ['08:00']}`. */
export function createLine(timesByDayType, fields) {
  return createRecord('central', {
    name: createText('Central Express', '中環快線'),
    fromStop: createText('Tower, level 1', '大廈1樓'),
    toStop: createText('Central', '中環'),
    tenantOnly: true,
    departures: Object.entries(timesByDayType).flatMap(([dayType, times]) =>
      times.map((time) => ({ dayType, time })),
    ),
    ...fields,
  });
}

export function createLoopLine(timesByDayType) {
  return createLine(timesByDayType, {
    id: 'loop',
    name: createText('Tsim Sha Tsui Loop'),
    toStop: createText('Canton Road'),
  });
}

export function createHoliday(date, name = 'Public holiday') {
  return createRecord(date, { date, name: createText(name) });
}

export function createNotice(fields) {
  return createRecord('typhoon', {
    title: createText('Typhoon signal No. 8'),
    body: createText('Please stay indoors.'),
    severity: 'critical',
    startsAt: null,
    endsAt: null,
    suspendedLineIds: [],
    ...fields,
  });
}

export function createSuspension(period) {
  return createNotice({ suspendedLineIds: ['central'], ...period });
}
