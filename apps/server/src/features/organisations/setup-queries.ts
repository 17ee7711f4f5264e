import type { Setup } from '@ronde/contract';
import type { Db } from '../../db/database';
import { findsAny } from '../../db/rows';

export async function readSetup(db: Db, orgId: string): Promise<Setup> {
  const hasLive = (table: 'buildings' | 'rooms' | 'stickers'): Promise<boolean> =>
    findsAny(
      db.selectFrom(table).select('id').where('orgId', '=', orgId).where('deletedAt', 'is', null),
    );
  const has = (table: 'routes' | 'assignments' | 'patterns'): Promise<boolean> =>
    findsAny(db.selectFrom(table).select('id').where('orgId', '=', orgId));
  const rolledOutRooms = db
    .selectFrom('rooms')
    .select('id')
    .where((eb) => eb.and({ orgId, deletedAt: null }))
    .where('rolloutStatus', '!=', 'planned');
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
    building: await hasLive('buildings'),
    rooms: await hasLive('rooms'),
    stickers: await hasLive('stickers'),
    rollout: await findsAny(rolledOutRooms),
    employees: await findsAny(cleaners),
    route: await has('routes'),
    night: (await has('assignments')) || (await has('patterns')),
    drill: await findsAny(answeredDrills),
  };
}
