import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

/** Whether the link to this screen said `?add=1`. It says so once, so that a reload opens no form. */
export function useAskedToAdd(): boolean {
  const asked = useLocalSearchParams<{ add?: string }>().add !== undefined;
  useEffect(() => {
    if (asked) router.setParams({ add: undefined });
  }, [asked]);
  return asked;
}
