import { toInstant, type ScanTrace, type VisitTrace } from '@ronde/contract';
import { evidenceOf, inTimeOrder, MINUTE, type Visit } from '@ronde/rules';
import type { ShiftTimeline } from '../figures/service';

export function toScanTrace(scan: ShiftTimeline['scans'][number]): ScanTrace {
  return {
    id: scan.id,
    kind: scan.kind,
    scannedAt: toInstant(scan.reportedAt),
    correctedAt: toInstant(scan.at),
    syncedAt: toInstant(scan.syncedAt),
    manual: scan.stickerId === null,
  };
}

export function toScanTraces({ scanIds }: Visit, { scans }: ShiftTimeline): ScanTrace[] {
  return inTimeOrder(scans.filter(({ id }) => scanIds.includes(id))).map(toScanTrace);
}

export function toVisitTrace(visit: Visit, shift: ShiftTimeline, showsTime: boolean): VisitTrace {
  const { startAt, durationMs, inService, flags } = visit;
  return {
    shiftId: shift.id,
    startAt: toInstant(startAt),
    minutes: showsTime && durationMs !== null ? durationMs / MINUTE : null,
    evidence: evidenceOf(visit),
    inService,
    flags,
    scans: toScanTraces(visit, shift),
  };
}
