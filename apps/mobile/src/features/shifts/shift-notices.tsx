import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useAccount } from '../../runtime';
import { Banner } from '../../ui';
import { useAccountState, useNight, useRecord } from './queries';

/** What has stopped the person from scanning, and the way on. */
export function ShiftNotices(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { night } = useAccount();
  const record = useRecord();
  const expired = useAccountState((account) => account.expired);
  const autoClosed = useNight((state) => state.autoClosed);

  if (expired) {
    return (
      <Banner
        tone="wait"
        icon="key-round"
        title={t('errors.session_expired')}
        message={t('shifts.expiredHint')}
        action={{ label: t('shifts.signInAgain'), onPress: () => router.push('/sign-in') }}
      />
    );
  }
  return (
    autoClosed && (
      <Banner
        tone="wait"
        icon="hourglass"
        title={t('shifts.autoClosed')}
        message={t('shifts.autoClosedHint', { time: format.dateTime(autoClosed.endAt) })}
        action={{ label: t('shifts.finished'), onPress: () => record(night.endShift) }}
      />
    )
  );
}
