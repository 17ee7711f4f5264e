import type { Alert } from '@ronde/contract';
import type { AlertKind } from '@ronde/rules';
import type { TFunction } from 'i18next';
import type { IconName } from '../../ui';

export const ALERT_ICONS: Record<AlertKind, IconName> = {
  sos: 'siren',
  inactivity: 'shield-alert',
  no_contact: 'wifi-off',
  late_start: 'clock',
  missed_stop: 'door-closed',
  route_overrun: 'hourglass',
};

/** "SOS" */
export function alertKind(t: TFunction, { kind, drill }: Alert): string {
  return t(`alerts.kind.${drill ? 'drill' : kind}`);
}

/** "SOS from Rosa" */
export function alertHeadline(t: TFunction, { kind, drill, userName }: Alert): string {
  return t(`alerts.headline.${drill ? 'drill' : kind}`, { name: userName });
}
