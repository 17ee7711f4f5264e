// The input of `ownNight` in the rules, ready to use: times here are epoch ms, already corrected.
import {
  BREAK_MINUTES,
  SCAN_KINDS,
  SHIFT_EVENT_KINDS,
  SHIFT_STATES,
  SKIP_REASONS,
  STOP_PLANS,
  TIME_FLAGS,
} from '@ronde/rules';
import { z } from 'zod';
import { date, id } from '../core/fields';

const ms = z.number();
/** `reportedAt` is by the phone's clock, so that the fact can be sent again just as it was. */
const fact = z.object({ id, shiftId: id, at: ms, reportedAt: ms, clockSkew: z.boolean() });

const skip = z.object({
  shiftId: id,
  at: ms,
  reason: z.enum(SKIP_REASONS),
  note: z.string().nullish(),
});

const visit = z.object({
  roomId: id,
  userId: id,
  shiftId: id,
  shiftStartAt: ms,
  startAt: ms,
  durationMs: ms.nullable(),
  measured: z.boolean(),
  verified: z.boolean(),
  inService: z.boolean(),
  flags: z.array(z.enum(TIME_FLAGS)),
  scanIds: z.array(id),
});

const stop = z.object({
  roomId: id,
  buildingId: id,
  expectedMinutes: z.int(),
  plan: z.enum(STOP_PLANS),
  droppedAt: ms.optional(),
  byColleague: z
    .object({ visit: visit.nullable(), deadline: ms.nullable(), skip: skip.nullable() })
    .optional(),
});

const heldAssignment = z.object({
  id,
  routeId: id,
  routeName: z.string(),
  date,
  userId: id,
  formerHolders: z.array(z.object({ userId: id, since: ms.optional(), until: ms })),
  /** The name of the person whom its holder replaces. */
  coveringFor: z.string().nullable(),
  plannedStartAt: ms.nullable(),
  plannedEndAt: ms.nullable(),
  closesAt: ms,
  lateAfterMinutes: z.int(),
  stops: z.array(stop),
});
export type HeldAssignment = z.output<typeof heldAssignment>;

export const snapshotWork = z.object({
  events: z.array(
    fact.extend({ kind: z.enum(SHIFT_EVENT_KINDS), minutes: z.literal(BREAK_MINUTES).nullable() }),
  ),
  scans: z.array(
    fact.extend({
      kind: z.enum(SCAN_KINDS),
      roomId: id,
      stickerId: id.nullable(),
      followUpOf: id.nullable(),
      inService: z.boolean(),
    }),
  ),
  skips: z.array(fact.extend({ ...skip.shape, roomId: id })),
  corrections: z.array(
    z.object({
      shiftId: id,
      startAt: ms,
      endAt: ms,
      breaks: z.array(z.object({ startAt: ms, endAt: ms, minutes: z.number() })),
    }),
  ),
  /** From yesterday to a week ahead, with those handed over to a substitute. */
  assignments: z.array(heldAssignment),
  colleagueShifts: z.array(
    z.object({
      userId: id,
      workDate: date,
      startAt: ms,
      endAt: ms.nullable(),
      state: z.enum(SHIFT_STATES),
    }),
  ),
});
export type SnapshotWork = z.output<typeof snapshotWork>;
