import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from './button';

const MORE_AT_A_TIME = 50;

/** Keeps a long section short, with the action that shows more of it while there is more. */
export function useFirstRows<Row>(
  rows: readonly Row[],
  first: number,
): [Row[], Action | undefined] {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  const more: Action = {
    label: t('ui.showMore'),
    icon: 'chevron-down',
    onPress: () => setCount(count + MORE_AT_A_TIME),
  };
  return [
    useMemo(() => rows.slice(0, count), [rows, count]),
    rows.length > count ? more : undefined,
  ];
}
