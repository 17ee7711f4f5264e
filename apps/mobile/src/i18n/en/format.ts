export const format = {
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days: '{{days}} days',
  minuteUnit: 'min',
  justNow: 'just now',
  ago: '{{duration}} ago',
  percent: '{{value}}%',
  floor: 'Floor {{floor}}',
};
