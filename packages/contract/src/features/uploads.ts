import { DAY } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems } from '../core/problem';

export const MAX_UPLOAD_ITEMS = 500;
const MAX_CLOCK_ERROR = 200 * 365 * DAY;

export const uploadProblems = defineProblems({
  id_reused: { status: 409, message: 'Something else was already saved under this id.' },
  in_future: { status: 400, message: 'This is dated in the future. Check the phone’s clock.' },
});

/** What every item of a queued call has. Extend it, and time the item with an `at`. */
export const queuedItem = z.object({
  id,
  /** Server time minus phone time when the item was made. */
  clockOffsetMs: z.number().min(-MAX_CLOCK_ERROR).max(MAX_CLOCK_ERROR).nullish(),
});

const upload = z.object({ sentAt: instant, items: z.array(z.unknown()).max(MAX_UPLOAD_ITEMS) });
export type Upload = z.output<typeof upload>;

const verdict = z.object({
  /** As it was sent. Null for an item that had none. */
  id: z.string().nullable(),
  outcome: z.enum(['stored', 'replayed', 'duplicate', 'refused']),
  /** For a refusal: a problem code, and the same in English. */
  reason: z.string().optional(),
  message: z.string().optional(),
});
export type Verdict = z.output<typeof verdict>;

/** Spread into an endpoint beside its `path`, `summary` and `item`. */
export const queuedCall = {
  method: 'POST',
  access: 'employee',
  body: upload,
  response: z.object({ results: z.array(verdict) }),
} as const;

const refusal = z.object({
  id,
  userId: id,
  /** The path of the queued call, such as `/scans`. */
  call: z.string(),
  itemId: z.string().nullable(),
  /** The item as JSON, cut short if it was very long. */
  item: z.string(),
  reason: z.string(),
  message: z.string(),
  refusedAt: instant,
});
export type Refusal = z.output<typeof refusal>;

const refusalQuery = pageQuery.extend({
  userId: id.optional(),
  call: text(1, 100).optional(),
  reason: text(1, 100).optional(),
});
export type RefusalQuery = z.output<typeof refusalQuery>;

export const uploadEndpoints = defineEndpoints({
  listRefusals: {
    method: 'GET',
    path: '/refusals',
    summary: 'List the queued items that were refused, newest first',
    access: 'supervisor',
    query: refusalQuery,
    response: listOf(refusal),
  },
});
