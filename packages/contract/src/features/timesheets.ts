import { BREAK_MINUTES, LONGEST_SHIFT_HOURS, REVIEW_KINDS, SHIFT_STATES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, date, dateRange, id, instant, text } from '../core/fields';
import { tableFormat } from '../core/files';
import { listOf } from '../core/list';
import { commonProblems, defineProblems, failsAs } from '../core/problem';
import { payRules } from './organisations';
import { workQuery } from './shifts';

export const timesheetProblems = defineProblems({
  ends_before_start: { status: 400, message: 'This shift ends before it starts.', field: 'endAt' },
  shift_too_long: {
    status: 400,
    message: `A shift lasts ${LONGEST_SHIFT_HOURS} hours at most.`,
    field: 'endAt',
  },
  ends_in_future: { status: 400, message: 'This shift ends in the future.', field: 'endAt' },
  break_outside_shift: {
    status: 400,
    message: 'Each break must end after it starts, and lie within the shift.',
  },
  breaks_overlap: { status: 400, message: 'Two of these breaks overlap.' },
  shifts_overlap: {
    status: 409,
    message: 'This overlaps their shift from {{start}} to {{end}}. Correct that one first.',
  },
  shift_changed: {
    status: 409,
    message: 'This shift has changed since you opened it. Check its hours, then try again.',
  },
  end_unknown: { status: 409, message: 'This shift has no known end. Correct it first.' },
  own_hours: { status: 409, message: 'Another supervisor or an admin must approve your hours.' },
  dispute_open: { status: 409, message: 'A dispute about this shift is waiting for its answer.' },
  no_dispute: { status: 409, message: 'No dispute about this shift is waiting for an answer.' },
});

export const MAX_BREAKS = 20;

/** Names hours as they were read, so that a change to them in the meantime is noticed. */
const version = z.string().max(100);

const hours = z.object({
  startAt: instant,
  endAt: instant.nullable(),
  state: z.enum(SHIFT_STATES),
  /** `minutes` is the length that was chosen, which decides `paid`. */
  breaks: z.array(
    z.object({ startAt: instant, endAt: instant, minutes: z.int(), paid: z.boolean() }),
  ),
  /** Null until the end is known: while the shift is active, or auto-closed and not corrected. */
  paidMinutes: z.number().nullable(),
});
export type Hours = z.output<typeof hours>;

const status = z.enum(['active', 'needs_review', 'ready', 'approved']);
export type TimesheetStatus = z.output<typeof status>;

const timesheetRow = hours.extend({
  shiftId: id,
  userId: id,
  workDate: date,
  weekStart: date,
  /** Paid breaks included. */
  breakMinutes: z.number(),
  overtimeMinutes: z.number().nullable(),
  /** To the hundredth, as the files have them. */
  regularHours: z.number().nullable(),
  overtimeHours: z.number().nullable(),
  paidHours: z.number().nullable(),
  needsReview: z.boolean(),
  /** Why it needs review, most pressing first. */
  doubts: z.array(z.enum(REVIEW_KINDS)),
  status,
  corrected: z.boolean(),
  version,
});
export type TimesheetRow = z.output<typeof timesheetRow>;

const totals = z.object({
  paidMinutes: z.number(),
  overtimeMinutes: z.number(),
  regularHours: z.number(),
  overtimeHours: z.number(),
  paidHours: z.number(),
  /** How many shifts have each status. */
  shifts: z.record(status, z.int()),
  /** How many of them are left out of the hours, because their end is unknown. */
  uncounted: z.int(),
});
export type HourTotals = z.output<typeof totals>;

const personTotals = totals.extend({
  userId: id,
  name: z.string(),
  employeeCode: z.string(),
  weeks: z.array(totals.extend({ weekStart: date })),
  /** Of all their shifts that are ready to approve. */
  version,
});
export type PersonTotals = z.output<typeof personTotals>;

const timesheetTotals = totals.extend({
  people: z.array(personTotals),
  /** Shifts of the weeks before the period that are still to approve, and the first of their dates. */
  leftBehind: z.object({ count: z.int(), from: date }).nullable(),
});
export type TimesheetTotals = z.output<typeof timesheetTotals>;

const historyEntry = z.object({
  id,
  kind: z.enum(['added', 'corrected', 'approved', 'sent_back', 'disputed', 'answered']),
  at: instant,
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  /** The reason, the complaint or the answer. */
  note: z.string().nullable(),
  before: hours.nullable(),
  after: hours.nullable(),
});
export type ShiftHistoryEntry = z.output<typeof historyEntry>;

const shiftHours = timesheetRow.extend({
  name: z.string(),
  lastScanAt: instant.nullable(),
  /** When End was pressed on the phone, also if that came too late to end the shift. */
  endPressedAt: instant.nullable(),
  /** By the rules of its work date. */
  paidBreakMinutes: z.array(z.int()),
  /** Oldest first. */
  history: z.array(historyEntry),
});
export type ShiftHours = z.output<typeof shiftHours>;

const pastInstant = instant.refine((at) => at >= '1970', failsAs(commonProblems, 'bad_year'));

export const hoursInput = z.object({
  startAt: pastInstant,
  /** The same as the start for a shift that was not worked. */
  endAt: pastInstant,
  breaks: z
    .array(z.object({ startAt: instant, endAt: instant, minutes: z.literal(BREAK_MINUTES) }))
    .max(MAX_BREAKS),
  reason: text(1, 500),
});
export type HoursInput = z.output<typeof hoursInput>;

export const disputeMessage = z.object({ note: text(1, 1000) });

const bulkApproval = dateRange.safeExtend({
  people: z.array(z.object({ userId: id, version })).max(5000),
});
export type BulkApproval = z.output<typeof bulkApproval>;

/** `changed` lists the people who were passed over, because their hours had changed. */
const bulkOutcome = z.object({ approved: z.int(), changed: z.array(id) });
export type BulkOutcome = z.output<typeof bulkOutcome>;

const payRuleDates = z.object({
  /** The first work date that a change made now would reach. Null: every date. */
  changesApplyFrom: date.nullable(),
  past: z.array(z.object({ until: date, rules: payRules })),
});
export type PayRuleDates = z.output<typeof payRuleDates>;

const onShift = { method: 'POST', module: 'time', params: byId, response: shiftHours } as const;

export const timesheetEndpoints = defineEndpoints({
  listTimesheets: {
    method: 'GET',
    path: '/timesheets',
    summary: 'List each shift’s paid time, oldest first; with `format`, the whole period as a file',
    access: 'employee',
    module: 'time',
    query: workQuery.safeExtend({ format: tableFormat.optional() }),
    response: listOf(timesheetRow),
  },
  getTimesheetTotals: {
    method: 'GET',
    path: '/timesheets/totals',
    summary: 'Regular and overtime hours of a period, by person and week',
    access: 'employee',
    module: 'time',
    query: dateRange.safeExtend({ userId: id.optional() }),
    response: timesheetTotals,
  },
  approveTimesheets: {
    method: 'POST',
    path: '/timesheets/approvals',
    summary:
      'Approve these people’s shifts of a period, except a supervisor’s own and those that need review',
    access: 'supervisor',
    module: 'time',
    body: bulkApproval,
    response: bulkOutcome,
  },
  addShift: {
    method: 'POST',
    path: '/shifts',
    summary: 'Add a shift that no phone recorded',
    access: 'supervisor',
    module: 'time',
    body: hoursInput.extend({ userId: id }),
    response: shiftHours,
  },
  getShiftHours: {
    ...onShift,
    method: 'GET',
    path: '/shifts/:id/hours',
    summary: 'A shift’s hours, with every correction, approval and dispute',
    access: 'employee',
  },
  correctShift: {
    ...onShift,
    path: '/shifts/:id/corrections',
    summary: 'Correct a shift’s hours; this also answers a dispute about it',
    access: 'supervisor',
    body: hoursInput.extend({ version }),
  },
  approveShift: {
    ...onShift,
    path: '/shifts/:id/approve',
    summary: 'Approve one shift, and settle the flags on its hours',
    access: 'supervisor',
    body: z.object({ version }),
  },
  disputeShift: {
    ...onShift,
    path: '/shifts/:id/dispute',
    summary: 'Say that the hours of one’s own shift are wrong',
    access: 'employee',
    body: disputeMessage,
  },
  answerDispute: {
    ...onShift,
    path: '/shifts/:id/answer',
    summary: 'Answer a dispute and leave the hours as they are',
    access: 'supervisor',
    body: disputeMessage,
  },
  getPayRuleDates: {
    method: 'GET',
    path: '/admin/pay-rules',
    summary: 'The earlier pay rules, and the date from which a change would apply',
    access: 'admin',
    module: 'time',
    response: payRuleDates,
  },
});
