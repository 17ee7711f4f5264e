import { fillsAStop, SCAN_KINDS, skipAfter, type ScanFact, type SkipFact } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime';
import { Button, Segmented } from '../../ui';
import { useNight, useRecord } from '../shifts/queries';

export const KIND_ICONS = { arrive: 'door-open', done: 'circle-check' } as const;

/** A read's follow-up, or the read itself while it has none. */
export function useLatestChoice(read: ScanFact): ScanFact {
  return useNight(
    ({ activeShift }) =>
      activeShift?.scans.findLast(({ followUpOf }) => followUpOf === read.id) ?? read,
  );
}

/** The "Can't clean" that has taken this scan's visit back. */
export function useSkipOf(scan: ScanFact): SkipFact | null {
  return useNight(({ activeShift: shift, routes }) => {
    const visit = shift?.visits.findLast(({ scanIds }) => scanIds.includes(scan.id));
    if (!shift || !visit || routes.some(({ stops }) => fillsAStop(visit, stops))) return null;
    return skipAfter(visit, shift);
  });
}

/** Shows what a read was taken to mean, and lets that be changed once. */
export function Choices({ read }: { read: ScanFact }): ReactNode {
  const { t } = useTranslation();
  const { night } = useAccount();
  const record = useRecord();
  const chosen = useLatestChoice(read);
  const followUp = (): Promise<boolean> => record(() => night.followUp(read.id));
  if (useSkipOf(read)) {
    const label = t(`scans.afterAll.${read.kind}`);
    return chosen === read && <Button large icon="undo-2" label={label} onPress={followUp} />;
  }
  return (
    <Segmented
      large
      label={t('scans.choices')}
      value={chosen.kind}
      options={SCAN_KINDS.map((kind) => ({
        value: kind,
        label: t(`scans.kind.${kind}`),
        icon: KIND_ICONS[kind],
      }))}
      onChange={(kind) => {
        if (chosen === read && kind !== read.kind) void followUp();
      }}
    />
  );
}
