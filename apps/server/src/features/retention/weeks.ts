// Guarantee: what stays of the work adds up as it did before. Overtime ties a person's pay week
// together, and a replacement ties two people's nights, so a crew's week goes whole or stays whole.
import type { DateRange } from '@ronde/contract';
import {
  addDays,
  datesBetween,
  groupBy,
  payDependsFrom,
  reviewKindsShown,
  type PayRuleHistory,
} from '@ronde/rules';
import { hasModule } from '../../access';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import { findCrew, lockCrew, wholeCrew } from '../figures/service';
import { readPayRules } from '../timesheets/service';
import {
  countShifts,
  deleteWork,
  findNextDate,
  findOpenNights,
  findWork,
  type Night,
  type Work,
} from './week-queries';

interface CrewWeek extends DateRange {
  userIds: readonly string[];
  work: Work[];
  /** Something in it is still open. */
  held: boolean;
}

/** Seven days, or more where the first weekday was changed and two pay weeks overlap. */
function weekAround(rules: PayRuleHistory, date: string): DateRange {
  const from = payDependsFrom(rules, date);
  let to = date;
  while (payDependsFrom(rules, addDays(to, 1)) <= to) to = addDays(to, 1);
  return { from, to };
}

function findOpen(db: Db, organisation: OrganisationRow): Promise<Night[]> {
  const inInbox = reviewKindsShown(hasModule(organisation, 'time'));
  return findOpenNights(db, organisation.id, [...inInbox, 'dispute']);
}

/** The eve counts too: a shift that was never ended gets its end from the next one's start. */
function heldIn({ from, to }: DateRange, open: Night[]): Set<string> {
  const eve = addDays(from, -1);
  return new Set(open.filter(({ date }) => date >= eve && date <= to).map(({ userId }) => userId));
}

/** How many shifts would go, and how many would stay. Only a week with something open is read. */
export async function countShiftsBefore(
  db: Db,
  organisation: OrganisationRow,
  before: string,
): Promise<{ due: number; held: number }> {
  const { id: orgId } = organisation;
  const rules = await readPayRules(db, orgId);
  const all = { from: (await findNextDate(db, orgId, '')) ?? before, to: addDays(before, -1) };
  const open = await findOpen(db, organisation);
  let held = 0;
  for (let date = all.from; date < before;) {
    const week = weekAround(rules, date);
    date = addDays(week.to, 1);
    const userIds = [...heldIn(week, open)];
    if (userIds.length === 0) continue;
    const crew = await findCrew(db, orgId, { userIds, dates: datesBetween(week.from, week.to) });
    held += await countShifts(db, orgId, week, crew.userIds);
  }
  return { due: (await countShifts(db, orgId, all)) - held, held };
}

/** Oldest first. `before` must be the first date of a pay week. */
export async function* crewWeeksBefore(
  db: Db,
  organisation: OrganisationRow,
  before: string,
): AsyncGenerator<CrewWeek> {
  const { id: orgId } = organisation;
  const rules = await readPayRules(db, orgId);
  const open = await findOpen(db, organisation);
  let date = await findNextDate(db, orgId, '');
  while (date && date < before) {
    const week = weekAround(rules, date);
    const dates = datesBetween(week.from, week.to);
    const held = heldIn(week, open);
    const work = groupBy(await findWork(db, orgId, week), ({ userId }) => userId);
    const people = new Set(work.keys());
    const { replacements } = await findCrew(db, orgId, { userIds: [...people], dates });
    const tied = new Set(
      replacements.flatMap((link) => [link.absentUserId, link.substituteUserId]),
    );
    for (const userId of people) {
      const userIds = wholeCrew([userId], tied.has(userId) ? replacements : []);
      userIds.forEach((id) => people.delete(id));
      yield {
        userIds,
        work: userIds.flatMap((id) => work.get(id) ?? []),
        held: userIds.some((id) => held.has(id)),
        ...week,
      };
    }
    date = await findNextDate(db, orgId, addDays(week.to, 1));
  }
}

/**
 * Deletes the last date that is left of a week, and says whether more is to go. Earlier dates
 * never depend on later ones, so the figures are right between any two transactions.
 */
export async function deleteLastDate(
  tx: Tx,
  organisation: OrganisationRow,
  week: CrewWeek,
): Promise<boolean> {
  const dates = datesBetween(week.from, week.to);
  const { userIds } = await lockCrew(tx, organisation.id, { userIds: [...week.userIds], dates });
  const held = heldIn(week, await findOpen(tx.db, organisation));
  if (userIds.some((id) => held.has(id))) return false;
  const work = await findWork(tx.db, organisation.id, week, userIds);
  const lastDate = work
    .map(({ date }) => date)
    .sort()
    .at(-1);
  await deleteWork(
    tx.db,
    work.filter(({ date }) => date === lastDate),
  );
  return work.some(({ date }) => date !== lastDate);
}
