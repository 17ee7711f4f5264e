import type { UserEvent } from '@ronde/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationPermission } from '../../ports/notifications';
import { useAccount, useServices } from '../../runtime';
import type { Action } from '../../ui';

/** Hears of all that this person is notified of, whether or not they allow notifications. */
export function useEvents(listener: (event: UserEvent) => unknown): void {
  const { events } = useAccount();
  const onEvent = useEffectEvent(listener);
  useEffect(() => events.subscribe((event) => void onEvent(event)), [events]);
}

interface PermissionState {
  /** Undefined until the device has answered. */
  permission?: NotificationPermission;
  /** What turns notifications on from here, if anything can. */
  turnOn?: Action;
}

export function useNotificationPermission(): PermissionState {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
    // It is changed outside the app, in the system's settings.
    refetchOnWindowFocus: 'always',
  });

  if (permission === 'unasked') {
    const onPress = (): Promise<unknown> => notifications.requestPermission().then(() => refetch());
    return { permission, turnOn: { label: t('notifications.allow'), onPress } };
  }
  const { openSettings } = notifications;
  return permission === 'denied' && openSettings
    ? { permission, turnOn: { label: t('notifications.openSettings'), onPress: openSettings } }
    : { permission };
}
