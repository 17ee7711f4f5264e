import type { Scores } from '@ronde/contract';
import { CRITERIA, type Criterion, type Score } from '@ronde/rules';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n';

export type NamedScore = Score & { criterion: Criterion };

/** In their usual order, without the one that the `time` module hides. */
export function listScores(scores: Scores): NamedScore[] {
  return CRITERIA.flatMap((criterion) => {
    const score = scores[criterion];
    return score ? { ...score, criterion } : [];
  });
}

/** Short of its target so far, which the stops that remain can still reach. */
export function isWithinReach({ percent, met }: Score): boolean {
  return percent !== null && met === null;
}

export function fractionOf(score: NamedScore, format: Format, t: TFunction): string | undefined {
  if (score.percent === null) return undefined;
  const fraction = format.fraction(Math.round(score.part), score.whole);
  return score.criterion === 'time' ? t('format.minutes', { minutes: fraction }) : fraction;
}
