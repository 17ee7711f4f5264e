import { HOUR, MINUTE, SECOND } from '@ronde/rules';
import { beforeEach, expect, test } from 'vitest';
import { createTestClock } from '../../../test/stand-ins/clock';
import { createPhoneClock } from '../../../test/stand-ins/phone-clock';
import { createTestStorage } from '../../../test/stand-ins/storage';
import { keptShelf } from './support/shelf';
import { createTime } from './time';

let truth, clock, shelf, time;

beforeEach(() => {
  truth = createTestClock('2026-02-03T03:00:00Z');
  clock = createPhoneClock(truth);
  shelf = keptShelf(createTestStorage(), 'phone');
  restart();
});

const restart = () => (time = createTime(clock, shelf));
const pass = (ms) => truth.set(truth.now() + ms);
const error = () => time.now() - truth.now();

function startWith(clockError) {
  clock.setError(clockError);
  restart();
  time.learn(truth.now(), time.now());
}

test('the offset is learnt at a contact, and outlives a restart', () => {
  startWith(2 * HOUR);
  pass(HOUR);
  restart();
  expect(time.read()).toEqual({ phoneTime: truth.now() + 2 * HOUR, clockOffsetMs: -2 * HOUR });
});

test('an answer that was handled ten minutes late teaches nothing false', () => {
  const [askedAt, serverTime] = [time.now(), truth.now() + 50];
  pass(10 * MINUTE);
  time.learn(serverTime, askedAt);
  expect(error()).toBe(0);
});

test.each([3 * HOUR, -3 * HOUR, 10 * SECOND])(
  'a change of %i ms while awake does not move the time',
  (change) => {
    time.holdAwake();
    clock.setError(change);
    pass(MINUTE);
    expect(error()).toBe(0);
  },
);

test('sleep is not taken for a change of clock', () => {
  pass(HOUR);
  clock.sleptFor(55 * MINUTE);
  time.holdAwake();
  expect(error()).toBe(0);
});

test('a slow clock that the network puts right is noticed, awake or not', () => {
  startWith(-2 * HOUR);
  clock.setError(0);
  expect(time.read().clockOffsetMs).toBe(0);
});

test('a fast clock put right while the app was shut is believed', () => {
  startWith(2 * HOUR);
  pass(10 * MINUTE);
  clock.setError(0);
  restart();
  expect(error()).toBe(0);
});

test('a clock that a flat battery reset goes on from the last known time', () => {
  const { phoneTime } = time.read();
  pass(10 * MINUTE);
  clock.setError(-100_000 * HOUR);
  restart();
  expect(time.now()).toBe(phoneTime + 1);
});

test('of several stretches in doubt, the one that fits the error is blamed', () => {
  const hindsights = [];
  time.onHindsight((hindsight) => hindsights.push(hindsight));
  function sleep(ms) {
    pass(ms);
    clock.sleptFor(ms);
    time.now();
  }
  sleep(3 * HOUR);
  clock.setError(2 * HOUR);
  const since = time.now();
  sleep(HOUR);
  time.learn(truth.now(), time.now());
  expect(hindsights).toEqual([{ since, by: -2 * HOUR }]);
  expect(time.inDoubt()).toBe(false);
});

test('a sleep that was taken for a slow clock put right is made good at the next contact', () => {
  startWith(-10 * MINUTE);
  const hindsights = [];
  time.onHindsight((hindsight) => hindsights.push(hindsight));
  pass(9 * MINUTE);
  clock.sleptFor(9 * MINUTE);
  const since = time.now();
  pass(HOUR);
  time.learn(truth.now(), time.now());
  expect(hindsights).toEqual([{ since, by: 9 * MINUTE }]);
});
