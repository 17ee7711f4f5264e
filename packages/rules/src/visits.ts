import { groupBy, sumBy } from './collections';
import type { ScanFact } from './facts';
import { TIME_FLAGS, type Segment, type TimeFlag } from './segments';
import { median } from './statistics';
import { MINUTE } from './units';

const VISITS_FOR_A_MEDIAN = 5;

export interface Visit {
  roomId: string;
  startAt: number;
  /** Time in the room, less breaks. Null when nothing tells how long it took. */
  durationMs: number | null;
  /** Its duration lies between two scans: it is not open, estimated or capped. */
  measured: boolean;
  /** At least one of its scans read a sticker. */
  verified: boolean;
  inService: boolean;
  flags: TimeFlag[];
  scanIds: string[];
}

function continuesVisit(previous: ScanFact, scan: ScanFact): boolean {
  if (previous.roomId !== scan.roomId) return false;
  return previous.kind === 'arrive' || (scan.kind === 'arrive' && scan.followUpOf != null);
}

/** `scans` are one shift's, oldest first, and `segments` were cut from them. */
export function visitsOf(scans: readonly ScanFact[], segments: readonly Segment[]): Visit[] {
  const runs: [ScanFact, ...ScanFact[]][] = [];
  scans.forEach((scan, index) => {
    const previous = scans[index - 1];
    if (previous && continuesVisit(previous, scan)) runs[runs.length - 1]?.push(scan);
    else runs.push([scan]);
  });

  const segmentsByScan = groupBy(segments, (segment) => segment.scanId);
  const lastScan = scans[scans.length - 1];

  return runs.map((run) => {
    const own = run.flatMap((scan) => segmentsByScan.get(scan.id) ?? []);
    const arrives = run.filter((scan) => scan.kind === 'arrive');
    const timed = own.length > 0 || arrives.some((scan) => scan !== lastScan);
    const flags = TIME_FLAGS.filter((flag) =>
      flag === 'clock_skew'
        ? run.some((scan) => scan.clockSkew)
        : own.some((segment) => segment.flags.includes(flag)),
    );
    return {
      roomId: run[0].roomId,
      startAt: run[0].at,
      durationMs: timed ? sumBy(own, ({ startAt, endAt }) => endAt - startAt) : null,
      measured: timed && arrives.every((scan) => scan !== lastScan) && !flags.includes('capped'),
      verified: run.some((scan) => scan.stickerId !== null),
      inService: run.some((scan) => scan.inService),
      flags,
      scanIds: run.map((scan) => scan.id),
    };
  });
}

/** The whole minutes to offer as a room's expected time, once it has enough measured visits. */
export function typicalMinutes(measuredMs: readonly number[]): number | null {
  const middle = measuredMs.length < VISITS_FOR_A_MEDIAN ? null : median(measuredMs);
  return middle === null ? null : Math.max(1, Math.round(middle / MINUTE));
}
