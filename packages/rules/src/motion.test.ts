import { describe, expect, it } from 'vitest';
import { isMoving, withSample } from './motion';

const flat = () => ({ x: 0, y: 0, z: 1 });
const swing = (g) => (at) => g * Math.sin((2 * Math.PI * at) / 570);
const walking = (at) => ({ x: swing(0.2)(at), y: -1 + swing(0.4)(at), z: 0.1 });

function movingAfter(ms, sampleAt, { every = 150, from = null, start = 0 } = {}) {
  let windows = from;
  for (let at = start; at <= start + ms; at += every) {
    windows = withSample(windows, sampleAt(at), at);
  }
  return { windows, moving: isMoving(windows) };
}

describe('motion', () => {
  it.each([16, 50, 150, 200])('sees a walk sampled every %i ms', (every) => {
    expect(movingAfter(6200, walking, { every }).moving).toBe(true);
  });

  it('needs three lively windows', () => {
    expect(movingAfter(5900, walking).moving).toBe(false);
  });

  it.each([0.93, 1.06])('takes a resting phone that reads %f g as still', (g) => {
    expect(movingAfter(20_000, (at) => ({ x: swing(0.01)(at), y: g, z: 0 })).moving).toBe(false);
  });

  it('adds up the three axes, and draws the line at 0.05 g', () => {
    const jitter = (g) => (at) => {
      const offset = at % 200 === 0 ? g : -g;
      return { x: offset, y: offset, z: 1 + offset };
    };
    expect(movingAfter(10_000, jitter(0.028), { every: 100 }).moving).toBe(false);
    expect(movingAfter(10_000, jitter(0.03), { every: 100 }).moving).toBe(true);
  });

  it('does not take a fall that spans two windows for work', () => {
    const fall = (at) => (at > 3000 && at < 5000 ? { x: swing(3)(at), y: 0, z: 0 } : flat());
    expect(movingAfter(10_100, fall).moving).toBe(false);
  });

  it('counts lively windows that are not in a row, among the last five only', () => {
    const wiping = (at) => (at < 10_000 && Math.floor(at / 2000) % 2 === 0 ? walking(at) : flat());
    expect(movingAfter(10_100, wiping).moving).toBe(true);
    expect(movingAfter(12_100, wiping).moving).toBe(false);
  });

  it('forgets a walk across a gap in the samples', () => {
    const { windows } = movingAfter(20_000, walking);
    expect(movingAfter(0, flat, { from: windows, start: 60_000 }).moving).toBe(false);
  });

  it('takes unreadable samples as still', () => {
    expect(movingAfter(20_000, () => ({ x: NaN, y: 0, z: 1 })).moving).toBe(false);
  });
});
