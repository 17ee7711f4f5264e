import { hasRole, type Language, type Role } from './vocabulary';

export const TICKET_STATUSES = ['open', 'assigned', 'in_progress', 'done', 'cancelled'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** The statuses of a ticket that still needs work. */
export const LIVE_STATUSES: readonly TicketStatus[] = ['open', 'assigned', 'in_progress'];

const MOVES: Record<TicketStatus, readonly TicketStatus[]> = {
  open: ['cancelled'],
  assigned: ['in_progress', 'cancelled'],
  in_progress: ['done', 'cancelled'],
  done: ['in_progress'],
  cancelled: [],
};

interface TicketStanding {
  status: TicketStatus;
  assigneeId: string | null;
}

type MoveRefusal = 'ticket_cancelled' | 'ticket_done' | 'move_out_of_order' | 'ticket_not_held';

/**
 * For someone who can see the ticket. A move to the status that it has is allowed, and is no change.
 * `seenStatus` is what the mover's phone showed: a "start" that arrives late reopens nothing.
 */
export function whyNotMove(
  { status, assigneeId }: TicketStanding,
  to: TicketStatus,
  mover: { id: string; role: Role },
  seenStatus?: TicketStatus | null,
): MoveRefusal | null {
  if (to === status) return null;
  if (status === 'cancelled') return 'ticket_cancelled';
  const supervises = hasRole(mover.role, 'supervisor');
  const follows = MOVES[status].includes(to);
  if (status === 'done')
    return follows && supervises && (seenStatus ?? status) === 'done' ? null : 'ticket_done';
  if (!follows) return 'move_out_of_order';
  return to === 'cancelled' || supervises || assigneeId === mover.id ? null : 'ticket_not_held';
}

export function movesOpenTo(
  mover: { id: string; role: Role },
  ticket: TicketStanding,
): TicketStatus[] {
  return MOVES[ticket.status].filter((to) => whyNotMove(ticket, to, mover) === null);
}

/** `open` and `assigned` are never moved to: they follow from a change of assignee. */
export function statusOnAssigning(assigneeId: string | null): TicketStatus {
  return assigneeId ? 'assigned' : 'open';
}

export const ROOM_PROBLEMS = ['leak', 'damage', 'supplies', 'other', 'sticker_missing'] as const;
export type RoomProblem = (typeof ROOM_PROBLEMS)[number];

export const PROBLEM_TITLES: Record<RoomProblem, Record<Language, string>> = {
  leak: { en: 'Leak', fr: 'Fuite' },
  damage: { en: 'Damage', fr: 'Bris' },
  supplies: { en: 'Supplies needed', fr: 'Fournitures manquantes' },
  other: { en: 'Other problem', fr: 'Autre problème' },
  sticker_missing: { en: 'Sticker missing', fr: 'Autocollant absent' },
};

/** A reported problem reads in each person's language, until someone rewrites its title. */
export function ticketTitle(
  { title, problem }: { title: string; problem: RoomProblem | null },
  language: Language,
): string {
  const readyMade = problem && PROBLEM_TITLES[problem];
  return readyMade && Object.values(readyMade).includes(title) ? readyMade[language] : title;
}
