import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmFile from '../../assets/alarm.wav';
import type { Alarm } from '../ports/alarm';
import { sharedUse } from './shared-use';

const VIBRATION = [0, 800, 600];

async function play(): Promise<AudioPlayer> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // iOS lets an app in the background start only a sound that mixes with others.
    interruptionMode: 'duckOthers',
  });
  const player = createAudioPlayer(alarmFile);
  player.loop = true;
  player.play();
  return player;
}

export function createAlarm(): Alarm {
  return {
    start: sharedUse(() => {
      Vibration.vibrate(VIBRATION, true);
      const playing = play().catch((error) => console.warn('The alarm did not sound.', error));
      return () => {
        Vibration.cancel();
        void playing.then((player) => {
          player?.pause();
          player?.remove();
          player?.release();
        });
      };
    }),
    isBlocked: () => false,
    onBlockedChange: () => () => undefined,
  };
}
