export const alertRules = {
  title: 'Alert rules',
  safety: {
    hint: 'These ring, by push, e-mail and SMS. After 3 minutes with no answer, administrators are told too.',
    rolesHint: 'If these roles leave nobody to tell, every supervisor and administrator is told.',
    employees: 'Every colleague, on shift or not. They can’t acknowledge.',
  },
  lateness: {
    hint: 'These never ring: one quiet notification for each rule, route and night.',
    rolesHint: 'The alert shows on the dashboard whoever is told.',
    employees: 'Only the person who is late.',
  },
  sos: 'At once · Supervisors',
  alwaysOn: 'Always on',
  moduleOff: 'Module off',
  enabled: 'Raise this alert',
  roles: 'Who is told',
  role: { employee: 'Employees', supervisor: 'Supervisors', admin: 'Administrators' },
  rule: {
    inactivity: {
      summary: 'After {{duration}} without motion',
      threshold: 'Time without motion',
      hint: 'From {{min}} to {{max}} minutes. The phone then asks “Are you OK?” for 60 seconds.',
    },
    no_contact: {
      summary: 'After {{duration}} of silence',
      threshold: 'Time without contact',
      hint: 'At least {{min}} minutes. Breaks and rooms marked “no signal” allow longer.',
    },
    late_start: {
      summary: '{{duration}} after the planned start',
      threshold: 'Delay after the planned start',
      hint: 'A night with no planned start is never late.',
    },
    missed_stop: {
      summary: '{{duration}} after a stop’s expected time',
      threshold: 'Delay allowed at each stop',
      hint: 'It also decides which stops count as late in reports, even with the alert off. Past nights don’t change.',
    },
    route_overrun: {
      summary: '{{duration}} after the route’s expected end',
      threshold: 'Delay after the route’s expected end',
      hint: 'Breaks are allowed for. It is raised only while stops remain.',
    },
  },
  emergency: {
    title: 'Emergency number',
    number: 'Number to dial',
    hint: 'Offered on a cleaner’s phone when their alert has had no answer for 3 minutes.',
  },
  reach: {
    title: 'Who can be reached',
    hint: 'Push needs the phone app, signed in, with notifications allowed. SMS needs a number, set under Employees. Whoever runs your server sets up the channels.',
    unreachable: 'Nothing reaches {{names}} while Ronde is closed.',
  },
  drill: {
    hint: 'A marked test alert, sent the way that an SOS goes, to prove that someone is woken.',
    send: 'Send a drill',
    confirm: 'Send a drill now?',
    warning:
      'Every supervisor’s phone will ring until one of them acknowledges it. You will see whom it reaches. Leave the answer to them.',
    noSupervisor:
      'No supervisor has joined yet, so alerts come to you. Check that this one reaches your phone or your inbox, then acknowledge it.',
    follow: 'Follow the drill',
    waiting: 'Waiting for someone to acknowledge it',
    answered: '{{name}} acknowledged it in {{duration}}',
    last: 'Last drill: {{time}}',
  },
};
