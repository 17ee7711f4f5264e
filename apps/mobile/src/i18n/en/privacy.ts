export const privacy = {
  intro:
    '{{organisation}} uses Ronde to record your hours and the rooms you scan, and to get you help if you need it. Your position is never recorded.',
  parts: {
    recorded: 'What is recorded',
    never: 'What is never recorded',
    who: 'Who sees it',
    kept: 'How long it is kept',
  },
  points: {
    hours: {
      title: 'Your shifts and breaks',
      text: 'When each starts and ends. Your paid hours come from these.',
    },
    scans: {
      title: 'Each room that you scan',
      text: 'Which room, and when. This shows how long a room took, and whether it was late or missed.',
    },
    safety: {
      title: 'Whether your phone moves, on shift',
      text: 'Once a minute it says “moving” or “still”, with its battery level. Only the latest is kept. A long stillness, a long silence or an SOS is kept as an alert.',
    },
    writing: {
      title: 'What you write',
      text: 'Tickets, notes and chat messages.',
    },
    account: {
      title: 'Your account and schedule',
      text: 'Your name, code, e-mail, phone number, sign-ins and notifications. Your routes, and the reason when someone replaces you.',
    },
    position: {
      title: 'Your position',
      text: 'Ronde knows only the stickers that you tap. An iPhone asks for location to stay awake in your pocket, and throws each position away.',
    },
    senses: {
      title: 'Sound, pictures or other apps',
      text: 'Ronde uses no microphone or camera, and can’t see your contacts or calls.',
    },
    offShift: {
      title: 'Your movements off shift',
      text: 'The motion check stops when you end your shift. SOS still works.',
    },
    managers: {
      title: 'Supervisors and administrators',
      text: 'They see your hours, scans, results, tickets and alerts. While you are on shift, they see your last room and whether you are moving.',
    },
    colleagues: {
      title: 'Colleagues',
      text: 'They see your name, and what you write in a chat or ticket that you share. If you share a route, they see which of its rooms you did, and when. Your employer can have them told of your alerts.',
    },
    direct: {
      title: 'Direct messages',
      text: 'The app shows them only to the two of you, and not to administrators.',
    },
  },
  outro: 'In Settings, you can read this again and download a copy of your data at any time.',
  understood: 'I understand',
  understoodStart: 'I understand, start shift',
  seenOn: 'Seen on {{date}}',
  open: 'What Ronde records',
  download: 'Download my data',
  downloadHint: 'What is kept about you, as an Excel file',
  preparing: 'Preparing your file…',
  column: 'Notice seen',
  fact: 'Privacy notice seen',
  notYet: 'Not yet',
};
