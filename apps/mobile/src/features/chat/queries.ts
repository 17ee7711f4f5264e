import type { InboxState } from '@ronde/client';
import type { Channel } from '@ronde/contract';
import { sumBy } from '@ronde/rules';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';

export function useInbox<Part>(select: (inbox: InboxState) => Part): Part {
  return useStore(useAccount().chat.state, select);
}

export function useUnreadCount(): number {
  return useInbox(({ channels = [] }) => sumBy(channels, ({ unread }) => unread));
}

export function useChannel(id: string): Channel | undefined {
  return useInbox(({ channels }) => channels?.find((channel) => channel.id === id));
}
