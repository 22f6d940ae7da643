export default {
  date: 'D MMM YYYY',
  dateTime: 'D MMM YYYY, HH:mm',
  dayMonth: 'D MMMM',
  dayMonthTime: 'D MMM, HH:mm',
  monthYear: 'MMMM YYYY',
};
