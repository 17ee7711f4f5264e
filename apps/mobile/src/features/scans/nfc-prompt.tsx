import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TagReader } from '../../runtime';
import { Banner } from '../../ui';

export function NfcPrompt({ reader }: { reader: TagReader }): ReactNode {
  const { t } = useTranslation();
  const { status, openSettings } = reader;
  return (
    <Banner
      tone="wait"
      icon="nfc"
      title={t(status === 'off' ? 'scans.nfcOff' : 'scans.nfcMissing')}
      message={t(status === 'off' ? 'scans.nfcOffHint' : 'scans.nfcMissingHint')}
      action={openSettings && { label: t('scans.openSettings'), onPress: openSettings }}
    />
  );
}
