import type { TypicalTime } from '@ronde/contract';
import { DAY, groupBy, typicalMinutes } from '@ronde/rules';
import type { Db } from '../../db/database';
import { readTimelines } from '../figures/service';
import { findShiftsById } from '../shifts/service';
import { findLiveRoomIds, findShiftIdsThrough } from './queries';

const SAMPLE_PERIOD = 60 * DAY;
const SAMPLE_SHIFTS = 100;

export async function findTypicalTimes(
  db: Db,
  orgId: string,
  asked: string[],
  now: number,
): Promise<TypicalTime[]> {
  const roomIds = await findLiveRoomIds(db, orgId, asked);
  const sample = { since: now - SAMPLE_PERIOD, limit: SAMPLE_SHIFTS };
  const shifts = await findShiftsById(db, await findShiftIdsThrough(db, roomIds, sample));
  const visits = (await readTimelines(db, shifts)).flatMap((shift) => shift.visits);
  const measured = groupBy(
    visits.filter((visit) => visit.measured),
    ({ roomId }) => roomId,
  );

  return roomIds.flatMap((roomId) => {
    const durations = measured.get(roomId)?.flatMap(({ durationMs }) => durationMs ?? []) ?? [];
    const minutes = typicalMinutes(durations);
    return minutes === null ? [] : { roomId, minutes, visits: durations.length };
  });
}
