import type { EventSubject } from '@ronde/contract';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useServices } from '../../runtime';
import { useEvents, useNotificationPermission } from './queries';

function open(subject: EventSubject): void {
  switch (subject.type) {
    case 'ticket':
      return router.navigate(`/tickets/${subject.ticketId}`);
    case 'alert':
      return router.navigate(`/alerts/${subject.alertId}`);
    case 'message':
      return router.navigate(`/chat/${subject.channelId}`);
    case 'hours':
      return router.navigate(`/hours?shift=${subject.shiftId}`);
    case 'replacement':
      return router.dismissTo('/route');
    case 'shift_reminder':
      return router.dismissTo('/home');
    case 'session_reminder':
      return;
  }
}

function useTaps(): void {
  const { notifications } = useServices();
  // On a cold start, the way to this role's first screen would replace what the tap opened.
  const hasLanded = usePathname() !== '/';
  useEffect(() => (hasLanded ? notifications.onTap(open) : undefined), [notifications, hasLanded]);
}

function useChannelNames(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  useEffect(() => {
    void notifications.nameChannels(t('notifications.channels', { returnObjects: true }));
  }, [notifications, t]);
}

function usePush(): void {
  const { push } = useServices();
  const { events, registerForPush } = useAccount();
  const { permission } = useNotificationPermission();
  useEffect(() => {
    if (!permission) return;
    // A phone that would show nothing must not count as a way to reach its owner.
    if (permission !== 'granted') return registerForPush(() => Promise.resolve(null));
    const register = (): void => registerForPush(push.getToken);
    register();
    return push.open({ events, onTokenChange: register });
  }, [push, events, registerForPush, permission]);
}

export function NotificationListener(): null {
  const { refresh } = useAccount();
  useChannelNames();
  usePush();
  useTaps();
  useEvents(({ type }) => (type === 'ticket' || type === 'replacement') && refresh());
  return null;
}
