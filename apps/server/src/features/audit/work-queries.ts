import { toInstant } from '@ronde/contract';
import { MINUTE, sumBy, unique } from '@ronde/rules';
import { nameFrom, type ReadState } from './state';

export const workStates = {
  async route(db, { orgId, id = '' }) {
    const route = await db
      .selectFrom('routes')
      .select(['name', 'weekdays', 'archived'])
      .where((eb) => eb.and({ orgId, id }))
      .executeTakeFirst();
    if (!route) return undefined;
    const stops = await db
      .selectFrom('routeStops')
      .select('expectedMinutes')
      .where('routeId', '=', id)
      .execute();
    const expectedMinutes = sumBy(stops, (stop) => stop.expectedMinutes);
    return { name: route.name, fields: { stops: stops.length, expectedMinutes, ...route } };
  },

  async allRoutes(db, { orgId }) {
    const fields = await db
      .selectFrom('routes')
      .leftJoin('routeStops', 'routeStops.routeId', 'routes.id')
      .select(({ fn }) => [
        fn.count<number>('id').distinct().as('routes'),
        fn.count<number>('roomId').as('stops'),
      ])
      .where('orgId', '=', orgId)
      .executeTakeFirst();
    return { name: null, fields };
  },

  async assignment(db, { orgId, id = '' }) {
    const night = await db
      .selectFrom('assignments')
      .innerJoin('routes', 'routes.id', 'assignments.routeId')
      .innerJoin('users', 'users.id', 'assignments.userId')
      .select(['name', 'date', 'userId', 'displayName as person', 'plannedStart', 'plannedEnd'])
      .where('assignments.orgId', '=', orgId)
      .where('assignments.id', '=', id)
      .executeTakeFirst();
    if (!night) return undefined;
    const { name, date, userId, ...fields } = night;
    return { name, userIds: [userId], facts: { date }, fields };
  },

  async pattern(db, { orgId, id = '' }) {
    const pattern = await db
      .selectFrom('patterns')
      .innerJoin('routes', 'routes.id', 'patterns.routeId')
      .innerJoin('users', 'users.id', 'patterns.userId')
      .select(['name', 'userId', 'displayName as person', 'patterns.weekdays'])
      .select(['plannedStart', 'plannedEnd', 'startsOn as from', 'endsOn as to'])
      .where('patterns.orgId', '=', orgId)
      .where('patterns.id', '=', id)
      .executeTakeFirst();
    if (!pattern) return undefined;
    const { name, userId, ...fields } = pattern;
    return { name, userIds: [userId], fields };
  },

  async replacement(db, { orgId, id = '' }) {
    const replacement = await db
      .selectFrom('replacements')
      .innerJoin('routes', 'routes.id', 'replacements.routeId')
      .innerJoin('users as absent', 'absent.id', 'replacements.absentUserId')
      .innerJoin('users as standIn', 'standIn.id', 'replacements.substituteUserId')
      .select(['name', 'absentUserId', 'substituteUserId', 'date'])
      .select(['absent.displayName as person', 'standIn.displayName as substitute'])
      .where('replacements.orgId', '=', orgId)
      .where('replacements.id', '=', id)
      .executeTakeFirst();
    if (!replacement) return undefined;
    const { name, absentUserId, substituteUserId, ...facts } = replacement;
    return { name, userIds: [absentUserId, substituteUserId], facts };
  },

  async shift(db, { orgId, id = '' }) {
    const shift = await db
      .selectFrom('shifts')
      .innerJoin('users', 'users.id', 'shifts.userId')
      .select(['displayName', 'userId', 'workDate', 'startAt', 'endAt', 'breakMs'])
      .where('shifts.orgId', '=', orgId)
      .where('shifts.id', '=', id)
      .executeTakeFirst();
    if (!shift) return undefined;
    return {
      name: shift.displayName,
      userIds: [shift.userId],
      facts: { date: shift.workDate },
      fields: {
        startAt: toInstant(shift.startAt),
        endAt: toInstant(shift.endAt),
        breakMinutes: shift.breakMs / MINUTE,
      },
    };
  },

  async approvals(db, { orgId, from = '', to = '' }) {
    const fields = await db
      .selectFrom('approvals')
      .select((eb) => eb.fn.count<number>('seal').as('approvedShifts'))
      .where('orgId', '=', orgId)
      .where((eb) => eb.between('workDate', from, to))
      .executeTakeFirst();
    return { name: null, facts: { from, to }, fields };
  },

  async reviewItems(db, { orgId, ids = [] }) {
    const items = await db
      .selectFrom('reviewItems')
      .leftJoin('users', 'users.id', 'reviewItems.userId')
      .leftJoin('rooms', 'rooms.id', 'reviewItems.subject')
      .select(['userId', 'displayName', 'roomNumber'])
      .where('reviewItems.orgId', '=', orgId)
      .where('reviewItems.id', 'in', ids)
      .execute();
    return {
      name: nameFrom(...unique(items.map((item) => item.displayName ?? item.roomNumber))),
      userIds: items.flatMap(({ userId }) => userId ?? []),
    };
  },
} satisfies Record<string, ReadState>;
