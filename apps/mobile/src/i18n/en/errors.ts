export const errors = {
  unreachable: 'The server can’t be reached. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',
  no_shift: 'Start shift first.',
  session_expired: 'Your session has ended. Sign in again to scan.',
  unknown_tag: 'Sticker not registered.',
  unreadable: 'Could not read, try again',
  not_saved: 'Not saved: this phone’s storage is full or blocked. Free some space, then try again.',
};
