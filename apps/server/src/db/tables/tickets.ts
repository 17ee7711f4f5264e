import type { TicketChange } from '@ronde/contract';
import type { RoomProblem, TicketStatus } from '@ronde/rules';
import type { QueuedRow } from './facts';

export interface TicketRow {
  id: string;
  orgId: string;
  roomId: string;
  title: string;
  description: string;
  problem: RoomProblem | null;
  status: TicketStatus;
  assigneeId: string | null;
  createdBy: string;
  createdAt: number;
  updatedAt: number;
}

export interface TicketNoteRow {
  id: string;
  ticketId: string;
  authorId: string;
  body: string;
  internal: boolean;
  createdAt: number;
}

export interface TicketChangeRow extends Pick<TicketRow, 'status' | 'assigneeId'> {
  id: string;
  ticketId: string;
  actorId: string;
  kind: TicketChange['kind'];
  /** When the person acted, which for a queued move is before the server knew. */
  at: number;
  /** The `updatedAt` that it gave the ticket, which orders the history. */
  appliedAt: number;
}

// These two outlive their ticket, so that an item sent again can't bring a deleted one back.
export interface TicketMoveRow extends QueuedRow {
  ticketId: string;
  status: TicketStatus;
  seenStatus: TicketStatus | null;
}

export interface TicketReportRow extends QueuedRow {
  roomId: string;
  problem: RoomProblem;
  description: string;
}
