import { attendDevices } from '@ronde/mobile/src/features/safety/attend-devices';
import { followForeground } from '@ronde/mobile/src/runtime/foreground';
import { HOUR, MINUTE } from '@ronde/rules';
import { expect, it, vi } from 'vitest';
import { createTestNotifications } from '../stand-ins/notifications';
import { createTestAlarm, createTestBackground } from '../stand-ins/safety-devices';
import { loneWorker } from '../support/lone-worker';

const AppState = vi.hoisted(() => ({
  currentState: 'background',
  listeners: [],
  addEventListener: (_event, listener) => AppState.listeners.push(listener),
}));
vi.mock('react-native', () => ({ AppState }));

function openApp() {
  AppState.currentState = 'active';
  for (const listener of AppState.listeners) listener('active');
}

/** The system has woken the app in the middle of a shift, with no screen. */
async function wokenAt(time, { language = 'en', background = createTestBackground() } = {}) {
  const worker = await loneWorker(time);
  const { phone } = worker;
  const devices = {
    alarm: createTestAlarm(),
    background,
    notifications: createTestNotifications(),
  };
  Object.assign(AppState, { currentState: 'background', listeners: [] });
  await phone.restart();
  followForeground(phone.client);
  attendDevices(phone.client, devices, () => language);
  await phone.settle();
  return { ...worker, ...devices };
}

it('runs the background service until the shift has ended', async () => {
  const { phone, background, notifications } = await wokenAt('01:00');
  expect(background.notice.title).toBe('Ronde is looking out for you');
  expect(notifications.scheduled.get('auto-close').title).toMatch(/closed after 14 hours/);
  phone.night.endShift();
  await phone.settle();
  expect([background.notice, notifications.scheduled.size]).toEqual([null, 0]);
});

it('knows that it is in a pocket until the app is opened', async () => {
  const { foreground } = (await wokenAt('01:00')).phone.account;
  expect(foreground.getState()).toBe(false);
  openApp();
  expect(foreground.getState()).toBe(true);
});

it('starts a service that the system refused as soon as the app is opened', async () => {
  const background = createTestBackground();
  vi.spyOn(background, 'start').mockResolvedValueOnce(false);
  await wokenAt('01:00', { background });
  expect(background.notice).toBeNull();
  openApp();
  await expect.poll(() => background.notice).not.toBeNull();
});

it('sounds and notifies for as long as the countdown runs, in the person’s language', async () => {
  const { phone, until, alarm, notifications } = await wokenAt('01:00', { language: 'fr' });
  phone.motion.mode = 'still';
  phone.clock.setError(HOUR);
  await until('01:04:59');
  expect([alarm.isSounding(), notifications.shown]).toEqual([false, []]);
  await until('01:05');
  expect([alarm.isSounding(), notifications.scheduled.has('are-you-ok')]).toEqual([true, false]);
  expect(notifications.shown).toMatchObject([{ title: 'Est-ce que ça va?', volume: 'loud' }]);
  await until('01:05:30');
  expect(notifications.shown).toHaveLength(7);
  phone.account.safety.confirmOk();
  await until('01:06');
  expect([alarm.isSounding(), notifications.shown]).toEqual([false, []]);
});

it('leaves word on the lock screen that help is being called, until the person is OK', async () => {
  const { phone, until, notifications } = await wokenAt('01:00');
  phone.motion.mode = 'still';
  await until('01:07');
  expect(notifications.shown).toMatchObject([
    { body: expect.stringContaining('calling for help') },
  ]);
  phone.account.safety.sayOk();
  await phone.settle();
  expect(notifications.shown).toEqual([]);
});

it('keeps a prompt scheduled just past the deadline, and moves it once a minute', async () => {
  const { until, notifications } = await wokenAt('01:00');
  const schedule = vi.spyOn(notifications, 'schedule');
  await until('01:10');
  expect(schedule).toHaveBeenCalledTimes(10);
  for (const [, inMs] of schedule.mock.calls) {
    expect(inMs).toBeGreaterThan(5 * MINUTE);
    expect(inMs).toBeLessThan(6.5 * MINUTE);
  }
});
