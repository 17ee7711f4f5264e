import type { Alert } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { ListRow, Section, Text, type IconName } from '../../ui';

interface Step {
  at: string | null;
  icon: IconName;
  title: string;
  note?: string;
}

export function AlertHistory({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cameLate = Date.parse(alert.receivedAt) - Date.parse(alert.raisedAt) >= MINUTE;
  const steps: Step[] = [
    { at: alert.silentSince, icon: 'wifi-off', title: t('alerts.history.lastContact') },
    { at: alert.raisedAt, icon: 'bell-ring', title: t('alerts.history.raised') },
    {
      at: cameLate ? alert.receivedAt : null,
      icon: 'cloud-upload',
      title: t('alerts.history.received'),
    },
    { at: alert.contactRenewedAt, icon: 'wifi', title: t('alerts.history.renewed') },
    {
      at: alert.okAt,
      icon: 'shield-check',
      title: t(alert.silentSince ? 'alerts.history.active' : 'alerts.history.ok', {
        name: alert.userName,
      }),
    },
    {
      at: alert.acknowledgedAt,
      icon: 'user-check',
      title: t('alerts.history.acknowledged', { name: alert.handledByName }),
    },
    {
      at: alert.resolvedAt,
      icon: 'circle-check',
      title: t('alerts.history.resolved', { name: alert.resolvedByName }),
      note: alert.note,
    },
  ];
  const taken = steps
    .flatMap(({ at, ...step }) => (at ? { at, ...step } : []))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return (
    <Section title={t('alerts.history.title')}>
      {taken.map(({ at, icon, title, note }) => (
        <ListRow key={icon} icon={icon} title={title} trailing={format.time(at)}>
          {note ? <Text>{note}</Text> : null}
        </ListRow>
      ))}
    </Section>
  );
}
