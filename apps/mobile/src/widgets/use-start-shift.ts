import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../features/shifts/queries';
import { useAccount } from '../runtime';
import type { Action } from '../ui';

/** Start shift, wherever it is offered. */
export function useStartShift(): Action {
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
