export const employees = {
  invite: 'Invite',
  import: 'Import',
  role: 'Role',
  code: 'Code',
  contact: 'Contact',
  views: { current: 'Current', waiting: 'Yet to join', left: 'Deactivated' },
  nobody: 'Nobody in this list',
  nobodyHint: 'Choose Current to see all your staff.',

  joined: 'Active',
  notInvited: 'Not invited yet',
  sending: 'Sending',
  sent: { mail: 'Invitation mailed', sms: 'Code texted', hand: 'Code issued' },
  channel: { mail: 'E-mail', sms: 'SMS', hand: 'Code' },
  trouble: {
    retrying: '{{channel}} failed, trying again',
    failed: '{{channel}} could not be sent',
    not_set_up: '{{channel}} is not set up',
    expired: 'Invitation expired',
  },
  undelivered_one: '{{count}} invitation has not gone out',
  undelivered_other: '{{count}} invitations have not gone out',
  undeliveredHint:
    'Check the address or number. Resending gives you a link to pass on, or you can print a slip.',
  noMailerHint:
    'This server is not set up to send e-mail. Resending gives you a link to pass on, or you can print a slip.',

  inviteTitle: 'Invite someone',
  sendInvite: 'Send invitation',
  addWithoutEmail: 'Add without e-mail',
  emailHint: 'Without one, they join with an activation code.',
  roleHint: {
    employee: 'Works shifts, scans rooms and handles tickets.',
    supervisor: 'Also plans routes, answers alerts and reads reports.',
    admin: 'Also sets up buildings, staff and the organisation.',
  },
  ownRole: 'Another administrator can change your role.',
  phone: 'Mobile number',
  phoneHint: 'For calls and SMS, with its country code: +1 514 555 0123.',
  codeHint: '6 letters or digits. Past scans keep the code that they were made with.',
  newCodeHint: '6 letters or digits. Left blank, one is made for you.',

  invitationFor: 'Invitation for {{name}}',
  linkHint:
    'You can also pass this link on yourself. Whoever opens it chooses the password, so give it to nobody else.',
  copyLink: 'Copy link',
  resend: 'Resend invitation',

  giveCode: 'Give an activation code',
  codeIntro:
    'A code lets this person choose a password, once. It replaces any earlier code or link.',
  printSlip: 'Print a slip',
  printSlipHint: 'With a QR code that fills everything in',
  sendSms: 'Send it by SMS',
  showCode: 'Show it here',
  expires: 'Expires',
  printSlips: 'Print slips',
  slipsIntro:
    'Each slip has a new activation code and a QR code, in its owner’s language. It replaces any earlier code or link.',
  slipsFor: 'Slips for',
  slipsForHint: 'Chosen for you: everyone who has no other way to join.',
  noSlipNeeded: 'Everyone has joined, or has a link or a code. Choose anyone who has lost theirs.',
  makeSlips_one: 'Make {{count}} slip',
  makeSlips_other: 'Make {{count}} slips',

  signOut: {
    label: 'Sign out everywhere',
    question: 'Sign {{name}} out on every device?',
    effect:
      'Use this when a phone is lost. Their phones send no scan or alert until they sign in again.',
    done: '{{name}} is signed out',
  },
  deactivate: {
    label: 'Deactivate',
    question: 'Deactivate {{name}}?',
    effect: 'They are signed out at once and can’t sign in. Their past work stays in every report.',
    done: '{{name}} is deactivated',
  },
  reactivate: 'Reactivate',
  reactivated: '{{name}} is active again',
};
