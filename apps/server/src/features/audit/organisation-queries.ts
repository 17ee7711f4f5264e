import type { UserRow } from '../../db/tables/accounts';
import { getOrganisation, retentionOf } from '../organisations/service';
import { findNames, findUser } from '../users/service';
import { findBuilding } from './place-queries';
import { nameFrom, type ReadState, type State } from './state';

export function accountState(user: UserRow): State {
  const { id, displayName: name, role, active, employeeCode, email, phone, language } = user;
  return {
    name,
    userIds: [id],
    fields: { role, name, employeeCode, email, phone, language, active },
  };
}

export const organisationStates = {
  async user(db, { orgId, id = '' }) {
    const user = await findUser(db, { orgId, id });
    return user && accountState(user);
  },

  async users(db, { orgId, userIds = [] }) {
    const names = await findNames(db, orgId, userIds);
    return { name: nameFrom(...names.values()), userIds };
  },

  async allPeople(db, { orgId }) {
    const fields = await db
      .selectFrom('users')
      .select((eb) => eb.fn.countAll<number>().as('people'))
      .where('orgId', '=', orgId)
      .executeTakeFirst();
    return { name: null, fields };
  },

  async channel(db, { orgId, id = '' }) {
    const members = await db
      .selectFrom('channels')
      .innerJoin('channelMembers', 'channelMembers.channelId', 'channels.id')
      .innerJoin('users', 'users.id', 'channelMembers.userId')
      .select(['title', 'userId', 'displayName'])
      .where('channels.orgId', '=', orgId)
      .where('channels.id', '=', id)
      .orderBy('sortKey')
      .execute();
    const name = members[0]?.title ?? null;
    return {
      name,
      userIds: members.map(({ userId }) => userId),
      fields: { name, members: members.map(({ displayName }) => displayName) },
    };
  },

  async organisation(db, { orgId }) {
    const organisation = await getOrganisation(db, orgId);
    const { name, timezone, settings } = organisation;
    const { enabledModules, emergencyNumber, targets, payRules, alertRules } = settings;
    const inactivityMinutes = alertRules.inactivity.threshold;
    const basics = { name, timezone, enabledModules, emergencyNumber, inactivityMinutes };
    return {
      name: null,
      fields: { ...basics, ...targets, ...payRules, ...retentionOf(organisation) },
    };
  },

  async alertRule(db, { orgId, type }) {
    if (!type) return undefined;
    const { settings } = await getOrganisation(db, orgId);
    const { threshold, notifyRoles, enabled } = settings.alertRules[type];
    return { name: null, facts: { rule: type }, fields: { enabled, threshold, notifyRoles } };
  },

  async file(db, { orgId, userId, buildingId, kind, from, to, format }) {
    const people = await findNames(db, orgId, userId ? [userId] : []);
    const building = await findBuilding(db, orgId, buildingId);
    return {
      name: nameFrom(building?.name, ...people.values()),
      userIds: [...people.keys()],
      facts: { table: kind, from, to, format },
    };
  },
} satisfies Record<string, ReadState>;
