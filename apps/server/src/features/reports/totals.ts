import type { Report, ReportTime, Scores, Standing } from '@ronde/contract';
import {
  addTotals,
  groupBy,
  judgeTotals,
  MINUTE,
  sumBy,
  type StopTotals,
  type Targets,
} from '@ronde/rules';
import { mapValues } from 'es-toolkit';
import type { Db } from '../../db/database';
import {
  ACTIVITY_COLUMNS,
  findPeople,
  findRoutes,
  findStopsLeft,
  sumStopsByNight,
  sumStopsByRouteAndPerson,
  sumTimeByFloor,
  sumTimeByNight,
  type Named,
  type ReportScope,
  type StopsLeft,
} from './queries';

export interface ReportRequest extends ReportScope {
  targets: Targets;
  showsTime: boolean;
}

type TimeHalf = Pick<Report, 'time' | 'workedDates'>;

export async function readTime(db: Db, request: ReportRequest): Promise<TimeHalf> {
  const [nights, floors] = await Promise.all([
    sumTimeByNight(db, request),
    request.showsTime ? sumTimeByFloor(db, request) : null,
  ]);
  const time: ReportTime | null = floors && {
    byActivity: mapValues(
      ACTIVITY_COLUMNS,
      (column) => sumBy(nights, (night) => night[column] ?? 0) / MINUTE,
    ),
    byBuilding: [...groupBy(floors, ({ buildingId }) => buildingId)]
      .map(([buildingId, own]) => ({
        buildingId,
        buildingName: own[0].buildingName,
        minutes: sumBy(own, ({ inRoomMs }) => inRoomMs) / MINUTE,
      }))
      .sort((a, b) => b.minutes - a.minutes),
    byFloor: floors.map(({ inRoomMs, ...floor }) => ({ ...floor, minutes: inRoomMs / MINUTE })),
  };
  return { time, workedDates: nights.map(({ workDate }) => workDate).sort() };
}

export async function readScores(
  db: Db,
  request: ReportRequest,
): Promise<Omit<Report, keyof TimeHalf>> {
  const { targets, showsTime } = request;
  const [nights, left, shares] = await Promise.all([
    sumStopsByNight(db, request),
    findStopsLeft(db, request),
    sumStopsByRouteAndPerson(db, request),
  ]);

  function scoresOf(totals: StopTotals, ahead: StopsLeft[] = []): Scores {
    const remaining = sumBy(ahead, (stops) => stops.remaining);
    const scores = judgeTotals(totals, targets, remaining);
    return showsTime ? scores : { ...scores, time: null };
  }

  async function standings(
    key: 'routeId' | 'userId',
    find: (db: Db, ids: string[]) => Promise<Named[]>,
  ): Promise<Standing[]> {
    const groups = groupBy(shares, (share) => share[key]);
    const ahead = groupBy(left, (stops) => stops[key]);
    const named = await find(db, [...groups.keys()]);
    return named.map((one) => ({
      ...one,
      scores: scoresOf(addTotals(groups.get(one.id) ?? []), ahead.get(one.id)),
    }));
  }

  const totals = addTotals(shares);
  const { planned, visited, verified, late } = totals;
  const scores = scoresOf(totals, left);
  const underWay = groupBy(left, ({ workDate }) => workDate);
  return {
    compliance: { planned, visited, verified, late, percent: scores.compliance.percent },
    targets,
    scores,
    byNight: nights.map((night) => ({
      date: night.workDate,
      underWay: underWay.has(night.workDate),
      scores: scoresOf(night, underWay.get(night.workDate)),
    })),
    byRoute: await standings('routeId', findRoutes),
    byPerson: await standings('userId', findPeople),
  };
}
