import { scanEndpoints, type ProblemCode, type scanItem, type skipItem } from '@ronde/contract';
import {
  asItStoodAt,
  groupBy,
  idsOf,
  isDuplicateRead,
  indexById,
  placeInShift,
  unique,
  wasInService,
} from '@ronde/rules';
import type { z } from 'zod';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ScanRow } from '../../db/tables/facts';
import type { ShiftRow } from '../../db/tables/figures';
import { together } from '../../db/together';
import { found } from '../../problem';
import { findRecordedSpans, refreshSummaries } from '../figures/service';
import { archiveDeletedRooms } from '../places/service';
import { findShiftsById } from '../shifts/service';
import type { Queue, Senders } from '../uploads/service';
import { employeeCodeAt } from '../users/service';
import {
  findNeighbours,
  findRooms,
  findScansById,
  findSkipsById,
  findStickerIds,
  insertScans,
  insertSkips,
  type Neighbour,
} from './queries';

type InShift = Pick<ScanRow, 'shiftId' | 'userId' | 'at' | 'clockSkew'>;
type Shifts = Map<string, ShiftRow>;

async function shiftsNamedBy(db: Db, items: InShift[]): Promise<Shifts> {
  const shifts = await findShiftsById(db, unique(items.map(({ shiftId }) => shiftId)));
  return indexById(shifts);
}

/**
 * Makes the test of why an item can't be part of the shift that it names. What the phone recorded
 * within its shift is kept whatever a supervisor has made of the hours: they may be corrected again.
 */
async function misplacementTest(
  { db, now }: Tx,
  orgId: string,
  items: InShift[],
  shifts: Shifts,
): Promise<(item: InShift) => ProblemCode | null> {
  const overrun = [...shifts.values()].filter((shift) =>
    items.some((item) => item.shiftId === shift.id && !placeInShift(shift, item)),
  );
  const recorded = await findRecordedSpans(db, orgId, overrun, now);
  return (item) => {
    const shift = shifts.get(item.shiftId);
    if (shift?.userId !== item.userId) return 'shift_not_found';
    const fits = placeInShift(shift, item) ?? placeInShift(recorded.get(shift.id) ?? shift, item);
    return fits ? null : 'outside_shift';
  };
}

/** People whose facts are for the same dates, as nearly all are, are recomputed in one go. */
async function refreshAfter(
  tx: Tx,
  orgId: string,
  facts: InShift[],
  shifts: Shifts,
): Promise<void> {
  const people = [...groupBy(facts, ({ userId }) => userId)].map(([userId, own]) => ({
    userId,
    dates: unique(own.map(({ shiftId }) => found(shifts.get(shiftId)).workDate)),
  }));
  for (const alike of groupBy(people, ({ dates }) => dates.join()).values()) {
    const userIds = alike.map(({ userId }) => userId);
    await refreshSummaries(tx, orgId, { userIds, dates: alike[0].dates });
  }
}

export const scanQueue: Queue<z.output<typeof scanItem>, Senders> = {
  endpoint: scanEndpoints.uploadScans,

  async open(tx, { organisation: { id: orgId }, users }, items) {
    const senders = indexById(users);
    const [known, shifts, rooms, stickerIds, nearby] = await together([
      findScansById(tx.db, idsOf(items)),
      shiftsNamedBy(tx.db, items),
      findRooms(tx.db, orgId, items),
      findStickerIds(tx.db, orgId, items),
      findNeighbours(tx.db, orgId, items),
    ]);
    const misplacement = await misplacementTest(tx, orgId, items, shifts);
    const neighbours: Map<string, Neighbour[]> = groupBy(nearby, ({ userId }) => userId);
    const accepted: ScanRow[] = [];

    return {
      known,

      judge(scan) {
        const misplaced = misplacement(scan);
        if (misplaced) return misplaced;
        const room = rooms.get(scan.roomId);
        if (!room) return 'room_not_found';
        if (scan.stickerId && !stickerIds.has(scan.stickerId)) return 'sticker_not_found';
        const earlier = neighbours.get(scan.userId) ?? [];
        if (isDuplicateRead(scan, earlier)) return 'duplicate';
        if (scan.followUpOf && earlier.some((other) => other.followUpOf === scan.followUpOf)) {
          return 'already_followed_up';
        }

        neighbours.set(scan.userId, [...earlier, scan]);
        const place = asItStoodAt(room.placeHistory, scan.at) ?? room;
        accepted.push({
          employeeCode: employeeCodeAt(found(senders.get(scan.userId)), scan.at),
          buildingId: place.buildingId,
          floor: place.floor,
          inService: wasInService(room.statusHistory, scan.at),
          ...scan,
        });
        return 'stored';
      },

      async save() {
        await insertScans(tx.db, accepted);
        const deleted = accepted
          .map(({ roomId }) => roomId)
          .filter((id) => rooms.get(id)?.deletedAt);
        if (deleted.length > 0) await archiveDeletedRooms(tx.db, orgId, deleted);
        await refreshAfter(tx, orgId, accepted, shifts);
      },
    };
  },
};

export const skipQueue: Queue<z.output<typeof skipItem>> = {
  endpoint: scanEndpoints.uploadSkips,

  async open(tx, { orgId }, items) {
    const { db } = tx;
    const shifts = await shiftsNamedBy(db, items);
    const misplacement = await misplacementTest(tx, orgId, items, shifts);
    const rooms = await findRooms(db, orgId, items);
    return {
      known: await findSkipsById(db, idsOf(items)),
      judge: (skip) => misplacement(skip) ?? (rooms.has(skip.roomId) ? 'stored' : 'room_not_found'),
      async save(skips) {
        await insertSkips(db, skips);
        await refreshAfter(tx, orgId, skips, shifts);
      },
    };
  },
};
