import { scanEndpoints, type scanItem, type skipItem } from '@ronde/contract';
import { DUPLICATE_WINDOW, isDuplicateRead, wasInService } from '@ronde/rules';
import type { z } from 'zod';
import type { ScanRow } from '../../db/tables/facts';
import { refreshSummaries } from '../figures/service';
import { archiveDeletedRooms } from '../places/service';
import { findOwnShifts, whyNotIn } from '../shifts/service';
import type { Queue } from '../uploads/service';
import {
  findNeighbours,
  findRooms,
  findScansById,
  findSkipsById,
  findStickerIds,
  insertScans,
  insertSkips,
} from './queries';

export const scanQueue: Queue<z.output<typeof scanItem>> = {
  endpoint: scanEndpoints.uploadScans,

  async open(tx, caller, items) {
    const {
      orgId,
      userId,
      user: { employeeCode },
    } = caller;
    const shifts = await findOwnShifts(tx.db, userId, items);
    const rooms = await findRooms(tx.db, orgId, items);
    const stickerIds = await findStickerIds(tx.db, orgId, items);
    const times = items.map(({ at }) => at);
    const neighbours = await findNeighbours(
      tx.db,
      caller,
      Math.min(...times) - DUPLICATE_WINDOW,
      Math.max(...times) + DUPLICATE_WINDOW,
    );
    const accepted: ScanRow[] = [];

    return {
      known: await findScansById(
        tx.db,
        items.map(({ id }) => id),
      ),

      judge(scan) {
        const misplaced = whyNotIn(shifts.get(scan.shiftId), scan.at);
        if (misplaced) return misplaced;
        const room = rooms.get(scan.roomId);
        if (!room) return 'room_not_found';
        if (scan.stickerId && !stickerIds.has(scan.stickerId)) return 'sticker_not_found';
        if (isDuplicateRead(scan, neighbours)) return 'duplicate';
        if (scan.followUpOf && neighbours.some((other) => other.followUpOf === scan.followUpOf)) {
          return 'already_followed_up';
        }
        const { buildingId, floor } = room;
        const inService = wasInService(room.statusHistory, scan.at);
        accepted.push({ ...scan, employeeCode, buildingId, floor, inService });
        neighbours.push(scan);
        return 'stored';
      },

      async save() {
        await insertScans(tx.db, accepted);
        const deleted = accepted
          .map(({ roomId }) => roomId)
          .filter((id) => rooms.get(id)?.deletedAt);
        if (deleted.length > 0) await archiveDeletedRooms(tx.db, orgId, deleted);
        const dates = [...shifts.values()].map(({ workDate }) => workDate);
        await refreshSummaries(tx, orgId, { userIds: [userId], dates });
      },
    };
  },
};

/** A reason changes no figure, so there is nothing to recompute. */
export const skipQueue: Queue<z.output<typeof skipItem>> = {
  endpoint: scanEndpoints.uploadSkips,

  async open({ db }, { orgId, userId }, items) {
    const shifts = await findOwnShifts(db, userId, items);
    const rooms = await findRooms(db, orgId, items);
    return {
      known: await findSkipsById(
        db,
        items.map(({ id }) => id),
      ),
      judge: ({ shiftId, roomId, at }) =>
        whyNotIn(shifts.get(shiftId), at) ?? (rooms.has(roomId) ? 'stored' : 'room_not_found'),
      save: (skips) => insertSkips(db, skips),
    };
  },
};
