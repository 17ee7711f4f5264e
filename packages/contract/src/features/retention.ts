import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { date } from '../core/fields';

/** Null keeps for ever. */
const months = z.int().min(1).max(120).nullable();

export const retention = z.object({
  work: months,
  alerts: months,
  tickets: months,
  messages: months,
  notifications: months,
  audit: months,
});
export type Retention = z.output<typeof retention>;
export type RetentionKind = keyof Retention;
export const RETENTION_KINDS = retention.keyof().options;

const retentionPreview = z.object({
  /** For each kind that has a period: how many records from before that date would go. */
  due: z.array(z.object({ kind: retention.keyof(), before: date, count: z.int() })),
  /** Old shifts that would stay, because something in their week is still open. */
  heldShifts: z.int(),
});
export type RetentionPreview = z.output<typeof retentionPreview>;

export const retentionEndpoints = defineEndpoints({
  previewRetention: {
    method: 'POST',
    path: '/admin/retention/preview',
    summary: 'Count what these periods would delete now, and change nothing',
    access: 'admin',
    body: retention,
    response: retentionPreview,
  },
  setRetention: {
    method: 'PUT',
    path: '/admin/retention',
    summary: 'Set how many months each kind of data is kept; deleting starts an hour later',
    access: 'admin',
    body: retention,
    response: retention,
  },
});
