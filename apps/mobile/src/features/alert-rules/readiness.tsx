import type { Alert, AlertReadiness } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Banner, ListRow, Section } from '../../ui';
import { ChannelTable } from '../../widgets/alerts/channel-table';

export function Responders({ responders }: Pick<AlertReadiness, 'responders'>): ReactNode {
  const { t } = useTranslation();
  const unreachable = responders.filter(
    ({ channels }) => !Object.values(channels).includes('ready'),
  );
  const people = responders.map(
    ({ userId, name, role, joined, channels: { push, mail, sms } }) => ({
      userId,
      name,
      detail: t(joined ? `vocabulary.role.${role}` : 'vocabulary.notJoined'),
      channels: { push: { state: push }, mail: { state: mail }, sms: { state: sms } },
    }),
  );
  return (
    <Section gap="md" title={t('alertRules.reach.title')} hint={t('alertRules.reach.hint')}>
      {unreachable.length > 0 && (
        <Banner
          tone="wait"
          icon="bell-off"
          title={t('alertRules.reach.unreachable', {
            names: unreachable.map(({ name }) => name).join(', '),
          })}
        />
      )}
      <ChannelTable label={t('alertRules.reach.title')} people={people} />
    </Section>
  );
}

function LastDrill({ drill }: { drill: Alert }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, raisedAt, acknowledgedAt, handledByName: name } = drill;
  const duration =
    acknowledgedAt && format.duration((Date.parse(acknowledgedAt) - Date.parse(raisedAt)) / MINUTE);
  return (
    <ListRow
      icon={duration ? 'badge-check' : 'hourglass'}
      title={
        duration
          ? t('alertRules.drill.answered', { name, duration })
          : t('alertRules.drill.waiting')
      }
      subtitle={t('alertRules.drill.last', { time: format.dateTime(raisedAt) })}
      onPress={() => router.push(`/alerts/${id}`)}
    />
  );
}

export function Drill({ lastDrill }: Pick<AlertReadiness, 'lastDrill'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Section gap="md" title={t('alerts.kind.drill')} hint={t('alertRules.drill.hint')}>
      {lastDrill && <LastDrill drill={lastDrill} />}
    </Section>
  );
}
