import { createAlarm } from '@ronde/mobile/src/adapters/alarm';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

const phone = vi.hoisted(() => ({}));

vi.mock('expo-audio', () => ({
  async setAudioModeAsync() {
    if (phone.onCall) throw new Error('Insufficient priority');
  },
  createAudioPlayer: () => phone.player,
}));
vi.mock('react-native', () => ({
  Vibration: { vibrate: () => (phone.vibrating = true), cancel: () => (phone.vibrating = false) },
}));

beforeEach(() => {
  vi.useFakeTimers();
  phone.onCall = false;
  phone.player = {
    play() {
      if (phone.onCall) throw new Error('Session activation failed');
      this.playing = true;
    },
    pause: () => (phone.player.playing = false),
    remove: vi.fn(),
    release: vi.fn(),
  };
});
afterEach(() => vi.useRealTimers());

it('comes back in full when the system has paused or lowered it, until it is stopped', async () => {
  const stop = createAlarm().start();
  await vi.advanceTimersByTimeAsync(100);
  Object.assign(phone.player, { playing: false, volume: 0.5 });
  phone.vibrating = false;
  await vi.advanceTimersByTimeAsync(2000);
  expect(phone).toMatchObject({ vibrating: true, player: { playing: true, volume: 1 } });

  stop();
  await vi.advanceTimersByTimeAsync(2000);
  expect(phone).toMatchObject({ vibrating: false, player: { playing: false } });
  expect(phone.player.release).toHaveBeenCalledOnce();
});

it('sounds as soon as the call that kept it from starting is over', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  phone.onCall = true;
  createAlarm().start();
  await vi.advanceTimersByTimeAsync(100);
  phone.onCall = false;
  await vi.advanceTimersByTimeAsync(2000);
  expect(phone.player.playing).toBe(true);
});
