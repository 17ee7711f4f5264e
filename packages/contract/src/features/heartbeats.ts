import { PROTECTION_STATES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { droppedIfBad, id, instant } from '../core/fields';

const heartbeat = z.object({
  shiftId: id,
  motion: z.enum(PROTECTION_STATES),
  /** How many items wait in the outbox. */
  pending: z.int().min(0),
  /** Percent. */
  battery: droppedIfBad(z.number().min(0).max(100)),
});
export type Heartbeat = z.output<typeof heartbeat>;

const heartbeatAnswer = z.object({
  /** The server holds this shift as the caller's, and as active. */
  known: z.boolean(),
  /** It will also raise an alert if the phone falls silent. */
  watched: z.boolean(),
  /** When any of the person's devices last reported motion in this shift. */
  movedAt: instant.nullish(),
});
export type HeartbeatAnswer = z.output<typeof heartbeatAnswer>;

export const heartbeatEndpoints = defineEndpoints({
  sendHeartbeat: {
    method: 'POST',
    path: '/heartbeats',
    summary: 'Say that a phone on shift is alive, and what its sensor sees',
    access: 'employee',
    body: heartbeat,
    response: heartbeatAnswer,
  },
});
