import type { Report, StopFilter } from '@ronde/contract';
import type { Criterion } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Band, Columns, EmptyState, Figure, Status, Text, useIsDesk } from '../../ui';
import type { Open } from './drill';
import { fractionOf, isWithinReach, listScores, type NamedScore } from './scores';

/** The stops that best explain a figure: those that pulled it down, if some did. */
function explanationOf({ criterion }: NamedScore, { compliance }: Report): StopFilter | undefined {
  if (criterion === 'time') return 'measured';
  if (criterion === 'onTime' && compliance.late > 0) return 'late';
  if (criterion === 'verified' && compliance.verified < compliance.visited) return 'manual';
  return undefined;
}

export function Headline({ report, open }: { report: Report; open: Open }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { compliance, scores, targets } = report;

  if (compliance.planned === 0) {
    return (
      <EmptyState
        compact
        icon="route"
        title={t('reports.noPlanned')}
        message={t('reports.noPlannedHint')}
      />
    );
  }

  // The word joiner keeps a range on one line.
  const targetOf = (criterion: Criterion): string =>
    criterion === 'time'
      ? `${100 - targets.timeTolerance}–\u2060${format.percent(100 + targets.timeTolerance)}`
      : format.percent(targets[criterion]);

  return (
    <Band>
      <Columns min={125} gap="lg">
        {listScores(scores).map((score) => {
          const { criterion, percent, met } = score;
          const title = t(`reports.criterion.${criterion}`);
          return (
            <Figure
              key={criterion}
              label={title}
              value={format.percent(percent)}
              onPress={() =>
                open({
                  to: 'stops',
                  title: `${title} · ${format.percent(percent)}`,
                  within: { only: explanationOf(score, report) },
                })
              }
            >
              <Text variant={isDesk ? 'body' : 'caption'} color="muted" tabular>
                {fractionOf(score, format, t) ?? t('reports.nothingToJudge')}
              </Text>
              {isWithinReach(score) && (
                <Status
                  tone="accent"
                  icon="footprints"
                  label={t('reports.withinReach', { target: targetOf(criterion) })}
                />
              )}
              {met !== null && (
                <Status
                  tone={met ? 'good' : 'wait'}
                  label={t(met ? 'reports.meets' : 'reports.misses', {
                    target: targetOf(criterion),
                  })}
                />
              )}
            </Figure>
          );
        })}
      </Columns>
    </Band>
  );
}
