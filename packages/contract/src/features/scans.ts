import { SCAN_KINDS, SKIP_REASONS } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { date, id, instant, text } from '../core/fields';
import { listOf } from '../core/list';
import { defineProblems } from '../core/problem';
import { workQuery } from './shifts';
import { queuedCall, queuedItem } from './uploads';

export const scanProblems = defineProblems({
  sticker_not_found: { status: 404, message: 'Sticker not registered.' },
  already_followed_up: { status: 409, message: 'This choice was already saved for this read.' },
});

export const scanItem = queuedItem.extend({
  shiftId: id,
  /** Null for a manual scan. */
  stickerId: id.nullable(),
  roomId: id,
  kind: z.enum(SCAN_KINDS),
  scannedAt: instant,
  followUpOf: id.nullable().default(null),
});
export type ScanItem = z.input<typeof scanItem>;

/** "Can't clean". */
export const skipItem = queuedItem.extend({
  shiftId: id,
  roomId: id,
  reason: z.enum(SKIP_REASONS),
  note: text(0, 300).nullable().default(null),
  at: instant,
});
export type SkipItem = z.input<typeof skipItem>;

export const scan = z.object({
  id,
  shiftId: id,
  userId: id,
  employeeCode: z.string(),
  stickerId: id.nullable(),
  roomId: id,
  kind: z.enum(SCAN_KINDS),
  followUpOf: id.nullable(),
  /** By the phone's clock, never rewritten. */
  scannedAt: instant,
  /** The time that figures use. It differs when the scan is flagged `clock_skew`. */
  correctedAt: instant,
  syncedAt: instant,
  workDate: date,
  manual: z.boolean(),
  inService: z.boolean(),
  flags: z.array(z.literal('clock_skew')),
});
export type Scan = z.output<typeof scan>;

export const scanEndpoints = defineEndpoints({
  uploadScans: { ...queuedCall, path: '/scans', summary: 'Store scans', item: scanItem },
  uploadSkips: {
    ...queuedCall,
    path: '/skips',
    summary: 'Store why rooms could not be cleaned',
    item: skipItem,
  },
  listScans: {
    method: 'GET',
    path: '/scans',
    summary: 'List the scans of a range of work dates, oldest first',
    access: 'employee',
    query: workQuery,
    response: listOf(scan),
  },
});
