import { router, useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useNotices } from '../overlay/notices';
import { goBack } from '../screen-header';
import { useConfirmDiscard } from './use-confirm-discard';

/** Asks before a screen with unsaved changes is left. Returns the way back that does not ask. */
export function useLeaveGuard(unsaved: boolean): (fallback: string) => void {
  const navigation = useNavigation();
  const notices = useNotices();
  const isFocused = useIsFocused();
  const confirmDiscard = useConfirmDiscard();
  const [exit, setExit] = useState<{ take: () => void }>();
  const guarding = unsaved && !exit;

  const askThen = useCallback(
    (take: () => void) => void confirmDiscard().then((discard) => discard && setExit({ take })),
    [confirmDiscard],
  );

  // In an effect, so that the guard has lifted by then.
  useEffect(() => exit?.take(), [exit]);

  usePreventRemove(guarding, ({ data }) => askThen(() => navigation.dispatch(data.action)));

  // Only the sidebar asks. An alert opens over the form at once, and Back finds the form as it was.
  useEffect(() => {
    if (!guarding || !isFocused) return;
    notices.setState({ askThenOpen: (path) => askThen(() => router.replace(path)) });
    return () => notices.setState({ askThenOpen: undefined });
  }, [guarding, isFocused, notices, askThen]);

  useEffect(() => {
    if (!guarding || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [guarding]);

  return (fallback) => setExit({ take: () => goBack(fallback) });
}

/** How a menu must open a path while a guarded screen has unsaved changes; otherwise undefined. */
export function useGuardedOpening(): ((path: string) => void) | undefined {
  return useStore(useNotices(), ({ askThenOpen }) => askThenOpen);
}
