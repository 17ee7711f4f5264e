import { REVIEW_KINDS } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { date, done, id, instant } from '../core/fields';
import { listOf, MAX_PAGE_SIZE, pageQuery } from '../core/list';
import { defineProblems } from '../core/problem';
import { roomLabel } from './places';

export const reviewProblems = defineProblems({
  needs_decision: {
    status: 409,
    message: 'This can’t be dismissed. It needs a correction, an approval or an answer.',
  },
});

const kind = z.enum(REVIEW_KINDS);

const detail = z
  .object({
    /** Of overlong breaks, swept stops, refused items, or shifts that picked a room by hand. */
    count: z.int(),
    /** The share of its expected time in which a route was swept. */
    percent: z.int(),
    /** What the employee says is wrong. */
    note: z.string(),
    /** The path of the refused call, and the problem's code. */
    call: z.string(),
    reason: z.string(),
  })
  .partial();
export type ReviewDetail = z.output<typeof detail>;

const reviewItem = z.object({
  id,
  kind,
  raisedAt: instant,
  userId: id.nullable(),
  name: z.string().nullable(),
  shiftId: id.nullable(),
  workDate: date.nullable(),
  room: roomLabel.nullable(),
  detail,
});
export type ReviewItem = z.output<typeof reviewItem>;

const reviewCounts = z.object({ total: z.int(), byKind: z.partialRecord(kind, z.int()) });
export type ReviewCounts = z.output<typeof reviewCounts>;

export const reviewEndpoints = defineEndpoints({
  listReviewItems: {
    method: 'GET',
    path: '/review',
    summary: 'List what waits for a supervisor’s judgement, newest first',
    access: 'supervisor',
    query: pageQuery.extend({ kind: kind.optional() }),
    response: listOf(reviewItem),
  },
  countReviewItems: {
    method: 'GET',
    path: '/review/counts',
    summary: 'Count what waits for review',
    access: 'supervisor',
    response: reviewCounts,
  },
  dismissReviewItems: {
    method: 'POST',
    path: '/review/dismissals',
    summary: 'Mark flags as seen; no figure changes',
    access: 'supervisor',
    body: z.object({ ids: z.array(id).min(1).max(MAX_PAGE_SIZE) }),
    response: done,
  },
});
