import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { BackgroundAccess } from '../../ports/background';
import { useServices } from '../../runtime';

/** Whether the watch may run with the screen locked, and the way to ask for that. */
export function useBackgroundAccess(): [BackgroundAccess | undefined, () => Promise<void>] {
  const { background } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['background-access'],
    queryFn: background.getAccess,
    refetchOnWindowFocus: 'always',
  });
  const request = useCallback(async () => {
    // Where the system has no prompt to show, the warning simply stays.
    await background.requestAccess().catch(() => undefined);
    await refetch();
  }, [background, refetch]);
  return [data, request];
}
