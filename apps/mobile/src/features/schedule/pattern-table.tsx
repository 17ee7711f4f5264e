import type { Pattern } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { DataTable, EmptyState, QueryView, type Column } from '../../ui';
import { plannedTimesText } from '../../widgets/planning/planned-times';
import { useWeekdaysText } from '../../widgets/planning/weekdays';
import { PatternSheet } from './pattern-sheet';
import { usePatterns } from './queries';

export function PatternTable(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const weekdaysText = useWeekdaysText();
  const patterns = usePatterns();
  const [editing, setEditing] = useState<Pattern>();

  const times = (row: Pattern): string => plannedTimesText(row) ?? t('schedule.anyTime');
  const columns: Column<Pattern>[] = [
    {
      title: t('common.route'),
      flex: 2,
      strong: true,
      cell: (row) => row.routeName,
      sortBy: (row) => row.routeName,
    },
    {
      title: t('common.employee'),
      flex: 1.5,
      cell: (row) => row.userName,
      sortBy: (row) => row.userName,
    },
    { title: t('schedule.nights'), flex: 1.5, cell: (row) => weekdaysText(row.weekdays) },
    {
      title: t('schedule.plannedTimes'),
      width: 150,
      cell: times,
      sortBy: (row) => row.plannedStart,
    },
    {
      title: t('schedule.endsOn'),
      wideOnly: true,
      cell: (row) => (row.endsOn ? format.date(row.endsOn) : t('schedule.noEnd')),
      sortBy: (row) => row.endsOn,
    },
  ];

  return (
    <>
      <QueryView query={patterns}>
        {(rows) => (
          <DataTable
            label={t('schedule.patterns')}
            rows={rows}
            rowKey={(row) => row.id}
            columns={columns}
            initialSort={{ column: 0 }}
            onOpen={setEditing}
            phoneRow={(row) => ({
              title: row.routeName,
              subtitle: [row.userName, weekdaysText(row.weekdays), times(row)].join(' · '),
            })}
            searchLabel={t('schedule.searchPatterns')}
            searchText={(row) => `${row.routeName} ${row.userName}`}
            empty={
              <EmptyState
                icon="repeat"
                title={t('schedule.noPatternsTitle')}
                message={t('schedule.noPatternsMessage')}
              />
            }
          />
        )}
      </QueryView>
      {editing && <PatternSheet pattern={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
