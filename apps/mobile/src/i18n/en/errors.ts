export const errors = {
  unreachable: 'The server can’t be reached. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',
};
