// Items are written with the facts that cause them, so reading the inbox never walks shifts or scans.
import type { ReviewDetail } from '@ronde/contract';
import {
  DAY,
  DEAD_STICKER_SHIFTS,
  groupBy,
  idsOf,
  roomsPickedByHand,
  shiftsPickingByHand,
  sweepsOf,
  unique,
  type NightOutcome,
  type ReviewKind,
  type ScanFact,
  type Sweep,
} from '@ronde/rules';
import { isEqual } from 'es-toolkit';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import type { ReviewItemRow } from '../../db/tables/timesheets';
import {
  deleteItems,
  findItemsAbout,
  findRefusals,
  findRoomScans,
  openItems,
  type Finding,
} from './queries';

type ScannedShift = ShiftRow & { scans: readonly ScanFact[] };

const STICKER_MEMORY = 45 * DAY;

/** The kinds that follow from a shift's facts, and go when later facts say otherwise. */
const SHIFT_CHECKS = {
  auto_closed: ({ state }) => state === 'auto_closed' && {},
  clock_skew: ({ flags }) => flags.includes('clock_skew') && {},
  overlong_break({ breaks }) {
    const count = breaks.filter(({ overlong }) => overlong).length;
    return count > 0 && { count };
  },
  swept_route({ id }, sweeps) {
    const sweep = sweeps.find(({ shiftId }) => shiftId === id);
    return sweep !== undefined && { count: sweep.stops, percent: sweep.percent };
  },
} satisfies Partial<Record<ReviewKind, (shift: ShiftRow, sweeps: Sweep[]) => ReviewDetail | false>>;

export function aboutShift({
  id,
  orgId,
  userId,
}: Pick<ShiftRow, 'id' | 'orgId' | 'userId'>): Omit<Finding, 'kind' | 'detail' | 'raisedAt'> {
  return { orgId, userId, shiftId: id, subject: id };
}

function checkShift(shift: ShiftRow, sweeps: Sweep[]): Finding[] {
  const raisedAt = shift.endAt ?? shift.startAt;
  return Object.entries(SHIFT_CHECKS).flatMap(([kind, check]) => {
    const detail = check(shift, sweeps);
    return detail ? [{ ...aboutShift(shift), kind: kind as ReviewKind, detail, raisedAt }] : [];
  });
}

/** Makes the open items among `known` match `findings`. */
async function reconcile(db: Db, known: ReviewItemRow[], findings: Finding[]): Promise<void> {
  const open = known.filter(({ settledAt }) => settledAt === null);
  const gone = open.filter((item) => !findings.some((finding) => isSame(item, finding)));
  const news = findings.filter(
    (finding) =>
      !open.some((item) => isSame(item, finding) && isEqual(item.detail, finding.detail)),
  );
  await deleteItems(db, idsOf(gone));
  await openItems(db, news);
}

function isSame(a: Finding, b: Finding): boolean {
  return a.subject === b.subject && a.kind === b.kind;
}

async function checkStickers(
  { db, now }: Tx,
  orgId: string,
  shifts: ScannedShift[],
  known: ReviewItemRow[],
): Promise<void> {
  const roomIds = unique([
    ...shifts.flatMap(({ scans }) => roomsPickedByHand(scans)),
    ...known.filter(({ settledAt }) => settledAt === null).map(({ subject }) => subject),
  ]);
  if (roomIds.length === 0) return;
  const since = Math.min(...shifts.map(({ startAt }) => startAt)) - STICKER_MEMORY;
  const byRoom = groupBy(await findRoomScans(db, roomIds, since), ({ roomId }) => roomId);
  const about = {
    orgId,
    kind: 'dead_sticker',
    userId: null,
    shiftId: null,
    raisedAt: now,
  } as const;

  const findings = [...byRoom].flatMap(([subject, scans]) => {
    // The count starts again once someone has seen to the sticker.
    const settledAt = known.find((item) => item.subject === subject)?.settledAt;
    const count = shiftsPickingByHand(scans, settledAt ?? 0);
    return count >= DEAD_STICKER_SHIFTS ? [{ ...about, subject, detail: { count } }] : [];
  });
  await reconcile(db, known, findings);
}

/** Brings the inbox up to date with shifts that are over. A flag that was settled stays so. */
export async function flagShifts(
  tx: Tx,
  orgId: string,
  shifts: ScannedShift[],
  outcomes: NightOutcome[],
): Promise<void> {
  const subjects = shifts.flatMap(({ id, scans }) => [id, ...scans.map(({ roomId }) => roomId)]);
  const known = await findItemsAbout(tx.db, unique(subjects));
  const ofShifts = known.filter(({ kind }) => kind in SHIFT_CHECKS);
  const ofRooms = known.filter(({ kind }) => kind === 'dead_sticker');

  const sweeps = outcomes.flatMap(({ stops }) => sweepsOf(stops));
  const findings = shifts
    .flatMap((shift) => checkShift(shift, sweeps))
    .filter(
      (finding) => !ofShifts.some((item) => isSame(item, finding) && item.settledAt !== null),
    );
  await reconcile(tx.db, ofShifts, findings);
  await checkStickers(tx, orgId, shifts, ofRooms);
}

/** One item for each person, call and reason. A refusal that was not stored is a repeat, and adds nothing. */
export async function flagRefusals({ db, now }: Tx, refusals: { id: string }[]): Promise<void> {
  if (refusals.length === 0) return;
  const stored = await findRefusals(db, idsOf(refusals));
  const groups = groupBy(stored, ({ userId, call, reason }) => `${userId} ${call} ${reason}`);
  const known = await findItemsAbout(db, [...groups.keys()]);

  const findings = [...groups].map(([subject, group]): Finding => {
    const [{ orgId, userId, call, reason }] = group;
    const open = known.find((item) => item.subject === subject && item.settledAt === null);
    const detail = { call, reason, count: group.length + (open?.detail.count ?? 0) };
    return { orgId, userId, shiftId: null, kind: 'refused_upload', subject, detail, raisedAt: now };
  });
  await openItems(db, findings);
}
