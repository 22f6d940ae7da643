const TOWER_STOP = { en: 'Tower, level 1', zh: '大廈 1 樓' };

const padNumber = (value) => String(value).padStart(2, '0');

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Lists the departures from `first` to `last`, inclusive, `intervalMinutes` apart. */
function listDepartures(dayType, first, last, intervalMinutes) {
  const count = (parseMinutes(last) - parseMinutes(first)) / intervalMinutes + 1;
  return Array.from({ length: count }, (_, index) => {
    const minutes = parseMinutes(first) + index * intervalMinutes;
    return { dayType, time: `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}` };
  });
}

export const shuttleLines = [
  {
    name: { en: 'Central Express', zh: '中環快線' },
    fromStop: TOWER_STOP,
    toStop: { en: 'Central', zh: '中環' },
    departures: [
      ...listDepartures('weekday', '07:30', '10:00', 30),
      ...listDepartures('weekday', '11:00', '17:00', 60),
      ...listDepartures('weekday', '17:30', '20:30', 15),
      ...listDepartures('weekday', '21:00', '22:00', 30),
      { dayType: 'weekday', time: '24:30' },
      ...listDepartures('saturday', '08:30', '18:30', 60),
      ...listDepartures('sunday_holiday', '10:00', '18:00', 120),
    ],
  },
  {
    name: { en: 'Tsim Sha Tsui Loop', zh: '尖沙咀循環線' },
    fromStop: TOWER_STOP,
    toStop: { en: 'Canton Road', zh: '廣東道' },
    departures: [
      ...listDepartures('weekday', '08:00', '18:40', 40),
      ...listDepartures('saturday', '09:00', '13:00', 60),
    ],
  },
];

export const holidays = [
  ['2027-01-01', 'The first day of January', '一月一日'],
  ['2027-02-06', 'Lunar New Year’s Day', '農曆年初一'],
  ['2027-02-08', 'The third day of Lunar New Year', '農曆年初三'],
  ['2027-02-09', 'The fourth day of Lunar New Year', '農曆年初四'],
  ['2027-03-26', 'Good Friday', '耶穌受難節'],
  ['2027-03-27', 'The day following Good Friday', '耶穌受難節翌日'],
  ['2027-03-29', 'Easter Monday', '復活節星期一'],
  ['2027-04-05', 'Ching Ming Festival', '清明節'],
  ['2027-05-01', 'Labour Day', '勞動節'],
  ['2027-05-13', 'The Birthday of the Buddha', '佛誕'],
  ['2027-06-09', 'Tuen Ng Festival', '端午節'],
  ['2027-07-01', 'HKSAR Establishment Day', '香港特別行政區成立紀念日'],
  ['2027-09-16', 'The day following the Mid-Autumn Festival', '中秋節翌日'],
  ['2027-10-01', 'National Day', '國慶日'],
  ['2027-10-08', 'Chung Yeung Festival', '重陽節'],
  ['2027-12-25', 'Christmas Day', '聖誕節'],
  ['2027-12-27', 'The first weekday after Christmas Day', '聖誕節後第一個周日'],
].map(([date, en, zh]) => ({ date, name: { en, zh } }));
