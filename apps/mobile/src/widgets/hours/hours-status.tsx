import type { HourTotals, TimesheetRow, TimesheetStatus } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Status, type IconName, type Tone } from '../../ui';

const LOOKS: Record<TimesheetStatus, { tone: Tone; icon: IconName }> = {
  needs_review: { tone: 'wait', icon: 'flag' },
  ready: { tone: 'neutral', icon: 'circle-dashed' },
  approved: { tone: 'good', icon: 'circle-check' },
  active: { tone: 'accent', icon: 'play' },
};

export function HoursStatus({
  shift,
}: {
  shift: Pick<TimesheetRow, 'status' | 'doubts'>;
}): ReactNode {
  const { t } = useTranslation();
  const [doubt] = shift.doubts;
  const label = doubt ? t(`review.kind.${doubt}`) : t(`hours.status.${shift.status}`);
  return <Status {...LOOKS[shift.status]} label={label} />;
}

/** What is most pressing among many shifts. */
export function TotalsStatus({ totals: { shifts } }: { totals: HourTotals }): ReactNode {
  const { t } = useTranslation();
  const waiting = (['needs_review', 'ready'] as const).find((status) => shifts[status] > 0);
  if (!waiting)
    return <HoursStatus shift={{ status: shifts.approved ? 'approved' : 'active', doubts: [] }} />;
  return (
    <Status
      {...LOOKS[waiting]}
      label={t(`hours.counted.${waiting}`, { number: shifts[waiting] })}
    />
  );
}
