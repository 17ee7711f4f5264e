import type { TicketWithNotes } from '@ronde/contract';
import { DAY } from '@ronde/rules';
import { uniqBy } from 'es-toolkit';
import { hasModule, supervises } from '../../access';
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
  if (!hasModule(caller.organisation, 'tickets')) return [];
  const since = now - DAY;
  const own = await findOwnTickets(db, caller, since);
  const moved = supervises(caller) ? await findTicketsMovedBy(db, caller, since) : [];
  const tickets = uniqBy([...own, ...moved], ({ id }) => id);
  return withNotes(db, caller.orgId, tickets);
}
