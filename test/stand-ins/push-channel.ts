/** Stands in for the app's PushChannel: each event of the feed is shown as a push would be. */
export function createTestPushChannel(notifications, token = 'ExponentPushToken[test]') {
  return {
    getToken: async () => token,
    open: ({ events }) =>
      events.subscribe((event) => void notifications.show({ ...event, subject: event })),
  };
}
