export default {
  short: {
    hours_one: '{{count}} hr',
    hours_other: '{{count}} hr',
    minutes_one: '{{count}} min',
    minutes_other: '{{count}} min',
  },
  spoken: {
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
};
