import { toInstant, type Assignment, type AssignmentStop, type RoomLabel } from '@ronde/contract';
import { idsOf, MINUTE, nightState, progressOf, unique, type StopOutcome } from '@ronde/rules';
import { hasModule, seesWorkOf } from '../../access';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import { found } from '../../problem';
import { readOutcomes } from '../figures/service';
import { findRoomLabels } from '../places/service';
import { findNightNames, type NightKey } from './queries';

function toStop(stop: StopOutcome, room: RoomLabel, caller: Caller): AssignmentStop {
  const { visit, skip } = stop;
  const isTheirsToSee = visit !== null && seesWorkOf(caller, visit.userId);
  const showsTime = isTheirsToSee && hasModule(caller.organisation, 'time');
  return {
    room,
    ...stop,
    deadline: toInstant(stop.deadline),
    visit: visit && {
      minutes: showsTime && visit.durationMs !== null ? visit.durationMs / MINUTE : null,
      ...visit,
      startAt: toInstant(visit.startAt),
      flags: isTheirsToSee ? visit.flags : [],
    },
    skip: skip && { reason: skip.reason, note: skip.note ?? null, at: toInstant(skip.at) },
  };
}

export async function viewAssignments(
  db: Db,
  caller: Caller,
  nights: NightKey[],
  now: number,
): Promise<Assignment[]> {
  const outcomes = await readOutcomes(db, caller.orgId, nights, now);
  const names = await findNightNames(db, idsOf(nights));
  const roomIds = unique(outcomes.flatMap(({ stops }) => stops.map(({ roomId }) => roomId)));
  const rooms = await findRoomLabels(db, caller.orgId, roomIds);
  return outcomes.map(({ assignment, stops }) => ({
    ...assignment,
    ...found(names.get(assignment.id)),
    plannedStartAt: toInstant(assignment.plannedStartAt),
    plannedEndAt: toInstant(assignment.plannedEndAt),
    state: nightState(assignment, now),
    progress: progressOf(stops),
    stops: stops.map((stop) => toStop(stop, found(rooms.get(stop.roomId)), caller)),
  }));
}
