import { HOUR, MINUTE, SECOND } from '@ronde/rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createUptime } from './uptime';

test('a spell with no working database is an outage, and setting the clock is not', () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const uptime = createUptime({ now: () => Date.now() });

  vi.advanceTimersByTime(SECOND);
  vi.setSystemTime(HOUR);
  uptime.confirm();
  expect(uptime.since()).toBe(0);

  vi.advanceTimersByTime(25 * MINUTE);
  expect(uptime.since()).toBe(HOUR + 25 * MINUTE);
  uptime.confirm();
  vi.advanceTimersByTime(SECOND);
  expect(uptime.since()).toBe(HOUR + 25 * MINUTE);
});

test('a refused write is an outage too, and is remembered for half a minute', () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const uptime = createUptime({ now: () => Date.now() });
  expect(uptime.isRefusingWrites()).toBe(false);

  vi.advanceTimersByTime(SECOND);
  uptime.noteRefusedWrite();
  uptime.confirm();
  expect([uptime.since(), uptime.isRefusingWrites()]).toEqual([SECOND, true]);
  vi.advanceTimersByTime(30 * SECOND);
  expect(uptime.isRefusingWrites()).toBe(false);
});
