import type { Standing } from '@ronde/contract';
import type { Criterion } from '@ronde/rules';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { DataTable, Icon, Row, Section, Stack, Status, Text, type Column } from '../../ui';
import type { Open } from './drill';
import { fractionOf, listScores, type NamedScore } from './scores';

const SEARCH_FROM_ROWS = 16;

function missedTargets({ scores }: Standing): number {
  return listScores(scores).filter(({ met }) => met === false).length;
}

function Verdict({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const count = missedTargets(standing);
  return count === 0 ? (
    <Status tone="good" label={t('reports.meetsAll')} />
  ) : (
    <Status tone="wait" filled label={t('reports.missesSome', { count })} />
  );
}

function ScoreCell({ score, labelled }: { score: NamedScore; labelled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const missed = score.met === false;
  return (
    <Stack gap="none" align={labelled ? 'flex-start' : 'flex-end'}>
      {labelled && (
        <Text variant="caption" color="muted">
          {t(`reports.criterion.${score.criterion}`)}
        </Text>
      )}
      <Row gap="xs">
        {missed && (
          <Stack role="img" aria-label={t('reports.offTarget')}>
            <Icon name="circle-alert" size={16} color="wait" />
          </Stack>
        )}
        <Text variant="strong" color={missed ? 'wait' : 'ink'} tabular>
          {format.percent(score.percent)}
        </Text>
      </Row>
      <Text variant="caption" color="muted" tabular>
        {fractionOf(score, format, t)}
      </Text>
    </Stack>
  );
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
    flex: criterion === 'time' ? 1.3 : 1,
    sortBy: ({ scores }) => scores[criterion]?.percent ?? null,
    cell: ({ scores: { [criterion]: score } }) =>
      score && <ScoreCell score={{ ...score, criterion }} />,
  });
  const meeting = rows.filter((row) => missedTargets(row) === 0).length;

  return (
    <Section title={title} aside={t('reports.meeting', { meeting, all: rows.length })}>
      <DataTable
        inline
        label={title}
        rows={worstFirst}
        rowKey={({ id }) => id}
        searchText={rows.length >= SEARCH_FROM_ROWS ? nameOf : undefined}
        columns={[
          { title: t('common.name'), cell: nameOf, sortBy: nameOf, strong: true, flex: 2 },
          ...listScores(rows[0].scores).map(scoreColumn),
          {
            title: t('navigation.targets'),
            cell: (standing) => <Verdict standing={standing} />,
            sortBy: missedTargets,
            flex: 1.3,
          },
        ]}
        phoneRow={(standing) => ({
          title: nameOf(standing),
          children: (
            <Stack gap="sm">
              <Verdict standing={standing} />
              <Row wrap gap="none" align="flex-start">
                {listScores(standing.scores).map((score) => (
                  <Stack key={score.criterion} style={{ flexGrow: 1 }}>
                    <ScoreCell labelled score={score} />
                  </Stack>
                ))}
              </Row>
            </Stack>
          ),
        })}
        onOpen={({ id, name }) => open({ to: 'stops', title: name, within: { [of]: id } })}
      />
    </Section>
  );
}
