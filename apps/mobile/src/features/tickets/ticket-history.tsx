import type { TicketChange } from '@ronde/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { ListRow, Section } from '../../ui';

function describe(t: TFunction, { kind, status, assigneeName: name }: TicketChange): string {
  if (kind === 'status')
    return t('tickets.change.status', { status: t(`tickets.status.${status}`) });
  if (kind !== 'assigneeId') return t(`tickets.change.${kind}`);
  return name === null ? t('tickets.change.unassigned') : t('tickets.change.assigned', { name });
}

export function TicketHistory({ history }: { history: TicketChange[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('tickets.history')}>
      {[...history].reverse().map((change) => (
        <ListRow
          key={change.id}
          title={describe(t, change)}
          subtitle={`${change.actorName} · ${format.dateTime(change.at)}`}
        />
      ))}
    </Section>
  );
}
