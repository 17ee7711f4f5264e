import { BREAK_MINUTES, SHIFT_EVENT_KINDS, SHIFT_FLAGS, SHIFT_STATES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { date, dateRange, id, instant } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';
import { queuedCall, queuedItem } from './uploads';

export const shiftProblems = defineProblems({
  bad_break_length: { status: 400, message: 'A break lasts 15, 30 or 60 minutes.' },
  shift_not_found: { status: 404, message: 'This shift was never started, or is not yours.' },
  shift_already_started: { status: 409, message: 'This shift was already started.' },
  outside_shift: { status: 409, message: 'This is timed outside its shift.' },
});

const breakLength = z.literal(BREAK_MINUTES);

export const shiftEventItem = queuedItem
  .extend({
    shiftId: id,
    kind: z.enum(SHIFT_EVENT_KINDS),
    at: instant,
    minutes: breakLength.nullable().default(null),
  })
  .refine(({ kind, minutes }) => kind !== 'break_start' || minutes !== null, {
    ...failsAs(shiftProblems, 'bad_break_length'),
    path: ['minutes'],
  });
export type ShiftEventItem = z.input<typeof shiftEventItem>;

export const shift = z.object({
  id,
  userId: id,
  workDate: date,
  startAt: instant,
  endAt: instant.nullable(),
  state: z.enum(SHIFT_STATES),
  lastRoomId: id.nullable(),
  lastScanAt: instant.nullable(),
  flags: z.array(z.enum(SHIFT_FLAGS)),
});
export type Shift = z.output<typeof shift>;

/** An employee gets their own rows, whatever `userId` says. */
export const workQuery = dateRange.safeExtend({ userId: id.optional(), ...pageQuery.shape });
export type WorkQuery = z.output<typeof workQuery>;

export const shiftEndpoints = defineEndpoints({
  uploadShiftEvents: {
    ...queuedCall,
    path: '/shift-events',
    summary: 'Store the starts and ends of shifts and breaks',
    item: shiftEventItem,
  },
  listShifts: {
    method: 'GET',
    path: '/shifts',
    summary: 'List the shifts of a range of work dates, oldest first',
    access: 'employee',
    query: workQuery,
    response: listOf(shift),
  },
});
