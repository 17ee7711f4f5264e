import type { Thread, UnsentMessage } from '@ronde/client';
import { messageInput, type Channel, type Message } from '@ronde/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Button, EmptyState, List, space, Stack, useAttempt } from '../../ui';
import { Composer } from '../../widgets/composer';
import { InboxView } from './inbox-view';
import { MessageRow, UnsentRow } from './message-row';
import { useInbox } from './queries';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
const NO_THREAD: Thread = { messages: [], earlier: null };

/** A message counts as read once it has been on a screen that someone is looking at. */
function useMarkRead({ id, unread, lastNumber }: Channel, thread?: Thread): void {
  const { chat, foreground } = useAccount();
  const inHand = useStore(foreground);
  const isShown = useIsFocused() && inHand && thread?.messages.at(-1)?.number === lastNumber;
  useEffect(() => {
    if (isShown && unread > 0) chat.markRead(id, lastNumber);
  }, [chat, id, isShown, unread, lastNumber]);
}

function EarlierButton({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const load = useMutation({ mutationFn: useAccount().chat.loadEarlier });
  return (
    <Button
      variant="quiet"
      icon="history"
      label={t('chat.earlier')}
      loading={load.isPending}
      onPress={() => attempt(load.mutateAsync(channelId))}
    />
  );
}

interface MessagesProps {
  channelId: string;
  thread: Thread;
  unsent: UnsentMessage[];
}

function Messages({ channelId, thread: { messages, earlier }, unsent }: MessagesProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Message | UnsentMessage>>(null);
  const lastUnsent = unsent.at(-1);
  useEffect(() => {
    if (lastUnsent) list.current?.scrollToEnd({ animated: false });
  }, [lastUnsent]);

  if (messages.length + unsent.length === 0)
    return (
      <EmptyState
        icon="message-square"
        title={t('chat.noMessages')}
        message={t('chat.noMessagesHint')}
      />
    );
  return (
    <List
      ref={list}
      role="log"
      aria-label={t('chat.messages')}
      data={[...messages, ...unsent]}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      ListHeaderComponent={earlier === null ? null : <EarlierButton channelId={channelId} />}
      renderItem={({ item, index }) =>
        'number' in item ? (
          <MessageRow message={item} previous={messages[index - 1]} />
        ) : (
          <UnsentRow message={item} />
        )
      }
    />
  );
}

function OpenChannel({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const { id } = channel;
  const thread = useInbox(({ threads }) => threads[id]);
  const unsent = useStore(chat.unsent).filter(({ channelId }) => channelId === id);
  useEffect(() => chat.watch(id), [chat, id]);
  useMarkRead(channel, thread);
  return (
    <Stack grow gap="sm" style={{ paddingBottom: space.md }}>
      <Stack grow>
        <InboxView data={thread ?? (unsent.length > 0 ? NO_THREAD : undefined)}>
          {(shown) => <Messages channelId={id} thread={shown} unsent={unsent} />}
        </InboxView>
      </Stack>
      <Composer
        about={id}
        label={t('chat.write')}
        sendLabel={t('common.send')}
        schema={messageInput.shape.body}
        onSend={(body) => chat.send(id, body)}
      />
    </Stack>
  );
}

export function Conversation({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <InboxView data={useInbox(({ channels }) => channels)}>
      {(channels) => {
        const channel = channels.find((one) => one.id === id);
        if (channel) return <OpenChannel key={id} channel={channel} />;
        return <EmptyState icon="lock" title={t('chat.notYours')} message={t('chat.chooseHint')} />;
      }}
    </InboxView>
  );
}
