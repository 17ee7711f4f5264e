// A replacement ties two people's figures together for a date. People so tied are a crew, and a
// crew is always read, locked and recomputed as one.
import type { DateRange } from '@ronde/contract';
import { addDays, groupBy, unique, type Holders } from '@ronde/rules';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ReplacementRow } from '../../db/tables/planning';
import { findReplacements, type Scope } from './queries';

export interface Crew extends Scope {
  orgId: string;
  replacements: ReplacementRow[];
}

export function scopeOf(nights: readonly { userId: string; date: string }[]): Scope {
  return {
    userIds: unique(nights.map(({ userId }) => userId)),
    dates: unique(nights.map(({ date }) => date)),
  };
}

/** From the first to the last of at least one date, and `margin` days to either side. */
export function rangeAround(dates: readonly string[], margin = 0): DateRange {
  const first = dates.reduce((a, b) => (a < b ? a : b));
  const last = dates.reduce((a, b) => (a > b ? a : b));
  return { from: addDays(first, -margin), to: addDays(last, margin) };
}

/** These people, and all who have held an assignment that one of them has held. */
export function withPartners(userIds: readonly string[], replacements: ReplacementRow[]): string[] {
  const holders = [...groupBy(replacements, ({ assignmentId }) => assignmentId).values()]
    .map((chain) => chain.flatMap((link) => [link.absentUserId, link.substituteUserId]))
    .filter((ofOneNight) => ofOneNight.some((userId) => userIds.includes(userId)));
  return unique([...userIds, ...holders.flat()]);
}

export function wholeCrew(userIds: readonly string[], replacements: ReplacementRow[]): string[] {
  const grown = withPartners(userIds, replacements);
  return grown.length === userIds.length ? grown : wholeCrew(grown, replacements);
}

export async function findCrew(db: Db, orgId: string, scope: Scope): Promise<Crew> {
  const dates = unique(scope.dates);
  const nearby = dates.length > 0 ? await findReplacements(db, orgId, rangeAround(dates)) : [];
  const replacements = nearby.filter(({ date }) => dates.includes(date));
  return { orgId, dates, replacements, userIds: wholeCrew(unique(scope.userIds), replacements) };
}

/** Looks again after each wait for a lock, since a replacement may have been recorded meanwhile. */
export async function lockCrew(tx: Tx, orgId: string, scope: Scope): Promise<Crew> {
  await tx.lock('users', ...scope.userIds);
  const crew = await findCrew(tx.db, orgId, scope);
  return crew.userIds.length === unique(scope.userIds).length ? crew : lockCrew(tx, orgId, crew);
}

export function withHolders<A extends { id: string; userId: string }>(
  assignments: A[],
  replacements: ReplacementRow[],
): (A & { formerHolders: Holders['formerHolders'][number][] })[] {
  const chains = groupBy(replacements, ({ assignmentId }) => assignmentId);
  return assignments.map((assignment) => ({
    formerHolders: (chains.get(assignment.id) ?? []).map((link) =>
      link.undoneAt === null
        ? { userId: link.absentUserId, until: link.createdAt }
        : { userId: link.substituteUserId, since: link.createdAt, until: link.undoneAt },
    ),
    ...assignment,
  }));
}
