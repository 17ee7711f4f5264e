import {
  toInstant,
  type Assignment,
  type AssignmentStop,
  type AssignmentSummary,
  type RoomLabel,
} from '@ronde/contract';
import {
  groupBy,
  idsOf,
  MINUTE,
  nightState,
  progressOf,
  sumProgress,
  type StopOutcome,
} from '@ronde/rules';
import { hasModule, seesWorkOf } from '../../access';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import { found } from '../../problem';
import { readOutcomes } from '../figures/service';
import { findRoomLabels } from '../places/service';
import { findNightNames, findShares, type NightKey, type NightOutline } from './queries';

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

export async function viewSummaries(
  db: Db,
  nights: NightOutline[],
  now: number,
): Promise<AssignmentSummary[]> {
  const names = await findNightNames(db, idsOf(nights));
  const shares = groupBy(await findShares(db, idsOf(nights)), ({ assignmentId }) => assignmentId);
  return nights.map((night) => ({
    state: nightState(night, now),
    progress: sumProgress(shares.get(night.id) ?? []),
    ...found(names.get(night.id)),
    ...night,
    plannedStartAt: toInstant(night.plannedStartAt),
    plannedEndAt: toInstant(night.plannedEndAt),
  }));
}

export async function viewAssignment(
  db: Db,
  caller: Caller,
  night: NightKey,
  now: number,
): Promise<Assignment> {
  const { assignment, stops } = found((await readOutcomes(db, caller.orgId, [night], now))[0]);
  const [summary] = await viewSummaries(db, [assignment], now);
  const roomIds = stops.map(({ roomId }) => roomId);
  const rooms = await findRoomLabels(db, caller.orgId, roomIds);
  return {
    ...found(summary),
    // From these very stops, since a scan may have been stored after they were read.
    progress: progressOf(stops),
    stops: stops.map((stop) => toStop(stop, found(rooms.get(stop.roomId)), caller)),
  };
}
