import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { EmptyState, QueryView, Section } from '../../ui';
import { ChannelTable } from '../../widgets/alerts/channel-table';
import { useRecipients } from './queries';

export function Recipients({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('alerts.told')}>
      <QueryView compact query={useRecipients(alertId)}>
        {(recipients) =>
          recipients.length === 0 ? (
            <EmptyState
              compact
              tone="wait"
              icon="bell-off"
              title={t('alerts.nobodyTold')}
              message={t('alerts.nobodyToldHint')}
            />
          ) : (
            <ChannelTable
              label={t('alerts.told')}
              people={recipients.map(({ role, toldAt, ...person }) => ({
                ...person,
                detail: `${t(`vocabulary.role.${role}`)} · ${format.time(toldAt)}`,
              }))}
            />
          )
        }
      </QueryView>
    </Section>
  );
}
