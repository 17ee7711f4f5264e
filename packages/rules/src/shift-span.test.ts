import { describe, expect, it } from 'vitest';
import { at, event, MONDAY, plan, TORONTO, worked } from '../test/builders';
import type { NightPlan } from './filling';
import { nightWindow } from './night';
import { placeInShift, resolveShifts } from './shift-span';
import { HOUR } from './units';
import { workDateOf, type DatedShift } from './work-date';

const TUESDAY = '2026-01-13';
const noon = at('22:00') + 14 * HOUR;

describe('auto-close', () => {
  it('closes a shift after 14 hours', () => {
    expect(worked({ now: '11:59:59' })).toMatchObject({ state: 'active', endAt: null });
    expect(worked({})).toMatchObject({ state: 'auto_closed', endAt: noon });
  });

  it('gives way to a real end within the 14 hours, and not to one after them', () => {
    expect(worked({ end: '06:00' })).toMatchObject({ state: 'ended', endAt: at('06:00') });
    expect(worked({ end: noon + 1 })).toMatchObject({ state: 'auto_closed', endAt: noon });
  });

  it('closes a shift at the start of the next', () => {
    const shifts = [
      { id: 'second', events: [event('start', '01:00')] },
      { id: 'first', events: [event('start', '22:00'), event('end', '02:00')] },
    ];
    expect(resolveShifts(shifts, at('03:00'))).toMatchObject([
      { id: 'first', state: 'auto_closed', endAt: at('01:00') },
      { id: 'second', state: 'active' },
    ]);
  });

  it('gives way to a correction', () => {
    const correction = { startAt: at('21:30'), endAt: at('05:00'), breaks: [] };
    const shifts = [{ id: 'shift', events: [event('start', '22:00')], correction }];
    expect(resolveShifts(shifts, noon)).toMatchObject([
      { state: 'ended', startAt: at('21:30'), endAt: at('05:00') },
    ]);
  });
});

describe('a fact just outside its shift', () => {
  const shift = worked({ end: '06:00' });
  const timeOf = (time: string, clockSkew: boolean): number | undefined =>
    placeInShift(shift, { at: at(time), clockSkew })?.at;

  it('is left out when its clock was right', () => {
    expect([timeOf('21:59:59', false), timeOf('06:00:01', false)]).toEqual([undefined, undefined]);
  });

  it('is moved to the edge when its time is a correction, by two minutes at most', () => {
    expect([timeOf('21:59:59', true), timeOf('06:02', true)]).toEqual([at('22:00'), at('06:00')]);
    expect(timeOf('06:02:01', true)).toBeUndefined();
  });
});

describe('the work date', () => {
  const untimed = nightWindow(TORONTO, MONDAY, null, null);
  const dateOf = (time: string, plans: NightPlan[], shifts: DatedShift[] = []): string =>
    workDateOf({ userId: 'ana', startAt: at(time) }, plans, shifts, TORONTO);

  it('is the local date of the start when nothing is assigned', () => {
    expect(dateOf('22:00', [])).toBe(MONDAY);
    expect(dateOf('00:20', [])).toBe(TUESDAY);
  });

  it("is still Monday's when a 22:00 to 06:00 night begins late, at 00:20", () => {
    expect(dateOf('00:20', [plan('A')])).toBe(MONDAY);
    expect(dateOf('06:01', [plan('A')])).toBe(TUESDAY);
    expect(dateOf('00:20', [plan('A', { userId: 'ben' })])).toBe(TUESDAY);
  });

  it('takes the nearest planned start', () => {
    const early = plan('B', { date: TUESDAY, ...nightWindow(TORONTO, TUESDAY, '02:00', '08:00') });
    expect(dateOf('23:00', [early, plan('A')])).toBe(MONDAY);
    expect(dateOf('01:00', [early, plan('A')])).toBe(TUESDAY);
  });

  it("is Monday's for a substitute who starts under two hours after the cleaner left", () => {
    const handedOver = plan('A', { ...untimed, formerHolders: [{ userId: 'ben', until: noon }] });
    const left = worked({ userId: 'ben', end: '00:30' });
    expect(dateOf('01:00', [handedOver], [left])).toBe(MONDAY);
    expect(dateOf('02:30', [handedOver], [left])).toBe(TUESDAY);
  });

  it('stays with someone who is replaced mid-shift', () => {
    const formerHolders = [{ userId: 'ana', until: at('02:00') }];
    const handedOver = plan('A', { userId: 'ben', formerHolders });
    expect(dateOf('00:20', [handedOver])).toBe(MONDAY);
    expect(dateOf('05:00', [handedOver])).toBe(TUESDAY);
  });
});
