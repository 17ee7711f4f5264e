import { Platform, Vibration } from 'react-native';
import type { Buzz, Haptics } from '../ports/haptics';

/** Waits and pulses in turn, in ms. */
const PATTERNS: Record<Buzz, number[]> = {
  saved: [0, 200],
  duplicate: [0, 70, 110, 70],
  failed: [0, 400, 150, 400, 150, 400],
};

/** An iPhone's pulses all have one length, so a pattern lists only the waits before them. */
const IPHONE_PATTERNS: Record<Buzz, number[]> = {
  saved: [0],
  duplicate: [0, 600],
  failed: [0, 600, 600],
};

/** It runs the motor, since the system's haptic taps are too faint for a glove. */
export function createHaptics(): Haptics {
  const patterns = Platform.OS === 'ios' ? IPHONE_PATTERNS : PATTERNS;
  return {
    // A browser's pattern starts with a pulse.
    buzz: (kind) => Vibration.vibrate(patterns[kind].slice(Platform.OS === 'web' ? 1 : 0)),
  };
}
