import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from './contexts';

/** For a screen that is drawn from the phone's snapshot. */
export function useRefreshOnFocus(): void {
  const { refresh } = useAccount();
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
}
