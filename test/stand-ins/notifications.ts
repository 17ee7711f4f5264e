/** Stands in for the phone's notifications. The system's prompt is answered with `answer`. */
export function createTestNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  const tapListeners = new Set();
  let tapThatStartedTheApp;
  return {
    permission,
    shown: [],
    /** By id, each with its `inMs`. */
    scheduled: new Map(),
    async nameChannels() {},
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      if (this.permission === 'unasked') this.permission = answer;
      return this.permission;
    },
    async show(notification) {
      this.shown.push(notification);
    },
    async schedule(notification, inMs) {
      this.scheduled.set(notification.id, { ...notification, inMs });
    },
    async cancel(id) {
      this.scheduled.delete(id);
      this.shown = this.shown.filter((notification) => notification.id !== id);
    },
    onTap(listener) {
      tapListeners.add(listener);
      if (tapThatStartedTheApp) listener(tapThatStartedTheApp);
      tapThatStartedTheApp = undefined;
      return () => tapListeners.delete(listener);
    },
    tap(subject) {
      if (tapListeners.size === 0) tapThatStartedTheApp = subject;
      tapListeners.forEach((listener) => listener(subject));
    },
  };
}
