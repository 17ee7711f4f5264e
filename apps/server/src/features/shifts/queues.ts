import { shiftEndpoints, type shiftEventItem } from '@ronde/contract';
import { idsOf } from '@ronde/rules';
import type { z } from 'zod';
import type { ShiftRow } from '../../db/tables/figures';
import { openShifts, refreshShifts } from '../figures/service';
import type { Queue } from '../uploads/service';
import { scheduleAutoClose } from './jobs';
import { findEventsById, findShiftsById, insertEvents } from './queries';

export const shiftEventQueue: Queue<z.output<typeof shiftEventItem>> = {
  endpoint: shiftEndpoints.uploadShiftEvents,

  async open(tx, { userId, organisation }, items) {
    const existing = await findShiftsById(
      tx.db,
      items.map(({ shiftId }) => shiftId),
    );
    const started = new Map<string, Pick<ShiftRow, 'userId' | 'startAt'>>(
      existing.map((shift) => [shift.id, shift]),
    );

    return {
      known: await findEventsById(tx.db, idsOf(items)),

      // Whatever follows the start is kept, even past the end: the rules decide what counts.
      judge({ shiftId, kind, at }) {
        const shift = started.get(shiftId);
        if (kind === 'start' && !shift) {
          started.set(shiftId, { userId, startAt: at });
          return 'stored';
        }
        if (shift?.userId !== userId) return 'shift_not_found';
        if (kind === 'start') return 'shift_already_started';
        return at < shift.startAt ? 'outside_shift' : 'stored';
      },

      async save(events) {
        const starts = events
          .filter(({ kind }) => kind === 'start')
          .map(({ shiftId, at }) => ({ id: shiftId, userId, startAt: at }));
        const opened = await openShifts(tx, organisation, starts);
        await insertEvents(tx.db, events);
        const dates = [...existing.filter((shift) => shift.userId === userId), ...opened].map(
          ({ workDate }) => workDate,
        );
        await refreshShifts(tx, organisation, { userIds: [userId], dates });
        for (const shift of opened) await scheduleAutoClose(tx, shift);
      },
    };
  },
};
