import { useStore } from 'zustand';
import { useAccount } from '../../runtime';

export function useNoticeSeenAt(): string | null {
  return useStore(useAccount().privacyNotice.seenAt);
}
