export const signIn = {
  directory: {
    rooms: 'Every room, scanned',
    hours: 'Every hour, counted',
    safety: 'Nobody left alone',
  },
  title: 'Sign in',
  submit: 'Sign in',
  method: 'Kind of account',
  withEmail: 'With e-mail',
  withoutEmail: 'Without e-mail',
  organisation: 'Organisation',
  employeeCode: 'Employee code',
  unavailable: 'Sign-in unavailable, retry',
  knownPeople: 'On this device',
  forget: 'Remove from the list',
  waiting_one: '{{name}} has {{count}} item waiting',
  waiting_other: '{{name}} has {{count}} items waiting',
  waitsForSignal: 'This phone sends what is waiting as soon as it has signal.',
  waitsForSignIn: 'Nothing is lost. It is sent when {{name}} next signs in on this phone.',
  backToShift: 'Back to my shift',
  back: 'Back to sign-in',

  server: 'Server: {{serverUrl}}',
  serverTitle: 'Connect to your company',
  serverIntro: 'Type the server address on your slip, or paste the link from your invitation.',
  serverAddress: 'Server address',
  noServerThere: 'Ronde does not answer at this address. Check the spelling and your connection.',

  forgot: 'Forgot your password?',
  forgotTitle: 'Forgotten password',
  forgotIntro: {
    byEmail: 'We mail you a link to choose a new one.',
    byEmployeeCode: 'We text an activation code to the phone number on your account.',
  },
  sent: { byEmail: 'Check your e-mail', byEmployeeCode: 'Check your text messages' },
  sentHint: {
    byEmail: 'If this address has an account, a link is on its way. It works for an hour.',
    byEmployeeCode:
      'If this account has a phone number, a code is on its way. It works for an hour. If none comes, ask your administrator for one.',
  },
  cannotSend: 'This server can’t send such messages',
  askAdmin: 'Ask your administrator for an activation code.',

  linkTitle: { invite: 'Welcome to Ronde', reset: 'Choose a new password' },
  linkIntro: {
    invite:
      '{{displayName}}, choose a password to join {{organisationName}}. You will sign in as {{email}}.',
    reset: 'This is for {{email}}, which will be signed out on every other device.',
  },
  newLink: 'Mail me a new link',
  newPassword: 'New password',
  passwordHint: 'At least {{count}} characters.',
  saveAndSignIn: 'Save and sign in',
  openApp: 'Open in the phone app',
  willSignOut: '{{name}} is signed in here, and will be signed out.',

  haveCode: 'I have an activation code',
  activateTitle: 'Activate your account',
  activateIntro: 'Both codes are on your slip or in your text message.',
  activationCode: 'Activation code',
  welcome: 'Welcome, {{name}}',
  nextTime: 'Next time, sign in with these and your password. This phone remembers them for you.',
};
