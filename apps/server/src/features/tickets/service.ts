import type { TicketWithNotes } from '@ronde/contract';
import { DAY, hasRole } from '@ronde/rules';
import { uniqBy } from 'es-toolkit';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import { findOwnTickets, findTicketsMovedBy } from './queries';
import { withNotes } from './views';

/** What a phone holds for working offline. It shows the outcome of every move that the phone sent. */
export async function readOwnTickets(
  db: Db,
  caller: Caller,
  now: number,
): Promise<TicketWithNotes[]> {
  if (!caller.organisation.settings.enabledModules.includes('tickets')) return [];
  const since = now - DAY;
  const own = await findOwnTickets(db, caller, since);
  const moved = hasRole(caller.role, 'supervisor')
    ? await findTicketsMovedBy(db, caller, since)
    : [];
  const tickets = uniqBy([...own, ...moved], ({ id }) => id);
  return withNotes(db, caller.orgId, tickets);
}
