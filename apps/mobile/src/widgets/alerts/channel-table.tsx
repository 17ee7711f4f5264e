import { ALERT_CHANNELS, type AlertChannel, type AlertDelivery } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, Stack, Status, Text, type Column, type IconName, type Tone } from '../../ui';

interface ChannelState {
  state: AlertDelivery['state'] | 'ready';
  error?: string | null;
}

interface Person {
  userId: string;
  name: string;
  detail: string;
  channels: Partial<Record<AlertChannel, ChannelState>>;
}

const LOOKS: Record<ChannelState['state'], { tone: Tone; icon: IconName }> = {
  ready: { tone: 'good', icon: 'circle-check' },
  sent: { tone: 'good', icon: 'circle-check' },
  sending: { tone: 'wait', icon: 'hourglass' },
  retrying: { tone: 'danger', icon: 'refresh-cw' },
  failed: { tone: 'danger', icon: 'circle-x' },
  no_address: { tone: 'wait', icon: 'circle-alert' },
  not_set_up: { tone: 'neutral', icon: 'ban' },
};

function ChannelStatus({
  person,
  channel,
  named,
}: {
  person: Person;
  channel: AlertChannel;
  named?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const outcome = person.channels[channel];
  if (!outcome) return null;
  const { state, error } = outcome;
  const value = t(
    state === 'no_address' ? `alerts.noAddress.${channel}` : `alerts.delivery.${state}`,
  );
  const label = named ? t('ui.labelled', { label: t(`alerts.channel.${channel}`), value }) : value;
  return (
    <Stack gap="none">
      <Status {...LOOKS[state]} label={label} />
      {error ? (
        <Text variant="caption" color="muted">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

/** People by channel: whether each can be reached, or was. */
export function ChannelTable({ label, people }: { label: string; people: Person[] }): ReactNode {
  const { t } = useTranslation();
  const channels = ALERT_CHANNELS.filter((channel) =>
    people.some((person) => person.channels[channel]),
  );
  const columns: Column<Person>[] = [
    {
      title: t('common.name'),
      flex: 1.2,
      cell: ({ name, detail }) => (
        <Stack gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </Stack>
      ),
    },
    ...channels.map((channel) => ({
      title: t(`alerts.channel.${channel}`),
      cell: (person: Person) => <ChannelStatus person={person} channel={channel} />,
    })),
  ];
  return (
    <DataTable
      inline
      label={label}
      rows={people}
      rowKey={({ userId }) => userId}
      columns={columns}
      phoneRow={(person) => ({
        title: person.name,
        subtitle: person.detail,
        children: channels.map((channel) => (
          <ChannelStatus key={channel} named person={person} channel={channel} />
        )),
      })}
    />
  );
}
