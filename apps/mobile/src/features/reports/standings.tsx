import type { Standing } from '@ronde/contract';
import type { Criterion } from '@ronde/rules';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n';
import { DataTable, Icon, Row, Section, Stack, Status, Text, type Column } from '../../ui';
import type { Open } from './drill';
import { fractionOf, isWithinReach, listScores, type NamedScore } from './scores';

const FIRST_ROWS = 15;

function missedTargets({ scores }: Standing): number {
  return listScores(scores).filter(({ met }) => met === false).length;
}

function Verdict({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const count = missedTargets(standing);
  if (count > 0) return <Status tone="wait" filled label={t('reports.missesSome', { count })} />;
  if (listScores(standing.scores).some(isWithinReach))
    return <Status tone="accent" icon="footprints" label={t('reports.underWay')} />;
  return <Status tone="good" label={t('reports.meetsAll')} />;
}

function Percent({ score: { percent, met } }: { score: NamedScore }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" justify="flex-end" style={styles.percent}>
      {met === false && (
        <Stack role="img" aria-label={t('reports.offTarget')}>
          <Icon name="circle-alert" size={16} color="wait" />
        </Stack>
      )}
      <Text variant="strong" color={met === false ? 'wait' : 'ink'} tabular>
        {useFormat().percent(percent)}
      </Text>
    </Row>
  );
}

function Fraction({ score }: { score: NamedScore }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" align="right" tabular>
      {fractionOf(score, useFormat(), t)}
    </Text>
  );
}

function ScoreLines({ scores }: Pick<Standing, 'scores'>): ReactNode {
  const { t } = useTranslation();
  return listScores(scores).map((score) => (
    <Row key={score.criterion}>
      <Text variant="caption" color="muted" style={styles.criterion}>
        {t(`reports.criterion.${score.criterion}`)}
      </Text>
      <Fraction score={score} />
      <Percent score={score} />
    </Row>
  ));
}

interface Props {
  of: 'routeId' | 'userId';
  rows: Standing[];
  open: Open;
}

/** Who, or which route, meets the targets. Those that miss the most come first. */
export function Standings({ of, rows, open }: Props): ReactNode {
  const { t } = useTranslation();
  const worstFirst = useMemo(
    () => [...rows].sort((a, b) => missedTargets(b) - missedTargets(a)),
    [rows],
  );
  if (!rows[0]) return null;

  const title = t(`reports.standings.${of}.title`);
  const nameOf = ({ name, active }: Standing): string =>
    active ? name : t(`reports.standings.${of}.former`, { name });
  const scoreColumn = ({ criterion }: { criterion: Criterion }): Column<Standing> => ({
    title: t(`reports.criterion.${criterion}`),
    align: 'right',
    flex: criterion === 'time' ? 1.5 : 1,
    sortBy: ({ scores }) => scores[criterion]?.percent ?? null,
    cell: ({ scores: { [criterion]: score } }) =>
      score && (
        <>
          <Percent score={{ ...score, criterion }} />
          <Fraction score={{ ...score, criterion }} />
        </>
      ),
  });
  const missing = rows.filter((row) => missedTargets(row) > 0).length;

  return (
    <Section title={title} aside={t('reports.missing', { missing, all: rows.length })}>
      <DataTable
        inline
        label={title}
        rows={worstFirst}
        rowKey={({ id }) => id}
        firstRows={FIRST_ROWS}
        searchText={rows.length > FIRST_ROWS ? nameOf : undefined}
        columns={[
          { title: t('common.name'), cell: nameOf, sortBy: nameOf, strong: true, flex: 2 },
          ...listScores(rows[0].scores).map(scoreColumn),
          {
            title: t('navigation.targets'),
            cell: (standing) => <Verdict standing={standing} />,
            sortBy: missedTargets,
            wideOnly: true,
            flex: 1.3,
          },
        ]}
        phoneRow={(standing) => ({
          title: nameOf(standing),
          children: (
            <>
              <Verdict standing={standing} />
              <ScoreLines scores={standing.scores} />
            </>
          ),
        })}
        onOpen={({ id, name }) => open({ to: 'stops', title: name, within: { [of]: id } })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 68 },
  criterion: { flexGrow: 1 },
});
