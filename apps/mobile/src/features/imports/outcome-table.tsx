import type { ImportKind, ImportResult } from '@ronde/contract';
import { groupBy } from '@ronde/rules';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText, useFormat } from '../../i18n';
import { ChoiceField, DataTable, EmptyState, type Column, type IconName } from '../../ui';

const OUTCOMES = ['created', 'updated', 'unchanged', 'skipped'] as const;
type Outcome = (typeof OUTCOMES)[number];
type Skipped = ImportResult['skipped'][number];
type FileRow = Skipped | Pick<Skipped, 'row' | 'label'>;

const ICONS: Record<Outcome, IconName> = {
  created: 'plus',
  updated: 'pencil',
  unchanged: 'check',
  skipped: 'circle-alert',
};

/** The file's rows by what becomes of them. It opens on the skipped ones, which need a look. */
export function OutcomeTable({
  kind,
  result,
}: {
  kind: ImportKind;
  result: ImportResult;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const accepted = useMemo(
    () => groupBy(result.rows ?? [], ({ outcome }) => outcome),
    [result.rows],
  );
  const rowsOf = (outcome: Outcome): FileRow[] =>
    outcome === 'skipped' ? result.skipped : (accepted.get(outcome) ?? []);
  const present = OUTCOMES.filter((outcome) => rowsOf(outcome).length > 0);
  const [shown, setShown] = useState(present.includes('skipped') ? 'skipped' : present[0]);
  if (!shown)
    return (
      <EmptyState
        icon="file-spreadsheet"
        title={t('imports.noRows')}
        message={t('imports.noRowsHint')}
      />
    );

  const reasonOf = (row: FileRow): string | undefined =>
    'code' in row ? (problemText(t, row.code, row.details) ?? row.reason) : undefined;
  const columns: Column<FileRow>[] = [
    { title: t('imports.row'), width: 96, cell: ({ row }) => row },
    { title: t(`imports.subject.${kind}`), strong: true, cell: ({ label }) => label },
    ...(shown === 'skipped' ? [{ title: t('common.reason'), cell: reasonOf }] : []),
  ];
  return (
    <>
      <ChoiceField
        inline
        hideLabel
        label={t('imports.show')}
        value={shown}
        onChange={setShown}
        options={present.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`imports.outcome.${value}`, {
            count: rowsOf(value).length,
            number: format.number(rowsOf(value).length),
          }),
        }))}
      />
      <DataTable
        key={shown}
        label={t(`imports.kind.${kind}`)}
        rows={rowsOf(shown)}
        rowKey={({ row }) => String(row)}
        columns={columns}
        phoneRow={(row) => ({
          title: row.label,
          subtitle: [t('imports.rowNumber', { row: row.row }), reasonOf(row)]
            .filter(Boolean)
            .join(' · '),
        })}
      />
    </>
  );
}
