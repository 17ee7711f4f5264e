import type { ChannelInput } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useHasRole } from '../../runtime';
import { EmptyState, Screen, Section, useAttempt, type Action } from '../../ui';
import { ListAndDetail, useSelection } from '../../widgets/list-and-detail';
import { PersonSheet } from '../../widgets/person-sheet';
import { ChannelList } from './channel-list';
import { channelAudience, channelName } from './channel-name';
import { Reconnecting } from './chat-connection';
import { Conversation } from './conversation';
import { useChannel } from './queries';
import { TeamSheet } from './team-sheet';
import { useTeamEditor } from './use-team-editor';

function ChannelPane({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const channel = useChannel(id);
  const { edit, sheet } = useTeamEditor(channel);
  return (
    <>
      {channel && (
        <Section
          title={channelName(t, channel)}
          aside={channelAudience(t, channel)}
          action={edit}
        />
      )}
      <Conversation id={id} />
      {sheet}
    </>
  );
}

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { chat, userId } = useAccount();
  const attempt = useAttempt();
  const [id, open] = useSelection('/chat');
  const [starting, setStarting] = useState<ChannelInput['kind'] | null>(null);
  const close = (): void => setStarting(null);
  const start = async (input: ChannelInput): Promise<void> =>
    open((await chat.createChannel(input)).id);
  const newTeam: Action = { label: t('chat.newTeam'), onPress: () => setStarting('team') };

  return (
    <Screen
      fill
      title={t('navigation.chat')}
      actions={useHasRole('supervisor') ? [newTeam] : []}
      mainAction={{
        label: t('chat.newMessage'),
        icon: 'pencil',
        onPress: () => setStarting('direct'),
      }}
    >
      <Reconnecting />
      <ListAndDetail
        list={<ChannelList currentId={id} onOpen={open} />}
        detail={
          id ? (
            <ChannelPane id={id} />
          ) : (
            <EmptyState
              icon="message-square"
              title={t('chat.choose')}
              message={t('chat.chooseHint')}
            />
          )
        }
      />
      {starting === 'team' && (
        <TeamSheet onSave={(team) => start({ kind: 'team', ...team })} onClose={close} />
      )}
      {starting === 'direct' && (
        <PersonSheet
          title={t('chat.newMessage')}
          except={userId}
          onPick={(other) => attempt(start({ kind: 'direct', memberIds: [userId, other] }))}
          onClose={close}
        />
      )}
    </Screen>
  );
}
