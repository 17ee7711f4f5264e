import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';
import { unfoldAlert, useOwnAlert } from './use-own-alert';

/** Keeps one's own alert in sight on every screen. */
export function OwnAlertBanner(): ReactNode {
  const { t } = useTranslation();
  const shown = useOwnAlert();
  if (!shown?.folded) return null;
  const { alert, stage, tone, icon } = shown;
  const isOver = stage === 'ok';
  return (
    <Banner
      flush
      compact
      tone={tone}
      icon={icon}
      title={t(`safety.alert.stage.${stage}`, { name: alert.handledBy })}
      message={t(isOver ? 'safety.alert.explanation.ok' : `safety.alert.type.${alert.body.type}`)}
      action={isOver ? undefined : { label: t('safety.alert.show'), onPress: unfoldAlert }}
    />
  );
}
