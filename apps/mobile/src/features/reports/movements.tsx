import type { Movement, ReportQuery } from '@ronde/contract';
import { HOUR } from '@ronde/rules';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Button, IconButton, QueryView, Row, Section, Text } from '../../ui';
import { hoursOf } from '../../widgets/timeline/flags';
import { TimelineChart, TimelineLegend } from '../../widgets/timeline/timeline-chart';
import type { Open } from './drill';
import { useMovements } from './queries';

const SAME_WAVE_WITHIN = 4 * HOUR;

/** Shifts that begin together share an axis. One for a whole day would leave each room a sliver. */
function wavesOf(shifts: Movement[]): Movement[][] {
  const startOf = ({ startAt }: Movement): number => Date.parse(startAt);
  const waves: [Movement, ...Movement[]][] = [];
  for (const shift of [...shifts].sort((a, b) => startOf(a) - startOf(b))) {
    const wave = waves[waves.length - 1];
    if (wave && startOf(shift) - startOf(wave[0]) <= SAME_WAVE_WITHIN) wave.push(shift);
    else waves.push([shift]);
  }
  return waves;
}

function Waves({ shifts, open }: { shifts: Movement[]; open: Open }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const waves = useMemo(
    () =>
      wavesOf(shifts).map((wave) =>
        wave.map((shift) => ({
          key: shift.id,
          title: shift.userName,
          value: hoursOf(shift, format),
          segments: shift.segments,
          onPress: () => open({ to: 'shift', shiftId: shift.id }),
        })),
      ),
    [shifts, format, open],
  );
  return (
    <>
      {waves.map((lanes, index) => (
        <TimelineChart key={index} label={t('reports.timeline')} lanes={lanes} />
      ))}
      <TimelineLegend segments={shifts.flatMap(({ segments }) => segments)} />
    </>
  );
}

function Night({ scope, open }: { scope: ReportQuery; open: Open }): ReactNode {
  const { t } = useTranslation();
  const { query, loadMore } = useMovements(scope);
  return (
    <>
      <QueryView compact query={query}>
        {(shifts) => <Waves shifts={shifts} open={open} />}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('ui.showMore')}
          loading={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </>
  );
}

interface Props {
  filters: ReportQuery;
  /** Those with a shift, oldest first. */
  dates: string[];
  open: Open;
}

/** One night's shifts at a time, starting from the latest. */
export function Movements({ filters, dates, open }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, choose] = useState<string>();
  const index = chosen && dates.includes(chosen) ? dates.indexOf(chosen) : dates.length - 1;
  const [before, date, after] = [dates[index - 1], dates[index], dates[index + 1]];
  if (!date) return null;

  return (
    <Section title={t('reports.timeline')} gap="md">
      <Row>
        <Text variant="lead" aria-live="polite" style={{ flexGrow: 1 }}>
          {format.longDate(date)}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('reports.previousNight')}
          disabled={!before}
          onPress={() => choose(before)}
        />
        <IconButton
          icon="chevron-right"
          label={t('reports.nextNight')}
          disabled={!after}
          onPress={() => choose(after)}
        />
      </Row>
      <Night scope={{ ...filters, from: date, to: date }} open={open} />
    </Section>
  );
}
