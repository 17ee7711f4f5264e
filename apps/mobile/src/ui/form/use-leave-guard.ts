import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { goBack } from '../screen-header';
import { useConfirmDiscard } from './use-confirm-discard';

/** Asks before a screen with unsaved changes is left. Returns the way back that does not ask. */
export function useLeaveGuard(unsaved: boolean): (fallback: string) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [exit, setExit] = useState<{ take: () => void }>();
  const guarding = unsaved && !exit;

  // In an effect, so that the guard has lifted by then.
  useEffect(() => exit?.take(), [exit]);

  usePreventRemove(guarding, ({ data }) => {
    void confirmDiscard().then(
      (discard) => discard && setExit({ take: () => navigation.dispatch(data.action) }),
    );
  });

  // Another screen can't be kept from opening over this one, so "Keep editing" comes back from it.
  useEffect(() => {
    if (!guarding) return;
    return navigation.addListener('blur', () => {
      void confirmDiscard().then((discard) => discard || router.back());
    });
  }, [guarding, navigation, confirmDiscard]);

  useEffect(() => {
    if (!guarding || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [guarding]);

  return (fallback) => setExit({ take: () => goBack(fallback) });
}
