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
import { deleteWork, findNextDate, findOpenNights, findWork, type Work } from './week-queries';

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

/** The eve counts too: a shift that was never ended gets its end from the next one's start. */
async function findHeld(
  db: Db,
  organisation: OrganisationRow,
  { from, to }: DateRange,
): Promise<Set<string>> {
  const inInbox = reviewKindsShown(hasModule(organisation, 'time'));
  const open = await findOpenNights(db, organisation.id, { from: addDays(from, -1), to }, [
    ...inInbox,
    'dispute',
  ]);
  return new Set(open.map(({ userId }) => userId));
}

/** Oldest first. `before` must be the first date of a pay week. */
export async function* crewWeeksBefore(
  db: Db,
  organisation: OrganisationRow,
  before: string,
): AsyncGenerator<CrewWeek> {
  const { id: orgId } = organisation;
  const rules = await readPayRules(db, orgId);
  let date = await findNextDate(db, orgId, '');
  while (date && date < before) {
    const week = weekAround(rules, date);
    const dates = datesBetween(week.from, week.to);
    const held = await findHeld(db, organisation, week);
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
  const held = await findHeld(tx.db, organisation, week);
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
