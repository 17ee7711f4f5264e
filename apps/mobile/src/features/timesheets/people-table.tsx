import type { PersonTotals } from '@ronde/contract';
import { unique } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { DataTable, Text, useIsWide, type Column } from '../../ui';
import { TotalsStatus } from '../../widgets/hours/hours-status';
import { Amount } from './weeks';

/** Beyond these, the weeks show only on each person's own sheet. */
const WEEK_COLUMNS = 3;
const FIRST_ROWS = 50;

interface Props {
  people: PersonTotals[];
  onOpen: (person: PersonTotals) => void;
}

export function PeopleTable({ people, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const weekStarts = unique(people.flatMap(({ weeks }) => weeks.map((week) => week.weekStart)));
  const shownWeeks = useIsWide() && weekStarts.length <= WEEK_COLUMNS ? weekStarts.sort() : [];

  const hours = (
    title: string,
    of: (person: PersonTotals) => number,
    strong = false,
  ): Column<PersonTotals> => ({
    title,
    align: 'right',
    sortBy: of,
    cell: (person) => (
      <Text
        tabular
        align="right"
        variant={strong ? 'strong' : 'body'}
        color={of(person) ? 'ink' : 'muted'}
      >
        {format.decimal(of(person))}
      </Text>
    ),
  });
  const columns: Column<PersonTotals>[] = [
    {
      title: t('common.employee'),
      flex: 1.8,
      strong: true,
      cell: ({ name }) => name,
      sortBy: ({ name }) => name,
    },
    ...shownWeeks.map((start) => ({
      ...hours(
        t('timesheets.weekOf', { date: format.shortDate(start) }),
        ({ weeks }) => weeks.find(({ weekStart }) => weekStart === start)?.paidHours ?? 0,
      ),
      flex: 1.35,
    })),
    hours(t('timesheets.regular'), (person) => person.regularHours),
    hours(t('timesheets.overtime'), (person) => person.overtimeHours),
    hours(t('timesheets.paid'), (person) => person.paidHours, true),
    {
      title: t('common.status'),
      flex: 1.5,
      cell: (person) => <TotalsStatus totals={person} />,
      sortBy: ({ shifts }) => -(shifts.needs_review * 1000 + shifts.ready),
    },
  ];

  return (
    <DataTable
      inline
      firstRows={FIRST_ROWS}
      label={t('timesheets.byPerson')}
      rows={people}
      rowKey={({ userId }) => userId}
      columns={columns}
      onOpen={onOpen}
      searchLabel={t('timesheets.search')}
      searchText={({ name, employeeCode }) => `${name} ${employeeCode}`}
      phoneRow={(person) => ({
        title: person.name,
        trailing: <Amount of={person} reader="payroll" />,
        children: <TotalsStatus totals={person} />,
      })}
    />
  );
}
