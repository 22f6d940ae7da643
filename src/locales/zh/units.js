const durations = {
  hours_one: '{{count}} 小時',
  hours_other: '{{count}} 小時',
  minutes_one: '{{count}} 分鐘',
  minutes_other: '{{count}} 分鐘',
};

export default { short: durations, spoken: durations };
