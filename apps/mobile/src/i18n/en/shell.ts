export const shell = {
  menu: 'Main menu',
  myShift: 'My shift',
  dashboardTab: 'Dashboard',
  groups: { tonight: 'Tonight', plan: 'Plan', results: 'Results', setUp: 'Set up', own: 'My work' },
  notFound: 'Nothing behind this door',
  notFoundHint: 'The link may be mistyped or out of date.',
  toStart: 'Go to my first screen',
  crashed: 'This screen ran into a problem',
  crashedHint: 'Your scans and your shift are still saved on this device.',
};
