import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, useIsWide } from '../../ui';
import { channelAudience, channelName } from './channel-name';
import { Reconnecting } from './chat-connection';
import { ChatScreen } from './chat-screen';
import { Conversation } from './conversation';
import { useChannel } from './queries';
import { useTeamEditor } from './use-team-editor';

export function ChannelScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const channel = useChannel(id);
  const { edit, sheet } = useTeamEditor(channel);
  if (useIsWide()) return <ChatScreen />;
  return (
    <Screen
      fill
      back="/chat"
      title={channel ? channelName(t, channel) : t('navigation.chat')}
      subtitle={channel && channelAudience(t, channel)}
      actions={edit && [edit]}
    >
      <Reconnecting />
      <Conversation id={id} />
      {sheet}
    </Screen>
  );
}
