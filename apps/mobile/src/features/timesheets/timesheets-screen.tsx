import type { HourTotals } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import {
  Band,
  Banner,
  Columns,
  EmptyState,
  Figure,
  QueryView,
  Row,
  Screen,
  Stack,
  Status,
  useIsDesk,
  type Action,
} from '../../ui';
import { ExportButton } from '../../widgets/export-button';
import { CorrectionSheet } from '../../widgets/hours/correction-sheet';
import { useDownload } from '../../widgets/use-download';
import { PeopleTable } from './people-table';
import { PeriodBar, usePayPeriod } from './period-bar';
import { PersonTimesheet } from './person-timesheet';
import { useTimesheetTotals } from './queries';
import { useApproveAll } from './use-approve-all';

function Figures({ totals }: { totals: HourTotals }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { approved, ready, needs_review: held } = totals.shifts;
  // A phone has no width to spare for the band's padding.
  const Ground = useIsDesk() ? Band : Stack;
  return (
    <Ground gap="sm">
      <Columns min={400} gap="lg">
        <Columns min={150} gap="lg">
          <Figure label={t('timesheets.paidHours')} value={format.decimal(totals.paidHours)} />
          <Figure label={t('timesheets.regular')} value={format.decimal(totals.regularHours)} />
        </Columns>
        <Columns min={150} gap="lg">
          <Figure label={t('hours.overtime')} value={format.decimal(totals.overtimeHours)} />
          <Figure
            label={t('timesheets.shiftsApproved')}
            value={format.number(approved)}
            fraction={`/ ${format.number(approved + ready + held)}`}
            tone={approved > 0 && ready + held === 0 ? 'good' : 'neutral'}
          />
        </Columns>
      </Columns>
      {totals.uncounted > 0 && (
        <Status label={t('timesheets.uncounted', { count: totals.uncounted })} />
      )}
    </Ground>
  );
}

export function TimesheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const download = useDownload();
  const period = usePayPeriod();
  const { range, setRange } = period;
  const query = useTimesheetTotals(range);
  const [openId, setOpenId] = useState<string>();
  const [adding, setAdding] = useState(false);
  const { people = [], leftBehind } = query.data ?? {};
  const opened = people.find(({ userId }) => userId === openId);
  const addShift: Action = { label: t('hours.add'), icon: 'plus', onPress: () => setAdding(true) };

  return (
    <Screen
      title={t('navigation.timesheets')}
      actions={[addShift]}
      mainAction={useApproveAll(range, people)}
    >
      <Row wrap>
        <Stack style={{ flexGrow: 1000, minWidth: 300 }}>
          <PeriodBar {...period} />
        </Stack>
        <Row wrap style={{ flexGrow: 1, flexShrink: 1 }}>
          {(['xlsx', 'csv'] as const).map((format) => (
            <ExportButton
              key={format}
              label={t(`timesheets.export.${format}`)}
              onPress={() => download('listTimesheets', { query: { ...range, format } })}
              style={{ flexGrow: 1 }}
            />
          ))}
        </Row>
      </Row>
      {leftBehind && (
        <Banner
          tone="wait"
          title={t('timesheets.leftBehind', { count: leftBehind.count })}
          action={{
            label: t('timesheets.showEarlier'),
            onPress: () => setRange({ from: leftBehind.from, to: addDays(range.from, -1) }),
          }}
        />
      )}
      <QueryView query={query}>
        {(totals) =>
          people.length === 0 ? (
            <EmptyState
              icon="clock"
              title={t('timesheets.empty')}
              message={t('timesheets.emptyHint')}
            />
          ) : (
            <>
              <Figures totals={totals} />
              <PeopleTable people={people} onOpen={({ userId }) => setOpenId(userId)} />
            </>
          )
        }
      </QueryView>
      {opened && (
        <PersonTimesheet person={opened} range={range} onClose={() => setOpenId(undefined)} />
      )}
      {adding && <CorrectionSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
