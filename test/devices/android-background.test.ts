import { createBackground } from '@ronde/mobile/src/adapters/background';
import Service from 'react-native-background-actions';
import { afterEach, expect, it, vi } from 'vitest';

vi.mock('react-native-background-actions', () => ({ default: { start: vi.fn(), stop: vi.fn() } }));
vi.mock('expo-battery', () => ({}));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-intent-launcher', () => ({}));

const notice = { title: 'On shift', body: 'Watching' };
afterEach(() => vi.useRealTimers());

it('reports a start once the task runs, and keeps that task from ending', async () => {
  const ended = vi.fn();
  Service.start.mockImplementation(async (task) => void task().then(ended));
  expect(await createBackground().start(notice)).toBe(true);
  expect(Service.start.mock.lastCall[1].foregroundServiceType).toEqual(['specialUse']);
  expect(ended).not.toHaveBeenCalled();
});

it('does not believe a start that Android refused in silence', async () => {
  vi.useFakeTimers();
  Service.start.mockResolvedValue(undefined);
  const started = createBackground().start(notice);
  await vi.runAllTimersAsync();
  expect(await started).toBe(false);
});
