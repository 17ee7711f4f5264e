import type { HeldAssignment, SnapshotWork } from '@ronde/contract';
import {
  addDays,
  compareIds,
  datesBetween,
  holdsAt,
  idsOf,
  inTimeOrder,
  localDate,
  WORK_DATE_REACH,
} from '@ronde/rules';
import { partition, pick, sortBy } from 'es-toolkit';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import { found } from '../../problem';
import { findNightNames } from '../assignments/service';
import { readCrewWork, type AssignmentOutcome } from '../figures/service';
import { zoneOf } from '../organisations/service';

const DAYS_AHEAD = 7;

/** How long a colleague took is their own figure. */
const UNTIMED = { durationMs: null, measured: false, flags: [], scanIds: [] };

/** The night's copy of the stops, each with what someone else did there. */
function withColleaguesWork(
  { assignment, stops }: AssignmentOutcome,
  ownShiftIds: string[],
): HeldAssignment['stops'] {
  const copy: HeldAssignment['stops'] = [...assignment.stops];
  for (const { index, visit, deadline, skip } of stops) {
    const shiftId = (visit ?? skip)?.shiftId;
    if (!shiftId || ownShiftIds.includes(shiftId)) continue;
    copy[index] = {
      ...found(copy[index]),
      byColleague: { visit: visit && { ...visit, ...UNTIMED }, skip, deadline: visit && deadline },
    };
  }
  return copy;
}

/**
 * What `ownNight` needs to give the figures that the server has. Every list is in a fixed order
 * and nothing moves with the time of day, so that an unchanged night keeps its ETag.
 */
export async function readOwnWork(
  db: Db,
  { orgId, userId, organisation }: Caller,
  now: number,
): Promise<SnapshotWork> {
  const today = localDate(zoneOf(organisation), now);
  const dates = datesBetween(addDays(today, -WORK_DATE_REACH), addDays(today, DAYS_AHEAD));
  const { shifts, outcomes } = await readCrewWork(db, orgId, { userIds: [userId], dates }, now);

  const [own, others] = partition(
    sortBy(shifts, ['startAt', 'id']),
    (shift) => shift.userId === userId,
  );
  const held = outcomes
    .filter(({ assignment }) =>
      [assignment, ...assignment.formerHolders].some((holder) => holder.userId === userId),
    )
    .sort(
      ({ assignment: a }, { assignment: b }) => a.closesAt - b.closesAt || compareIds(a.id, b.id),
    );
  const names = await findNightNames(
    db,
    held.map(({ assignment }) => assignment.id),
  );

  return {
    events: inTimeOrder(own.flatMap(({ events }) => events)),
    scans: inTimeOrder(own.flatMap(({ scans }) => scans)),
    skips: inTimeOrder(own.flatMap(({ skips }) => skips)),
    corrections: own.flatMap(({ id, correction }) =>
      correction ? { ...correction, shiftId: id } : [],
    ),
    assignments: held.map((outcome) => ({
      ...outcome.assignment,
      ...found(names.get(outcome.assignment.id)),
      formerHolders: sortBy(outcome.assignment.formerHolders, ['until', 'userId']),
      stops: withColleaguesWork(outcome, idsOf(own)),
    })),
    colleagueShifts: others
      .filter((shift) =>
        held.some(
          ({ assignment }) => assignment.date === shift.workDate && holdsAt(assignment, shift),
        ),
      )
      .map((shift) => pick(shift, ['userId', 'workDate', 'startAt', 'endAt', 'state'])),
  };
}
