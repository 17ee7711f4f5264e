import {
  ApiError,
  heldTickets,
  latestCopies,
  withOwnMoves,
  type Entry,
  type OutboxState,
  type Shown,
} from '@ronde/client';
import type { Ticket, TicketChange, TicketQuery, TicketWithNotes } from '@ronde/contract';
import { LIVE_STATUSES, SECOND, ticketTitle, type RoomProblem } from '@ronde/rules';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  useAccount,
  useApi,
  useHasRole,
  useLanguage,
  useMe,
  useModule,
  usePages,
} from '../../runtime';
import type { QueryState } from '../../ui';
import { useAccountState, useOutbox, usePlaces } from '../shifts/queries';

/** Only an assignee on shift is told of a change, so others look again. */
const LOOK_AGAIN = 10 * SECOND;

export type TicketFilter = TicketQuery['status'];

/** A phone holds no history offline. */
export type ShownDetail = Shown<TicketWithNotes> & { history?: TicketChange[] };

function matches({ status }: Ticket, filter: TicketFilter = status): boolean {
  return filter === 'live' ? LIVE_STATUSES.includes(status) : status === filter;
}

function isAboutTickets({ call }: Entry): boolean {
  return call === 'uploadTicketMoves' || call === 'uploadTicketReports';
}

/** Their part of the outbox alone, so that a scan redraws no ticket. */
function useTicketEntries(): Pick<OutboxState, 'pending' | 'sent'> {
  const pending = useOutbox(useShallow((outbox) => outbox.pending.filter(isAboutTickets)));
  const sent = useOutbox(useShallow((outbox) => outbox.sent.filter(isAboutTickets)));
  return useMemo(() => ({ pending, sent }), [pending, sent]);
}

function useHeldTickets(): TicketWithNotes[] {
  const { user } = useMe();
  const places = usePlaces();
  const snapshot = useAccountState((account) => account.snapshot);
  const outbox = useTicketEntries();
  return useMemo(
    () => heldTickets({ user, places, snapshot }, outbox),
    [user, places, snapshot, outbox],
  );
}

function useShown<T extends Ticket>(copies: T[]): Shown<T>[] {
  const outbox = useTicketEntries();
  return withOwnMoves(latestCopies(copies), useMe().user, outbox);
}

/** The server's list, with what this phone holds and has done laid over it. */
export function useTickets(
  status: TicketFilter,
): QueryState<Shown<Ticket>[]> & { loadMore: () => void } {
  const api = useApi();
  const { query, loadMore } = usePages({
    queryKey: ['tickets', 'list', status],
    queryFn: ({ pageParam: cursor }) => api.listTickets({ query: { status, cursor, limit: 50 } }),
    refetchInterval: useIsFocused() && LOOK_AGAIN,
  });
  const listed = query.data;
  const shown = useShown([...(listed ?? []), ...useHeldTickets()]);
  const tickets = shown.filter((ticket) => matches(ticket, status));
  const holdsThemAll = useAccountState(
    ({ user, snapshot }) => snapshot !== null && user.role === 'employee' && status === 'live',
  );
  return {
    ...query,
    data: listed || holdsThemAll || (query.error && tickets.length > 0) ? tickets : undefined,
    loadMore,
  };
}

export function useTicket(id: string): QueryState<ShownDetail> {
  const api = useApi();
  const query = useQuery({
    queryKey: ['tickets', 'detail', id],
    queryFn: () => api.getTicket({ params: { id } }),
    enabled: useOutbox(({ pending }) => !pending.some(({ item }) => item.id === id)),
    refetchInterval: useIsFocused() && LOOK_AGAIN,
  });
  const held = useHeldTickets().filter((ticket) => ticket.id === id);
  const [ticket] = useShown(query.data ? [query.data, ...held] : held);
  const isGone = query.error instanceof ApiError && query.error.status === 404;
  const data = ticket && !isGone ? { ...ticket, history: query.data?.history } : undefined;
  return { ...query, data };
}

/** How many tickets wait for this person. What a cleaner has only reported waits for someone else. */
export function useOpenTicketCount(): number {
  const api = useApi();
  const { userId } = useAccount();
  const supervises = useHasRole('supervisor');
  const { data } = useQuery({
    queryKey: ['tickets', 'count'],
    queryFn: () => api.countTickets(),
    enabled: useModule('tickets') && supervises,
    refetchInterval: LOOK_AGAIN,
  });
  const held = useShown(useHeldTickets());
  const own = held.filter(({ assigneeId }) => supervises || assigneeId === userId);
  return data?.live ?? own.filter((ticket) => matches(ticket, 'live')).length;
}

export function useTicketTitle(ticket: Ticket): string {
  const [language] = useLanguage();
  return ticketTitle(ticket, language);
}

type Report = (roomId: string, problem: RoomProblem, description?: string) => void;

/** Queues a report, so it needs no network. Undefined while tickets are switched off. */
export function useReportProblem(): Report | undefined {
  const { outbox, stamp } = useAccount();
  if (!useModule('tickets')) return undefined;
  return (roomId, problem, description) =>
    outbox.add('uploadTicketReports', { ...stamp(), roomId, problem, description });
}
