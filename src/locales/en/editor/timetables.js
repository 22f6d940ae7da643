export default {
  imports: {
    chooseAnotherFile: 'Choose another file',
    chooseFile: 'Choose a file',
    failed: 'Nothing was imported',
    preview: 'Preview',
    rowError: 'Row {{row}}: {{cause}}',
    holidays: {
      title: 'Import holidays',
      hint: 'Choose the iCal or JSON file of public holidays from 1823.gov.hk, or a CSV with Date and Name columns, day before month. Import the English file and then the Chinese one to fill both names.',
      previewHint:
        'New dates are published at once. A date that is already listed only gains a missing name.',
      result: '{{createdCount}} added, {{updatedCount}} updated, {{unchangedCount}} already there',
      save_one: 'Import {{count}} holiday',
      save_other: 'Import {{count}} holidays',
      summary: 'From the government’s calendar',
    },
    timetable: {
      apply: 'Use these times',
      cells: 'Cells',
      dayKept: 'No times for these days, so the current ones stay.',
      file: 'Import a file',
      fileHint:
        'Choose an Excel (.xlsx) or CSV file for one direction. It needs a column each for Weekday, Saturday and Sunday/holiday, or a Day and a Time column.',
      paste: 'Paste cells',
      pasteHint:
        'Copy the cells from your spreadsheet, with their headings: Weekday, Saturday and Sunday/holiday.',
      previewHint:
        'These replace the current times of the same days. Nothing changes until you save the line.',
    },
  },
  timetable: {
    add: 'Add departures',
    addCount_one: 'Add {{count}} departure',
    addCount_other: 'Add {{count}} departures',
    count_one: '{{count}} departure',
    count_other: '{{count}} departures',
    days: 'Days',
    empty: '{{dayName}}: no departures',
    emptyHint: 'Add times below, or leave it empty if the line does not run.',
    fill: 'Fill a range',
    first: 'First departure',
    interval: 'Minutes between departures',
    last: 'Last departure',
    midnightHint: 'After midnight the clock runs on: 24:30 is 00:30 the next morning.',
    rangeReversed: 'The last departure cannot be before the first.',
    removeAll: 'Remove all',
    times: 'Times',
    type: 'Type times',
  },
};
