import type { Alert } from '@ronde/contract';
import { isSafetyKind } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Status } from '../../ui';

export function AlertStatus({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const label = t(`alerts.state.${alert.state}`, { name: alert.handledByName });
  if (alert.state === 'resolved') return <Status tone="good" label={label} />;
  if (alert.state === 'acknowledged')
    return <Status tone="accent" icon="user-check" label={label} />;
  return <Status filled tone={isSafetyKind(alert.kind) ? 'danger' : 'wait'} label={label} />;
}

/** What is known that makes an alert more or less worrying, if anything. */
export function AlertNews({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { time } = useFormat();
  const { okAt, contactRenewedAt, silentSince } = alert;
  if (alert.drill) return <Status label={t('alerts.news.drill')} />;
  if (okAt) {
    const label = t(silentSince ? 'alerts.news.active' : 'alerts.news.ok', { time: time(okAt) });
    return <Status tone="good" label={label} />;
  }
  if (contactRenewedAt) {
    const label = t('alerts.news.renewed', { time: time(contactRenewedAt) });
    return <Status tone="wait" icon="wifi" label={label} />;
  }
  if (silentSince) {
    const label = t('alerts.news.silent', { time: time(silentSince) });
    return <Status tone="wait" icon="wifi-off" label={label} />;
  }
  return (
    alert.sensorSilent && (
      <Status tone="wait" icon="shield-off" label={t('alerts.news.sensorSilent')} />
    )
  );
}
