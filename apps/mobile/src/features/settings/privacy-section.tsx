import { useState, type ReactNode } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { ListRow, Section } from '../../ui';
import { useDownload } from '../../widgets/use-download';
import { useNoticeSeenAt } from '../privacy/queries';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const seenAt = useNoticeSeenAt();
  const download = useDownload();
  const [busy, setBusy] = useState(false);

  async function downloadOwnData(): Promise<void> {
    if (busy) return;
    setBusy(true);
    await download('exportOwnData', {});
    setBusy(false);
  }

  return (
    <Section title={t('navigation.privacy')}>
      <ListRow
        icon="shield"
        title={t('privacy.open')}
        subtitle={seenAt && t('privacy.seenOn', { date: format.date(seenAt) })}
        onPress={() => router.push('/privacy')}
      />
      <ListRow
        icon={busy ? 'hourglass' : 'download'}
        title={t('privacy.download')}
        subtitle={t(busy ? 'privacy.preparing' : 'privacy.downloadHint')}
        onPress={downloadOwnData}
      />
    </Section>
  );
}
