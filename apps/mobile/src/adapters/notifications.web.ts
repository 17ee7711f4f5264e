import type { EventSubject } from '@ronde/contract';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../ports/notifications';

function currentPermission(): NotificationPermission {
  // Chrome on Android has the class, but lets only a service worker show a notification.
  const isSupported =
    isSecureContext && 'Notification' in window && !navigator.userAgent.includes('Android');
  if (!isSupported) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export function createNotifications(): Notifications {
  const tapListeners = new Set<(subject: EventSubject) => void>();
  const withdrawals = new Map<string, () => void>();

  function show({ id, title, body, volume, subject }: LocalNotification): void {
    if (currentPermission() !== 'granted') return;
    const shown = new Notification(title, {
      body,
      tag: id,
      silent: volume === 'quiet',
      requireInteraction: volume === 'loud',
    });
    shown.onclick = () => {
      window.focus();
      shown.close();
      if (subject) tapListeners.forEach((listener) => listener(subject));
    };
    if (id) withdrawals.set(id, () => shown.close());
  }

  function withdraw(id: string): void {
    withdrawals.get(id)?.();
    withdrawals.delete(id);
  }

  return {
    nameChannels: () => Promise.resolve(),
    getPermission: () => Promise.resolve(currentPermission()),
    async requestPermission() {
      if (currentPermission() === 'unasked') await Notification.requestPermission();
      return currentPermission();
    },
    show: (notification) => Promise.resolve(show(notification)),
    schedule(notification, inMs) {
      withdraw(notification.id);
      const timer = setTimeout(() => show(notification), inMs);
      withdrawals.set(notification.id, () => clearTimeout(timer));
      return Promise.resolve();
    },
    cancel: (id) => Promise.resolve(withdraw(id)),
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
