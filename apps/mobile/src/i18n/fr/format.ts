import type { format as english } from '../en/format';

export const format: typeof english = {
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days: '{{days}} jours',
  minuteUnit: 'min',
  justNow: 'à l’instant',
  ago: 'il y a {{duration}}',
  percent: '{{value}} %',
  floor: 'Étage {{floor}}',
};
