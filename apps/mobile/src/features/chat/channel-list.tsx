import type { Channel } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat, useNow } from '../../i18n';
import { useAccount } from '../../runtime';
import { Count, List, ListRow, Stack, Status, Text, useHasLargeText } from '../../ui';
import { channelName } from './channel-name';
import { InboxView } from './inbox-view';
import { useInbox } from './queries';

interface Props {
  currentId?: string;
  onOpen: (id: string) => void;
}

/** The whole team first, then the latest to speak. */
function inOrder(channels: Channel[]): Channel[] {
  const spokeAt = ({ lastMessage }: Channel): number =>
    lastMessage ? Date.parse(lastMessage.sentAt) : 0;
  return [...channels].sort(
    (a, b) => Number(b.everyone) - Number(a.everyone) || spokeAt(b) - spokeAt(a),
  );
}

function ChannelRow({ channel, currentId, onOpen }: Props & { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const { userId, chat } = useAccount();
  const { id, kind, lastMessage, unread } = channel;
  const hasFailed = useStore(chat.unsent, (unsent) =>
    unsent.some(({ channelId, failed }) => channelId === id && failed),
  );

  function preview(): string {
    if (!lastMessage) return t('chat.noMessages');
    const { senderId, senderName, body } = lastMessage;
    if (senderId === userId) return `${t('chat.said', { name: t('chat.you') })} ${body}`;
    return kind === 'direct' ? body : `${t('chat.said', { name: senderName })} ${body}`;
  }

  return (
    <ListRow
      icon={kind === 'direct' ? 'user' : 'users'}
      title={channelName(t, channel)}
      current={id === currentId}
      onPress={() => onOpen(id)}
      subtitle={
        <Text variant="caption" color={unread > 0 ? 'ink' : 'muted'} numberOfLines={2}>
          {preview()}
        </Text>
      }
      trailing={
        lastMessage && (
          <Stack gap="xs" align={hasLargeText ? 'flex-start' : 'flex-end'}>
            <Text variant="caption" color="muted">
              {format.age(lastMessage.sentAt, now)}
            </Text>
            <Count value={unread} />
          </Stack>
        )
      }
    >
      {hasFailed && <Status tone="wait" label={t('chat.notSent')} />}
    </ListRow>
  );
}

export function ChannelList(props: Props): ReactNode {
  const unsent = useStore(useAccount().chat.unsent);
  // Someone who opens a conversation and writes nothing leaves no trace in the other's list.
  const isListed = ({ id, kind, lastNumber }: Channel): boolean =>
    kind === 'team' ||
    lastNumber > 0 ||
    id === props.currentId ||
    unsent.some(({ channelId }) => channelId === id);
  return (
    <InboxView data={useInbox(({ channels }) => channels)}>
      {(channels) => (
        <List
          data={inOrder(channels.filter(isListed))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ChannelRow channel={item} {...props} />}
        />
      )}
    </InboxView>
  );
}
