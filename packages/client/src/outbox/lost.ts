// A server only ever adds facts. One that it had and no longer has was lost to a restored backup,
// and the phone holds the only copy.
import { toInstant, type SnapshotWork } from '@ronde/contract';
import { DAY } from '@ronde/rules';
import { phoneTimeOf, type Action, type Entry } from './entries';

/** A snapshot reaches back further, so a shift that is merely growing old is not taken for lost. */
const RECENT = DAY;

type Facts = Pick<SnapshotWork, 'events' | 'scans' | 'skips'>;

/** What the phone had from the server before its latest snapshot. */
interface Memory {
  work?: Facts;
  sent: readonly Entry[];
  refused: readonly Entry[];
}

/** As the phone first sent it: its own clock's time, with that clock's error. */
function asSent<Fact extends { at: number; reportedAt: number }>({
  at,
  reportedAt,
  ...rest
}: Fact): Omit<Fact, 'at' | 'reportedAt'> & { at: string; clockOffsetMs: number } {
  return { ...rest, at: toInstant(reportedAt), clockOffsetMs: at - reportedAt };
}

function actionsIn({ events, scans, skips }: Facts): Action[] {
  return [
    ...events.map(asSent).map((item): Action => ({ call: 'uploadShiftEvents', item })),
    ...scans.map(asSent).map(({ at, ...item }): Action => ({
      call: 'uploadScans',
      item: { ...item, scannedAt: at },
    })),
    ...skips.map(asSent).map((item): Action => ({ call: 'uploadSkips', item })),
  ];
}

function shiftIdOf({ item }: Action): string | null {
  return 'shiftId' in item ? item.shiftId : null;
}

/** What the server is missing of the last day's shifts, in an order in which it can take it. */
export function findLost({ work, sent, refused }: Memory, latest: Facts, now: number): Action[] {
  const acknowledged = [...(work ? actionsIn(work) : []), ...sent.filter(({ resent }) => !resent)];
  const byId = new Map(acknowledged.filter(shiftIdOf).map((action) => [action.item.id, action]));
  for (const { id } of [...latest.events, ...latest.scans, ...latest.skips]) byId.delete(id);
  const missing = [...byId.values()];
  const shiftIds = new Set(
    missing
      .filter((action) => phoneTimeOf(action) + (action.item.clockOffsetMs ?? 0) > now - RECENT)
      .map(shiftIdOf),
  );
  const orphans = refused.filter(({ reason }) => reason === 'shift_not_found');
  return [...missing, ...orphans].filter((action) => shiftIds.has(shiftIdOf(action)));
}
