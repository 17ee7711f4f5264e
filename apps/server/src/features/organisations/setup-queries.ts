import type { Setup } from '@ronde/contract';
import type { Db } from '../../db/database';

interface Query {
  limit(rows: number): { execute(): Promise<unknown[]> };
}

async function findsAny(query: Query): Promise<boolean> {
  return (await query.limit(1).execute()).length > 0;
}

export async function readSetup(db: Db, orgId: string): Promise<Setup> {
  const live = (table: 'buildings' | 'rooms' | 'stickers'): Query =>
    db.selectFrom(table).select('id').where('orgId', '=', orgId).where('deletedAt', 'is', null);
  const made = (table: 'routes' | 'assignments' | 'patterns'): Query =>
    db.selectFrom(table).select('id').where('orgId', '=', orgId);
  const cleaners = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'employee' }));
  const answeredDrills = db
    .selectFrom('alerts')
    .select('id')
    .where((eb) => eb.and({ orgId, drill: true }))
    .where('acknowledgedAt', 'is not', null);

  return {
    building: await findsAny(live('buildings')),
    rooms: await findsAny(live('rooms')),
    stickers: await findsAny(live('stickers')),
    employees: await findsAny(cleaners),
    route: await findsAny(made('routes')),
    night: (await findsAny(made('assignments'))) || (await findsAny(made('patterns'))),
    drill: await findsAny(answeredDrills),
  };
}
