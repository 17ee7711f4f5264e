import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack } from '../../ui';
import type { Registration } from './use-registration';

/** Says whether a tag would be read now, and why the last one was not registered. */
export function ReaderState({
  reader,
  problem,
  secondary,
}: Registration & { secondary?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status, listening, listen, openSettings } = reader;
  return (
    <Stack>
      {problem && <Banner tone="danger" title={t('places.notRegistered')} message={problem} />}
      {status === 'ready' && listening && (
        <Banner
          tone="accent"
          icon="nfc"
          title={t('places.listening')}
          message={problem ? undefined : t('places.listeningHint')}
        />
      )}
      {status === 'ready' && !listening && (
        <Button
          large
          variant={secondary ? 'secondary' : 'primary'}
          icon="nfc"
          label={t('places.scanSticker')}
          onPress={listen}
        />
      )}
      {status === 'off' && (
        <Banner
          tone="wait"
          icon="nfc"
          title={t('places.nfcOff')}
          action={openSettings && { label: t('places.openSettings'), onPress: openSettings }}
        />
      )}
      {status === 'missing' && (
        <Banner
          icon="smartphone"
          title={t('places.nfcMissing')}
          message={t('places.nfcMissingHint')}
        />
      )}
    </Stack>
  );
}
