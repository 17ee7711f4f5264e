import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmFile from '../../assets/alarm.wav';
import type { Alarm } from '../ports/alarm';
import { sharedUse } from './shared-use';

const VIBRATION = [0, 800, 600];
const RENEW_EVERY_MS = 1400;

const warn = (error: unknown): void => console.warn('The alarm may not sound.', error);

async function openPlayer(): Promise<AudioPlayer> {
  // If the system refuses the mode, a sound in the one that it has is better than none.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // iOS lets an app in the background start only a sound that mixes with others.
    interruptionMode: 'duckOthers',
  }).catch(warn);
  const player = createAudioPlayer(alarmFile);
  player.loop = true;
  return player;
}

function playAloud(player: AudioPlayer): void {
  player.volume = 1;
  if (!player.playing) player.play();
}

function close(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export function createAlarm(): Alarm {
  return {
    start: sharedUse(() => {
      const player = openPlayer();
      // expo-audio pauses for a call or for headphones that come off. On Android it also halves the
      // volume, for good, whenever another sound such as a notification asks it to duck.
      function renew(): void {
        Vibration.vibrate(VIBRATION, true);
        player.then(playAloud).catch(warn);
      }
      renew();
      const timer = setInterval(renew, RENEW_EVERY_MS);
      return () => {
        clearInterval(timer);
        Vibration.cancel();
        player.then(close).catch(warn);
      };
    }),
    isBlocked: () => false,
    onBlockedChange: () => () => undefined,
  };
}
