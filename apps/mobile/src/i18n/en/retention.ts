export const retention = {
  intro:
    'Nothing is deleted until you choose a period. Anything older is then deleted for good, every day. Staff see these periods in their privacy notice.',
  forEver: 'No time limit',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
  kinds: {
    work: {
      label: 'Shifts, scans and hours',
      hint: 'They go by whole pay weeks, with their assignments, replacements, reports, timesheets and proof of service. Check how long the law makes you keep payroll records.',
      count_one: '{{number}} shift',
      count_other: '{{number}} shifts',
    },
    alerts: {
      label: 'Resolved alerts',
      hint: 'From the day they were resolved. Other alerts and drills stay.',
      count_one: '{{number}} alert',
      count_other: '{{number}} alerts',
    },
    tickets: {
      label: 'Closed tickets',
      hint: 'Done or cancelled, from their last change, with their notes.',
      count_one: '{{number}} ticket',
      count_other: '{{number}} tickets',
    },
    messages: {
      label: 'Chat messages',
      hint: 'In team channels and direct conversations, read or not.',
      count_one: '{{number}} message',
      count_other: '{{number}} messages',
    },
    notifications: {
      label: 'Notifications',
      hint: 'The server’s copy of each one sent. It can name a person, a room or a ticket.',
      count_one: '{{number}} notification',
      count_other: '{{number}} notifications',
    },
    audit: {
      label: 'Audit log',
      hint: 'Who changed, approved or exported what.',
      count_one: '{{number}} entry',
      count_other: '{{number}} entries',
    },
  },
  confirm: {
    title: 'Delete older data?',
    before: 'From before {{date}}',
    nothingYet: 'Nothing yet',
    held_one:
      '{{count}} older shift stays for now, because its week has an open review item or safety alert.',
    held_other:
      '{{count}} older shifts stay for now, because their week has an open review item or safety alert.',
    warning:
      'Deleting starts in one hour, then goes on every day as records come of age. It can’t be undone, so first download any timesheets or proofs that you need.',
    delete: 'Save and delete',
  },
};
