import { describe, expect, it } from 'vitest';
import { arrive, at, done, worked } from '../test/builders';
import { correctTime, isInFuture } from './clock-skew';
import type { ScanFact } from './facts';
import { isDuplicateRead, kindOfRead } from './scanning';
import { HOUR, MINUTE } from './units';

describe('the kind of a read', () => {
  it('makes door, dispenser, door one visit of 20 minutes', () => {
    const reads = [
      arrive('A', '22:00'),
      arrive('A', '22:05', { stickerId: 'dispenser' }),
      arrive('A', '22:20'),
    ];
    const scans: ScanFact[] = [];
    for (const read of reads) scans.push({ ...read, kind: kindOfRead(read, scans) });

    expect(scans.map(({ kind }) => kind)).toEqual(['arrive', 'arrive', 'done']);
    expect(worked({ scans }).visits).toMatchObject([{ durationMs: 20 * MINUTE, measured: true }]);
  });

  it('arrives again once the room was closed or left', () => {
    const read = arrive('A', '22:30');
    expect(kindOfRead(read, [arrive('A', '22:00'), done('A', '22:10')])).toBe('arrive');
    expect(kindOfRead(read, [arrive('A', '22:00'), arrive('B', '22:10')])).toBe('arrive');
  });

  it('closes a manual pick only by picking the same room', () => {
    const scans = [arrive('A', '22:00', { stickerId: null })];
    expect(kindOfRead({ roomId: 'A', stickerId: null }, scans)).toBe('done');
    expect(kindOfRead({ roomId: 'B', stickerId: null }, scans)).toBe('arrive');
    expect(kindOfRead({ roomId: 'A', stickerId: 'A door' }, scans)).toBe('arrive');
  });
});

describe('duplicates', () => {
  const first = arrive('A', '22:10:00');
  const followUp = done('A', '22:10:20', { followUpOf: first.id });

  it('ignores a read under 30 s from an accepted one, on either side', () => {
    expect(isDuplicateRead(done('A', '22:10:05'), [first])).toBe(true);
    expect(isDuplicateRead(arrive('A', '22:09:31'), [first])).toBe(true);
  });

  it('keeps a follow-up, which does not extend the window', () => {
    expect(isDuplicateRead(followUp, [first])).toBe(false);
    expect(isDuplicateRead(arrive('A', '22:10:30'), [first, followUp])).toBe(false);
  });

  it('keeps other stickers and manual picks', () => {
    const manual = arrive('A', '22:10:01', { stickerId: null });
    expect(isDuplicateRead(arrive('B', '22:10:05'), [first])).toBe(false);
    expect(isDuplicateRead(arrive('B', '22:10:05', { stickerId: null }), [manual])).toBe(false);
  });
});

describe('a wrong clock', () => {
  it('is corrected only beyond two minutes', () => {
    expect(correctTime(at('00:10'), -2 * HOUR)).toEqual({ at: at('22:10'), clockSkew: true });
    expect(correctTime(at('22:10'), 2 * MINUTE)).toEqual({ at: at('22:10'), clockSkew: false });
  });

  it('may run two minutes ahead', () => {
    expect(isInFuture(at('22:02:00'), at('22:00'))).toBe(false);
    expect(isInFuture(at('22:02:01'), at('22:00'))).toBe(true);
  });
});
