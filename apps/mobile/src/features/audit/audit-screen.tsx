import type { AuditEntry } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../i18n';
import {
  DataTable,
  EmptyState,
  Facts,
  QueryView,
  Screen,
  Sheet,
  Text,
  type Column,
} from '../../ui';
import { FilterBar } from './filter-bar';
import { useAuditLog, type AuditFilters } from './queries';
import { useDetailText } from './use-detail-text';

export function AuditScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const detailText = useDetailText();
  const today = useToday();
  const [filters, setFilters] = useState<AuditFilters>({ from: addDays(today, -29), to: today });
  const [opened, setOpened] = useState<AuditEntry>();
  const { query, loadMore } = useAuditLog(filters);

  const when = ({ at }: AuditEntry): string => `${format.date(at)}, ${format.time(at)}`;
  const gist = ({ details }: AuditEntry): ReactNode =>
    details.length > 0 && (
      <Text variant="caption" color="muted" numberOfLines={2}>
        {details.map((detail) => t('audit.detail', detailText(detail))).join(' · ')}
      </Text>
    );

  const columns: Column<AuditEntry>[] = [
    { title: t('audit.when'), width: 176, cell: when },
    { title: t('audit.who'), flex: 3, cell: (entry) => entry.actorName },
    { title: t('audit.what'), flex: 4, strong: true, cell: (entry) => entry.summary },
    {
      title: t('audit.record'),
      flex: 4,
      cell: (entry) => <Text numberOfLines={2}>{entry.subject ?? '—'}</Text>,
    },
    { title: t('audit.details'), wideOnly: true, flex: 5, cell: gist },
  ];

  return (
    <Screen fill title={t('navigation.audit-log')} back="/organisation">
      <FilterBar filters={filters} onChange={setFilters} />
      <QueryView query={query}>
        {(entries) => (
          <DataTable
            label={t('navigation.audit-log')}
            rows={entries}
            rowKey={({ id }) => id}
            columns={columns}
            phoneRow={(entry) => ({
              title: entry.summary,
              subtitle: `${entry.actorName} · ${when(entry)}`,
              children: (
                <>
                  {entry.subject && <Text numberOfLines={2}>{entry.subject}</Text>}
                  {gist(entry)}
                </>
              ),
            })}
            onOpen={setOpened}
            onEndReached={loadMore}
            loadingMore={query.isFetchingNextPage}
            empty={
              <EmptyState
                icon="scroll-text"
                title={t('audit.empty.title')}
                message={t('audit.empty.message')}
              />
            }
          />
        )}
      </QueryView>
      {opened && (
        <Sheet title={opened.summary} onClose={() => setOpened(undefined)}>
          <Facts
            items={[
              { label: t('audit.who'), value: opened.actorName },
              { label: t('audit.when'), value: when(opened) },
              { label: t('audit.record'), value: opened.subject },
              ...opened.details.map(detailText),
            ]}
          />
        </Sheet>
      )}
    </Screen>
  );
}
