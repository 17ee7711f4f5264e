import { SKIP_REASONS } from './facts';
import type { StopWork } from './filling';
import { nightState, type Attendance, type NightWindow } from './night';
import type { Visit } from './visits';

/** Strongest first. */
export const EVIDENCE = ['nfc', 'corrected_time', 'manual'] as const;
export type Evidence = (typeof EVIDENCE)[number];

export const MISS_REASONS = [...SKIP_REASONS, 'no_show', 'unexplained', 'pending'] as const;
export type MissReason = (typeof MISS_REASONS)[number];

/** A visit has one grade, its weakest. The first two together are the verified visits. */
export function evidenceOf({ verified, flags }: Pick<Visit, 'verified' | 'flags'>): Evidence {
  if (!verified) return 'manual';
  return flags.includes('clock_skew') ? 'corrected_time' : 'nfc';
}

/** Why a planned stop has no visit. It is `pending` while someone is still due or at work. */
export function missReasonOf(
  { skip }: Pick<StopWork, 'skip'>,
  night: NightWindow & Attendance,
  now: number,
): MissReason {
  if (skip) return skip.reason;
  const state = nightState(night, now);
  if (state !== 'left' && state !== 'over') return 'pending';
  return night.started ? 'unexplained' : 'no_show';
}
