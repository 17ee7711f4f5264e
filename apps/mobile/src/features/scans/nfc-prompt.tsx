import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TagReader } from '../../runtime';
import { Banner } from '../../ui';

export function NfcPrompt({
  reader,
  compact,
}: {
  reader: TagReader;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { status, openSettings } = reader;
  const hint = status === 'off' ? 'scans.nfcOffHint' : 'scans.nfcMissingHint';
  return (
    <Banner
      compact={compact}
      tone="wait"
      icon="nfc"
      title={t(status === 'off' ? 'scans.nfcOff' : 'scans.nfcMissing')}
      message={t(compact && openSettings ? 'scans.openSettings' : hint)}
      action={openSettings && { label: t('scans.openSettings'), onPress: openSettings }}
    />
  );
}
