import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arrive, at, done, event, worked } from '../test/builders';
import { sumBy } from './collections';
import { timelineOf, type Timeline } from './timeline';
import { MINUTE } from './units';
import { typicalMinutes } from './visits';

function minutes({ activityMs }: Timeline): Record<string, number> {
  return Object.fromEntries(Object.entries(activityMs).map(([name, ms]) => [name, ms / MINUTE]));
}

describe('time in a room', () => {
  it('estimates a last arrive up to the end of the shift', () => {
    expect(worked({ end: '06:00', scans: [arrive('A', '05:40')] }).visits).toMatchObject([
      { durationMs: 20 * MINUTE, flags: ['estimated'], measured: false },
    ]);
  });

  it('is cut past four hours, breaks included', () => {
    const scans = [arrive('A', '00:30')];
    const shift = worked({ end: '06:00', scans });
    expect(minutes(shift)).toMatchObject({ in_room: 240, unaccounted: 90 });
    expect(shift.flags).toEqual(['estimated', 'capped']);

    const rested = worked({ end: '06:00', scans, events: [event('break_start', '04:15', 30)] });
    expect(minutes(rested)).toMatchObject({ in_room: 225, break: 30, unaccounted: 75 });
    expect(worked({ end: '06:00', scans: [arrive('A', '02:00')] }).flags).toEqual(['estimated']);
  });

  it('ends at the next scan, whichever room that is in', () => {
    expect(worked({ scans: [arrive('A', '22:00'), done('B', '22:15')] }).visits).toMatchObject([
      { roomId: 'A', durationMs: 15 * MINUTE },
      { roomId: 'B', durationMs: null },
    ]);
  });

  it('is unknown for the last arrive of an active or auto-closed shift', () => {
    const scans = [arrive('A', '23:00')];
    const [active, closed] = [worked({ scans, now: '01:00' }), worked({ scans })];
    expect([...active.visits, ...closed.visits].map((v) => v.durationMs)).toEqual([null, null]);
    expect(minutes(active)).toEqual({ in_room: 0, between_rooms: 60, break: 0, unaccounted: 0 });
    expect(minutes(closed)).toEqual({ in_room: 0, between_rooms: 60, break: 0, unaccounted: 780 });
  });

  it('continues a visit with a follow-up Arrive, and starts another with a new read', () => {
    const closing = done('A', '22:10');
    const scans = [
      arrive('A', '22:00'),
      closing,
      arrive('A', '22:10', { followUpOf: closing.id }),
      done('A', '22:15'),
      arrive('A', '22:20'),
      done('A', '22:21'),
    ];
    expect(worked({ scans }).visits.map((v) => v.durationMs)).toEqual([15 * MINUTE, MINUTE]);
  });

  it('offers a median from five measured visits', () => {
    expect(typicalMinutes([5, 6, 7, 90].map((m) => m * MINUTE))).toBeNull();
    expect(typicalMinutes([90, 5, 6, 9, 10, 7].map((m) => m * MINUTE))).toBe(8);
  });
});

describe('a break', () => {
  const chosen = event('break_start', '04:30', 30);

  it.each([
    ['its chosen length', {}, 30],
    ['Back to work', { events: [chosen, event('break_end', '04:50')] }, 20],
    ['the next scan', { scans: [arrive('A', '04:40')] }, 10],
    ['the next break', { events: [chosen, event('break_start', '04:35', 15)] }, 20],
    ["the shift's end", { end: '04:45' }, 15],
  ])('ends at %s', (_, sketch, expected) => {
    expect(minutes(worked({ end: '06:00', events: [chosen], ...sketch })).break).toBe(expected);
  });

  it('is flagged when Back to work comes over five minutes late', () => {
    const backAt = (time: string) => worked({ events: [chosen, event('break_end', time)] });
    expect(backAt('05:05:00').flags).toEqual([]);
    expect(backAt('05:05:01').flags).toEqual(['overlong_break']);
    expect(minutes(backAt('05:20')).break).toBe(30);
  });
});

describe('activities', () => {
  it('split a shift', () => {
    const shift = worked({
      end: '23:30',
      events: [event('break_start', '22:40', 15)],
      scans: [
        arrive('A', '22:05'),
        done('A', '22:25'),
        arrive('B', '22:30'),
        arrive('C', '23:00'),
        done('C', '23:20'),
      ],
    });
    expect(minutes(shift)).toEqual({ in_room: 55, between_rooms: 20, break: 15, unaccounted: 0 });
  });

  it('add exact durations', () => {
    const scans = ['22:01', '22:02', '22:03'].flatMap((t) => [arrive(t, t), done(t, `${t}:40`)]);
    expect(minutes(worked({ scans })).in_room).toBe(2);
  });

  it.each([
    ['2026-10-31', 540],
    ['2026-03-07', 420],
  ])('count elapsed time over the clock change of %s', (date, expected) => {
    const shift = worked({ start: at('22:00', date), end: at('06:00', date) });
    expect(minutes(shift).between_rooms).toBe(expected);
  });
});

describe('for any facts', () => {
  // Five-minute steps make ties common. Some facts fall outside the shift.
  const instant = fc.integer({ min: -3, max: 180 }).map((step) => at('22:00') + step * 5 * MINUTE);
  const scan = fc
    .tuple(fc.constantFrom(arrive, done), fc.constantFrom('A', 'B', 'C'), instant)
    .map(([kind, room, time]) => kind(room, time));
  const rest = fc
    .tuple(fc.constantFrom('break_start', 'break_end'), instant, fc.constantFrom(15, 30, 60))
    .map(([kind, time, length]) => event(kind, time, length));
  const anyShift = fc
    .record({
      end: fc.option(instant, { nil: undefined, freq: 2 }),
      now: fc.constantFrom('11:00', undefined),
      scans: fc.array(scan, { maxLength: 12 }),
      events: fc.array(rest, { maxLength: 6 }),
    })
    .map(worked);
  const seeded = { seed: 20260112, numRuns: 500 };

  it('segments tile the shift, so activities add up to it and none is negative', () => {
    const property = fc.property(anyShift, (shift) => {
      let reached = shift.startAt;
      for (const { startAt, endAt } of shift.segments) {
        expect(startAt).toBe(reached);
        expect(endAt).toBeGreaterThan(startAt);
        reached = endAt;
      }
      expect(reached).toBe(shift.endAt ?? shift.lastFactAt);
      expect(sumBy(Object.values(shift.activityMs), Number)).toBe(reached - shift.startAt);
      expect(sumBy(shift.visits, (visit) => visit.durationMs ?? 0)).toBe(shift.activityMs.in_room);
    });
    fc.assert(property, seeded);
  });

  it('the order in which they are listed changes nothing', () => {
    const property = fc.property(anyShift, (shift) => {
      const reversed = { events: shift.events.toReversed(), scans: shift.scans.toReversed() };
      expect(timelineOf({ ...shift, ...reversed })).toEqual(timelineOf(shift));
    });
    fc.assert(property, seeded);
  });
});
