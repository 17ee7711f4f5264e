import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arrive, at, done, event, plan, route, skip, TORONTO, worked } from '../test/builders';
import { sumBy } from './collections';
import { progressOf, sharesOf } from './compliance';
import type { ScanFact } from './facts';
import type { NightPlan, WorkedShift } from './filling';
import { countsFrom, nightState, nightWindow, takesEdits } from './night';
import { asItEnded, withCopy } from './night-copies';
import { judgeNights, nextStop, type NightOutcome } from './night-outcome';
import { reviseStops } from './night-stops';
import { ownNight } from './own-night';
import { percentOf } from './statistics';
import { MINUTE } from './units';
import { localTime } from './zone';

const judge = (night: NightPlan, shifts: WorkedShift[], now = '06:00'): NightOutcome =>
  judgeNights([night], shifts, at(now))[0]!;
const states = ({ stops }: NightOutcome) => stops.map(({ state }) => state);
const deadlines = ({ stops }: NightOutcome) =>
  stops.map(({ deadline }) => deadline && localTime(TORONTO, deadline));

/** One arrive a minute. */
function walk(rooms: string, from = '22:01'): ScanFact[] {
  return rooms.split(' ').map((room, index) => arrive(room, at(from) + index * MINUTE));
}

describe('compliance', () => {
  it.each([
    ['W A W B', 'W A B', 75],
    ['A B C D', 'C A D B', 100],
    ['A B c D e F', 'A B D', 75],
    ['A B', 'A X A', 50],
    ['W W', 'W W', 50],
    ['a', 'X', null],
  ])('of route %s with visits %s is %s', (stops, visits, percent) => {
    const outcome = judge(plan(stops), [worked({ scans: walk(visits) })]);
    expect(progressOf(outcome.stops).percent).toBe(percent);
  });

  it('counts a manual visit, unverified, and no visit out of service', () => {
    const scans = [
      ...walk('A B'),
      arrive('C', '22:10', { stickerId: null }),
      arrive('D', '22:11', { inService: false }),
    ];
    expect(progressOf(judge(plan('A B C D'), [worked({ scans })]).stops)).toMatchObject({
      planned: 4,
      visited: 3,
      verified: 2,
    });
  });

  it('rounds half up', () => {
    expect([percentOf(2 + 9, 2 + 20), percentOf(23, 40), percentOf(1, 3)]).toEqual([50, 58, 33]);
  });

  it('splits a replaced route into 4/4 and 5/6', () => {
    const formerHolders = [{ userId: 'ana', until: at('00:30') }];
    const outcome = judge(plan('A B C D E F G H I J', { userId: 'ben', formerHolders }), [
      worked({ end: '00:30', scans: walk('A B C D') }),
      worked({ userId: 'ben', start: '01:00', end: '03:00', scans: walk('E F G H I', '01:05') }),
    ]);
    expect(progressOf(outcome.stops)).toMatchObject({ percent: 90, late: 0 });
    expect(sharesOf(outcome)).toMatchObject([
      { userId: 'ana', visited: 4, planned: 4, actualMs: 3 * MINUTE, expectedMinutes: 30 },
      { userId: 'ben', visited: 5, planned: 6, measured: 4 },
    ]);
    expect(deadlines(outcome).slice(3, 6)).toEqual(['22:45', '01:15', '01:25']);
  });

  it("explains a missed stop with Can't clean, until it is visited after all", () => {
    const skips = [skip('A', '22:01', 'locked'), skip('B', '22:02', 'occupied')];
    const { stops } = judge(plan('A B C'), [worked({ skips, scans: [arrive('B', '22:20')] })]);
    expect(stops.map((stop) => stop.skip?.reason)).toEqual(['locked', undefined, undefined]);
    expect(progressOf(stops).percent).toBe(33);
    expect(nextStop(stops)?.roomId).toBe('C');
  });

  const [door, out] = [arrive('A', '22:05'), done('A', '22:08')];
  it.each([
    ['at its door', 'A B', [door], ['locked', 'pending']],
    ['and scanned out', 'A B', [door, done('A', '22:11')], ['locked', 'pending']],
    ['from the next room', 'A B', [door, out, arrive('B', '22:09')], ['locked', 'visited']],
    ['until it is visited again', 'A B', [door, ...walk('B A', '22:11')], ['visited', 'visited']],
    ['until Task done', 'A', [door, done('A', '22:20', { followUpOf: door.id })], ['visited']],
    [
      'until a sticker inside',
      'A',
      [door, arrive('A', '22:12', { stickerId: 'sink' })],
      ['visited'],
    ],
    ['on the first of two calls', 'A B A', [door], ['locked', 'pending', 'pending']],
    ['but not one that is over', 'A B A', [door, out], ['visited', 'pending', 'locked']],
  ])("takes back a scan with Can't clean %s", (_, stops, scans, expected) => {
    const outcome = judge(plan(stops), [worked({ scans, skips: [skip('A', '22:10', 'locked')] })]);
    expect(outcome.stops.map((stop) => stop.skip?.reason ?? stop.state)).toEqual(expected);
    expect(progressOf(outcome.stops).visited).toBe(expected.filter((s) => s === 'visited').length);
  });
});

describe('for any two routes and two people', () => {
  const rooms = fc
    .array(fc.constantFrom('A', 'B', 'C', 'd'), { minLength: 1, maxLength: 8 })
    .map((list) => list.join(' '));

  it('no visit fills two stops, shares add up, and the order of the input changes nothing', () => {
    const property = fc.property(rooms, rooms, rooms, rooms, (first, second, byAna, byBen) => {
      const formerHolders = [{ userId: 'ana', until: at('22:30') }];
      const plans = [
        plan(first, { id: '1', userId: 'ben', formerHolders }),
        plan(second, { id: '2', userId: 'ben' }),
      ];
      const shifts = [
        worked({ scans: walk(byAna, '22:28') }),
        worked({ userId: 'ben', start: '22:30', scans: walk(byBen, '22:31') }),
      ];
      const outcomes = judgeNights(plans, shifts, at('06:00'));
      expect(judgeNights(plans.toReversed(), shifts.toReversed(), at('06:00'))).toEqual(
        outcomes.toReversed(),
      );

      const stops = outcomes.flatMap((outcome) => outcome.stops);
      const { planned, visited } = progressOf(stops);
      expect(new Set(stops.flatMap(({ visit }) => visit?.scanIds[0] ?? [])).size).toBe(visited);
      expect(sumBy(outcomes.flatMap(sharesOf), (share) => share.planned)).toBe(planned);
      expect(sumBy(outcomes.flatMap(sharesOf), (share) => share.visited)).toBe(visited);
    });
    fc.assert(property, { seed: 20260112, numRuns: 300 });
  });
});

describe('lateness', () => {
  const night = plan('A:20 x:99 B:30 C:10 D:15');

  it('adds the earlier planned stops and the threshold to the start', () => {
    const outcome = judge(night, [worked({ now: '22:40' })], '22:40');
    expect(deadlines(outcome)).toEqual(['22:15', null, '22:35', '23:05', '23:15']);
    expect(outcome.stops.map(({ overdue }) => overdue)).toEqual([true, false, true, false, false]);
    expect(outcome.expectedEndAt).toBe(at('23:15'));
  });

  it.each([
    ['22:35:00', 'visited'],
    ['22:35:01', 'late'],
  ])('finds a visit at %s %s', (time, state) => {
    expect(states(judge(night, [worked({ scans: [arrive('B', time)] })]))[2]).toBe(state);
  });

  it('allows for the breaks taken before the visit', () => {
    const events = [event('break_start', '22:10', 15), event('break_start', '23:00', 60)];
    const outcome = judge(night, [worked({ events, scans: [arrive('B', '22:50')] })]);
    expect(outcome.stops[2]).toMatchObject({ state: 'visited', deadline: at('22:50') });
  });

  it('makes the route begun second follow on from the first, and uses each visit once', () => {
    const shift = worked({ scans: walk('C W A') });
    const outcomes = judgeNights([plan('A:20 W'), plan('C:30 W:30')], [shift], at('06:00'));
    expect(outcomes.flatMap(deadlines)).toEqual(['23:15', '23:35', '22:15', '22:45']);
    expect(outcomes.flatMap(states)).toEqual(['visited', 'pending', 'visited', 'visited']);
  });

  it("doesn't start the night's route with an afternoon shift on another", () => {
    const afternoon = plan('A B', nightWindow(TORONTO, night.date, '13:00', '15:00'));
    const shift = worked({ start: '13:00', end: '15:00', scans: walk('A', '13:05') });
    const outcomes = judgeNights([night, afternoon], [shift], at('16:00'));
    expect(outcomes.map(({ started }) => started)).toEqual([false, true]);
  });
});

describe("a night's copy", () => {
  const night = plan('A B C D');

  it.each([
    ['21:00', false, false, 'upcoming', true],
    ['23:00', false, false, 'awaited', true],
    ['07:00', true, true, 'in_progress', true],
    ['03:00', true, false, 'left', false],
    ['06:00', false, false, 'over', false],
  ])('at %s (started %s, on shift %s) is %s', (time, started, onShift, state, open) => {
    const attended = { ...night, started, onShift };
    expect(nightState(attended, at(time))).toBe(state);
    expect(takesEdits(attended, at(time))).toBe(open);
    expect(countsFrom(attended) <= at(time)).toBe(started || state === 'over');
  });

  const struckOut = { startAt: at('22:00'), endAt: at('22:00'), breaks: [] };
  it.each([
    ['still ran', [worked({ end: '03:00' })], 5],
    ['had ended', [worked({ end: '01:00' })], 15],
    ['had ended, and another followed', [worked({ end: '01:00' }), worked({ start: '03:00' })], 15],
    ['was never worked', [{ ...worked({ end: '22:00' }), correction: struckOut }], 5],
  ])('judges an edit at 02:00 again, on learning that the shift %s', (_, shifts, threshold) => {
    const running = {
      ...night,
      started: true,
      onShift: true,
      earlierCopies: null,
      stops: [...night.stops],
    };
    const edited = withCopy(running, { stops: running.stops, lateAfterMinutes: 5 }, at('02:00'));
    expect(asItEnded(edited, shifts).lateAfterMinutes).toBe(threshold);
  });

  it('keeps the stops visited before an edit, however late the scans arrive', () => {
    const edited = reviseStops(night.stops, route('b d E'), at('23:30'));
    const stops = reviseStops(edited, route('b d E F'), at('23:45'));
    const scans = [...walk('A B'), arrive('C', '23:31')];
    const outcome = judge({ ...night, stops }, [worked({ scans })]);
    expect(outcome.stops.map(({ roomId, state }) => `${roomId} ${state}`)).toEqual([
      'A visited',
      'B visited',
      'D not_in_service',
      'E pending',
      'F pending',
    ]);
  });
});

describe("a person's own night", () => {
  const date = '2026-01-31';
  const scans = [
    arrive('A', at('22:30', date)),
    arrive('B', at('23:40', date)),
    done('C', at('00:20', date)),
  ];
  const work = {
    events: [event('start', at('22:00', date))],
    scans: [...scans, ...scans],
    skips: [],
    corrections: [],
    assignments: [plan('A B C C', { date }), plan('E', { date: '2026-02-01' })],
    colleagueShifts: [],
  };
  const seenAt = (time: string) => ({ userId: 'ana', zone: TORONTO, now: at(time, date) });

  it('stays on 31 January after midnight, and counts a fact listed twice once', () => {
    expect(ownNight(work, seenAt('00:30'))).toMatchObject({
      today: date,
      progress: { visited: 3, planned: 4, percent: 75 },
      nextStop: { order: 4 },
    });
  });

  it('moves on to the next night two hours after the end', () => {
    const ended = { ...work, events: [...work.events, event('end', at('06:00', date))] };
    expect(ownNight(ended, seenAt('07:59'))).toMatchObject({ today: date, activeShift: null });
    expect(ownNight(ended, seenAt('08:00'))).toMatchObject({ nextStop: { roomId: 'E' } });
  });
});
