import type { Replacement } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../i18n';
import { DataTable, DateRangeField, EmptyState, QueryView, Text, type Column } from '../../ui';
import { useReplacementUndo } from '../../widgets/planning/use-replacement-undo';
import { useReplacements } from './queries';

export function ReplacementTable(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const around = { from: addDays(today, -29), to: addDays(today, 29) };
  const [range, setRange] = useState(around);
  const replacements = useReplacements(range);
  const { actionsFor } = useReplacementUndo();

  const presets = [
    { ...around, label: t('replacements.around') },
    { ...around, to: today, label: t('ui.range.last30') },
    { ...around, from: today, label: t('replacements.coming') },
  ];
  const columns: Column<Replacement>[] = [
    {
      title: t('common.date'),
      width: 130,
      strong: true,
      cell: (row) => format.day(row.date),
      sortBy: (row) => row.date,
    },
    { title: t('common.route'), cell: (row) => row.routeName, sortBy: (row) => row.routeName },
    {
      title: t('replacements.absent'),
      flex: 1.2,
      cell: (row) => (
        <>
          <Text>{row.absentName}</Text>
          {row.reason ? (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {row.reason}
            </Text>
          ) : null}
        </>
      ),
      sortBy: (row) => row.absentName,
    },
    {
      title: t('replacements.substitute'),
      cell: (row) => row.substituteName,
      sortBy: (row) => row.substituteName,
    },
  ];

  return (
    <QueryView query={replacements}>
      {(rows) => (
        <DataTable
          label={t('replacements.title')}
          rows={rows}
          rowKey={(row) => row.id}
          columns={columns}
          actions={actionsFor}
          phoneRow={(row) => ({
            title: t('replacements.summary', {
              substitute: row.substituteName,
              absent: row.absentName,
            }),
            subtitle: [format.day(row.date), row.routeName, row.reason].filter(Boolean).join(' · '),
          })}
          searchLabel={t('replacements.search')}
          searchText={(row) => `${row.routeName} ${row.absentName} ${row.substituteName}`}
          filters={
            <DateRangeField
              hideLabel
              label={t('common.period')}
              presets={presets}
              value={range}
              onChange={setRange}
            />
          }
          empty={
            <EmptyState
              icon="arrow-left-right"
              title={t('replacements.emptyTitle')}
              message={t('replacements.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
