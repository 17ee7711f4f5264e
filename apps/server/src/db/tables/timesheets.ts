import type { Organisation, ReviewDetail, ShiftHistoryEntry } from '@ronde/contract';
import type { ReviewKind, WorkedHours } from '@ronde/rules';

/** What people did to a shift's hours. These rows are only ever added. */
export interface ShiftHistoryRow {
  id: string;
  orgId: string;
  shiftId: string;
  kind: ShiftHistoryEntry['kind'];
  at: number;
  authorId: string | null;
  note: string | null;
  before: WorkedHours | null;
  after: WorkedHours | null;
}

/** One for each shift that was ever approved. */
export interface ApprovalRow {
  shiftId: string;
  orgId: string;
  workDate: string;
  /** Stands for the shift and its overtime as approved. Null once it has been sent back. */
  seal: string | null;
}

export interface PastPayRulesRow {
  orgId: string;
  /** The last work date that they cover. */
  until: string;
  rules: Organisation['payRules'];
}

export interface ReviewItemRow {
  id: string;
  orgId: string;
  kind: ReviewKind;
  /** What it is about: a shift's id, a room's id, or a person's refusals of one sort. */
  subject: string;
  userId: string | null;
  shiftId: string | null;
  detail: ReviewDetail;
  raisedAt: number;
  settledAt: number | null;
  settledBy: string | null;
}
