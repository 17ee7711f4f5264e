import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';
import { createStore } from 'zustand/vanilla';
import alarmFile from '../../assets/alarm.wav';
import type { Alarm } from '../ports/alarm';
import { sharedUse } from './shared-use';

const BUZZ_MS = 800;
const BUZZ_EVERY_MS = 1400;

export function createAlarm(): Alarm {
  // Fetched now, since there may be no network when it is needed.
  const audio = new Audio(Asset.fromModule(alarmFile).uri);
  audio.loop = true;
  const blocked = createStore(() => !navigator.userActivation?.hasBeenActive);
  let sounding = false;

  function play(): void {
    audio.play().then(
      () => blocked.setState(false),
      // An abort only means that it was stopped before it began.
      (error: DOMException) => error.name !== 'AbortError' && blocked.setState(true),
    );
  }

  function buzz(): void {
    if (navigator.userActivation?.hasBeenActive) Vibration.vibrate(BUZZ_MS);
  }

  function unblock(): void {
    if (!blocked.getState() || navigator.userActivation?.isActive === false) return;
    blocked.setState(false);
    // Safari frees only an element that was loaded or played during a gesture.
    if (audio.error || !sounding) audio.load();
    if (sounding) play();
  }
  window.addEventListener('click', unblock, { capture: true });
  window.addEventListener('keydown', unblock, { capture: true });

  return {
    start: sharedUse(() => {
      sounding = true;
      play();
      buzz();
      const buzzing = setInterval(buzz, BUZZ_EVERY_MS);
      return () => {
        sounding = false;
        audio.pause();
        clearInterval(buzzing);
      };
    }),
    isBlocked: blocked.getState,
    onBlockedChange: blocked.subscribe,
  };
}
