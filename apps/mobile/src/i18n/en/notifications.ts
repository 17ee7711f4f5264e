export const notifications = {
  title: 'Notifications',
  areOff: 'Notifications are off',
  allow: 'Allow notifications',
  openSettings: 'Open notification settings',
  inBrowserSettings: 'Allow them in your browser’s settings for this site.',
  useTheApp: 'This browser can’t show them. The Ronde phone app can.',
  whyInShort: 'For tickets, chat and safety checks',
  why: {
    employee: 'They bring you tickets, messages and safety checks while the phone is locked.',
    supervisor: 'They tell you at once when someone needs help.',
  },
  permission: {
    granted: 'Allowed',
    unasked: 'Not turned on',
    denied: 'Blocked',
    unsupported: 'Not available',
  },
  channels: {
    loud: 'Safety alarms',
    normal: 'Tickets, messages and shifts',
    quiet: 'Lateness',
  },
};
