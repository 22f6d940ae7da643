export default {
  date: 'YYYY年M月D日',
  dateTime: 'YYYY年M月D日 HH:mm',
  dayMonth: 'M月D日',
  dayMonthTime: 'M月D日 HH:mm',
  monthYear: 'YYYY年M月',
};
