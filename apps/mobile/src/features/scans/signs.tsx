import { ActionError } from '@ronde/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n';
import { Band, Icon, Stack, Text, tones, useIsShort, type IconName, type Tone } from '../../ui';
import { useAccountState } from '../shifts/queries';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

/** Stands where the room card would, and reads at arm's length. */
export function Sign({ tone, icon, title, message }: Props): ReactNode {
  const isShort = useIsShort();
  return (
    <Band
      tone={tone}
      gap="lg"
      align="center"
      justify="center"
      aria-live="polite"
      style={{ flexGrow: 1 }}
    >
      <Icon name={icon} size={isShort ? 56 : 80} color={tones[tone].strong} />
      <Stack gap="sm">
        <Text level={2} variant="title" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Stack>
    </Band>
  );
}

/** It replaces the last room's card, which could be taken for this one's. */
export function FailureSign({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const text = useErrorText()(error);
  const online = useAccountState((account) => account.online);
  const reason = error instanceof ActionError ? error.reason : null;
  if (reason === 'unknown_tag') {
    const message = t(online ? 'scans.unknownHint' : 'scans.unknownOfflineHint');
    return <Sign tone="wait" icon="circle-question-mark" title={text} message={message} />;
  }
  if (reason === 'unreadable')
    return <Sign tone="wait" icon="refresh-cw" title={text} message={t('scans.unreadableHint')} />;
  return <Sign tone="danger" icon="triangle-alert" title={t('scans.notSaved')} message={text} />;
}
