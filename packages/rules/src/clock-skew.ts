import { MINUTE } from './units';

export const CLOCK_TOLERANCE = 2 * MINUTE;

/** The time that figures use. `clockOffsetMs` is server time minus phone time. */
export function correctTime(
  phoneTime: number,
  clockOffsetMs: number,
): { at: number; clockSkew: boolean } {
  const clockSkew = Math.abs(clockOffsetMs) > CLOCK_TOLERANCE;
  return { at: clockSkew ? phoneTime + Math.round(clockOffsetMs) : phoneTime, clockSkew };
}

export function isInFuture(correctedTime: number, now: number): boolean {
  return correctedTime - now > CLOCK_TOLERANCE;
}
