import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoticeSeenAt } from '../features/privacy/queries';
import { useRecord } from '../features/shifts/queries';
import { useAccount } from '../runtime';
import type { Action } from '../ui';

/** For where the privacy notice is on the screen, or a shift has only just closed. */
export function useStartShiftAtOnce(): Action {
  const { t } = useTranslation();
  const { night } = useAccount();
  const record = useRecord();
  const [loading, setLoading] = useState(false);
  return {
    label: t('shifts.start'),
    icon: 'play',
    loading,
    async onPress() {
      setLoading(true);
      await record(night.startShift);
      setLoading(false);
    },
  };
}

/** Start shift, wherever it is offered. The first time, it leads through the privacy notice. */
export function useStartShift(): Action {
  const start = useStartShiftAtOnce();
  const seenAt = useNoticeSeenAt();
  return seenAt ? start : { ...start, onPress: () => router.push('/privacy?next=shift') };
}
