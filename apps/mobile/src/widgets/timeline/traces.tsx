import type { ScanTrace, StopTrace, VisitTrace } from '@ronde/contract';
import type { MissReason } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Status, Text, type IconName } from '../../ui';
import { Flags } from './flags';

export const MISS_ICONS: Record<MissReason, IconName> = {
  locked: 'lock',
  occupied: 'users',
  other: 'ban',
  no_show: 'user-x',
  unexplained: 'circle-x',
  pending: 'circle-dashed',
};

/** Arrived 22:05 · Done 22:25 */
export function ScanLine({ scans }: { scans: readonly ScanTrace[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = scans.map(({ kind, correctedAt, scannedAt }) => {
    const scan = t(`reports.scan.${kind}`, { time: format.time(correctedAt) });
    return correctedAt === scannedAt
      ? scan
      : t('reports.scan.phoneSaid', { scan, time: format.time(scannedAt) });
  });
  return (
    <Text variant="caption" color="muted" tabular>
      {words.join(' · ')}
    </Text>
  );
}

/** A visit's scans, evidence and flags, after whatever `children` say. One line, where that fits. */
export function VisitLine({
  visit,
  children,
}: {
  visit: VisitTrace;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Flags flags={visit.flags}>
      {children}
      {visit.evidence === 'manual' ? (
        <Status tone="wait" icon="hand" label={t('reports.manual')} />
      ) : (
        <Status icon="nfc" label={t('reports.nfc')} />
      )}
      <ScanLine scans={visit.scans} />
      {!visit.inService && <Status icon="circle-pause" label={t('myRoute.state.not_in_service')} />}
    </Flags>
  );
}

/** What became of a stop: its verdict, its evidence and its scans, or why it was missed. */
export function StopOutcome({ stop }: { stop: StopTrace }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { visit, miss, late, deadline } = stop;
  if (visit) {
    return (
      <VisitLine visit={visit}>
        <Status tone="good" label={t('myRoute.state.visited')} />
        {late && (
          <Status
            tone="wait"
            icon="clock"
            label={t('reports.lateFor', { time: format.time(deadline) })}
          />
        )}
      </VisitLine>
    );
  }
  return (
    miss && (
      <>
        <Status
          tone={miss.reason === 'pending' ? 'neutral' : 'wait'}
          filled={miss.reason !== 'pending'}
          icon={MISS_ICONS[miss.reason]}
          label={t(`reports.miss.${miss.reason}`)}
        />
        {miss.scans.length > 0 && <ScanLine scans={miss.scans} />}
        {miss.at !== null && (
          <Text variant="caption" color="muted">
            {[t('reports.notedAt', { time: format.time(miss.at) }), miss.note]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        )}
      </>
    )
  );
}

export function shiftIdOf({ visit, miss }: StopTrace): string | null {
  return visit?.shiftId ?? miss?.shiftId ?? null;
}
