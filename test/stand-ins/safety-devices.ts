export function createTestAlarm() {
  const callers = new Set();
  return {
    start() {
      const caller = {};
      callers.add(caller);
      return () => void callers.delete(caller);
    },
    isSounding: () => callers.size > 0,
    isBlocked: () => false,
    onBlockedChange: () => () => undefined,
  };
}

export function createTestDialler() {
  const dialled = [];
  return { dialled, dial: async (number) => void dialled.push(number) };
}

/** `notice` is set for as long as the service runs. Asking for `access` grants it. */
export function createTestBackground() {
  const background = {
    notice: null,
    access: 'allowed',
    async start(notice) {
      background.notice = notice;
      return true;
    },
    stop: async () => void (background.notice = null),
    getAccess: async () => background.access,
    requestAccess: async () => void (background.access = 'allowed'),
  };
  return background;
}
