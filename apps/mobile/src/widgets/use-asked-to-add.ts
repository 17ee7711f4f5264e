import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Whether the link to this screen said `?add=1`. It says so once, so that a reload opens no form. */
export function useAskedToAdd(): boolean {
  const asked = useLocalSearchParams<{ add?: string }>().add !== undefined;
  // The router itself refuses until the first screen has mounted, and this may be that screen.
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  useEffect(() => {
    if (asked) navigation.setParams({ add: undefined });
  }, [asked, navigation]);
  return asked;
}
