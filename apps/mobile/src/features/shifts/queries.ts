import type { AccountState, NightState, OutboxState, PlaceIndex } from '@ronde/client';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useErrorText } from '../../i18n';
import { useAccount, useServices } from '../../runtime';
import { useToast } from '../../ui';

/** The signed-in person's shift, routes and progress. It needs no network. */
export function useNight<Part>(select: (night: NightState) => Part): Part {
  return useStore(useAccount().night.state, select);
}

export function useOutbox<Part>(select: (outbox: OutboxState) => Part): Part {
  return useStore(useAccount().outbox.state, select);
}

export function useAccountState<Part>(select: (account: AccountState) => Part): Part {
  return useStore(useAccount().state, select);
}

/** The buildings, rooms and stickers that the phone holds. */
export function usePlaces(): PlaceIndex {
  return useAccountState(({ places }) => places);
}

/** Runs an action of the night, and says whether it was saved. A failure is felt and shown. */
export function useRecord(): (action: () => unknown, success?: string) => Promise<boolean> {
  const { haptics } = useServices();
  const toast = useToast();
  const errorText = useErrorText();
  return useCallback(
    async (action, success) => {
      try {
        await action();
      } catch (error) {
        haptics.buzz('failed');
        toast(errorText(error), { danger: true });
        return false;
      }
      haptics.buzz('saved');
      if (success) toast(success);
      return true;
    },
    [haptics, toast, errorText],
  );
}
