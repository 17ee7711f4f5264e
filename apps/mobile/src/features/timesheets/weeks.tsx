import type { DateRange, HourTotals, PersonTotals, TimesheetRow } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { ListRow, QueryView, Row, Section, Stack, Status, Text } from '../../ui';
import { HoursSheet } from '../../widgets/hours/hours-sheet';
import { HoursStatus } from '../../widgets/hours/hours-status';
import { useHoursWords } from '../../widgets/hours/use-hours-words';
import { useTimesheetRows } from './queries';

type Amounts = Pick<
  TimesheetRow | HourTotals,
  'paidMinutes' | 'paidHours' | 'overtimeMinutes' | 'overtimeHours'
>;

interface Props {
  person: PersonTotals;
  range: DateRange;
  /** Payroll reads decimal hours, oldest first. A cleaner reads hours and minutes, newest first. */
  reader: 'payroll' | 'cleaner';
}

export function Amount({ of, reader }: { of: Amounts } & Pick<Props, 'reader'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const spell = (minutes: number | null, hours: number | null): string =>
    reader === 'cleaner' || hours === null
      ? format.duration(minutes)
      : t('format.hours', { hours: format.decimal(hours) });
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="strong" tabular>
        {spell(of.paidMinutes, of.paidHours)}
      </Text>
      {Boolean(of.overtimeHours) && (
        <Text variant="caption" color="muted" align="right">
          {t('timesheets.withOvertime', { amount: spell(of.overtimeMinutes, of.overtimeHours) })}
        </Text>
      )}
    </Stack>
  );
}

/** One person's shifts, week by week. Each opens its hours. */
export function Weeks({ person, range, reader }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useHoursWords();
  const [openId, setOpenId] = useState<string>();
  const shifts = useTimesheetRows({ ...range, userId: person.userId });
  const ordered = <T,>(items: T[]): T[] => (reader === 'cleaner' ? [...items].reverse() : items);

  const rowOf = (row: TimesheetRow): ReactNode => (
    <ListRow
      key={row.shiftId}
      title={format.day(row.workDate)}
      subtitle={words.summary(row)}
      trailing={<Amount of={row} reader={reader} />}
      onPress={() => setOpenId(row.shiftId)}
    >
      <Row wrap gap="md" style={{ rowGap: 0 }}>
        <HoursStatus shift={row} />
        {row.corrected && <Status icon="pencil" label={t('hours.corrected')} />}
      </Row>
    </ListRow>
  );

  return (
    <>
      <QueryView compact query={shifts}>
        {(rows) =>
          ordered(person.weeks).map((week) => (
            <Section
              key={week.weekStart}
              title={t('timesheets.weekOf', { date: format.shortDate(week.weekStart) })}
              aside={<Amount of={week} reader={reader} />}
              hint={week.weekStart < range.from ? t('timesheets.cutWeek') : undefined}
            >
              {ordered(rows.filter((row) => row.weekStart === week.weekStart)).map(rowOf)}
            </Section>
          ))
        }
      </QueryView>
      {openId && <HoursSheet shiftId={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
