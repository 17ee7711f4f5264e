import type { DateRange, ReportQuery } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModule } from '../../runtime';
import { Columns, EmptyState, QueryView, Stack } from '../../ui';
import { NightUnderWay } from '../../widgets/night-under-way';
import { ShiftSheet } from '../../widgets/shift-timeline';
import { StopsSheet } from '../../widgets/stops-sheet';
import type { Drill } from './drill';
import { Headline } from './headline';
import { Movements } from './movements';
import { NightStrip } from './night-strip';
import { useReport } from './queries';
import { ShiftsSheet } from './shifts-sheet';
import { Standings } from './standings';
import { TimeSplit } from './time-split';

const NIGHTS_IN_HALF_A_PAGE = 7;

interface Props {
  filters: ReportQuery;
  onChangeRange: (range: DateRange) => void;
  emptyHint: string;
}

export function ReportView({ filters, onChangeRange, emptyHint }: Props): ReactNode {
  const { t } = useTranslation();
  const hasCharts = useModule('charts');
  const [drill, open] = useState<Drill>();
  const close = (): void => open(undefined);

  return (
    <>
      <QueryView query={useReport(filters)}>
        {(report) => {
          const { byNight, byRoute, byPerson, time, workedDates } = report;
          if (byNight.length + workedDates.length === 0) {
            return (
              <EmptyState icon="chart-column" title={t('reports.empty')} message={emptyHint} />
            );
          }
          const Pair = byNight.length > NIGHTS_IN_HALF_A_PAGE ? Stack : Columns;
          return (
            <Stack gap="xxl">
              <Stack gap="sm">
                <Headline report={report} open={open} />
                <NightUnderWay report={report} range={filters} onChange={onChangeRange} />
              </Stack>
              <Pair gap="xxl">
                {byNight.length > 0 && <NightStrip report={report} open={open} />}
                {time && workedDates.length > 0 && <TimeSplit time={time} open={open} />}
              </Pair>
              {hasCharts && <Movements filters={filters} dates={workedDates} open={open} />}
              <Standings of="routeId" rows={byRoute} open={open} />
              {!filters.userId && <Standings of="userId" rows={byPerson} open={open} />}
            </Stack>
          );
        }}
      </QueryView>
      {drill?.to === 'stops' && (
        <StopsSheet title={drill.title} scope={{ ...filters, ...drill.within }} onClose={close} />
      )}
      {drill?.to === 'shifts' && (
        <ShiftsSheet title={drill.title} scope={{ ...filters, ...drill.within }} onClose={close} />
      )}
      {drill?.to === 'shift' && <ShiftSheet shiftId={drill.shiftId} onClose={close} />}
    </>
  );
}
