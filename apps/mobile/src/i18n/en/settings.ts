export const settings = {
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  account: 'Account',
  changePassword: 'Change password',
  changePasswordHint: 'This signs you out on your other devices.',
  currentPassword: 'Current password',
  passwordChanged: 'Password changed',
  signOut: 'Sign out',
  onShift: 'End your shift first?',
  onShiftHint: 'You are still on shift. Once you sign out, this phone no longer watches over you.',
  endAndSignOut: 'End shift and sign out',
};
