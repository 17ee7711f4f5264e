import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '../screen-header';
import { useConfirmDiscard } from './use-confirm-discard';

/** Asks before a screen with unsaved changes is left. Returns the way back that does not ask. */
export function useLeaveGuard(unsaved: boolean): (fallback: string) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [leavingFor, setLeavingFor] = useState<string>();

  usePreventRemove(unsaved && leavingFor === undefined, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  // In an effect, so that the guard has lifted by then.
  useEffect(() => {
    if (leavingFor !== undefined) goBack(leavingFor);
  }, [leavingFor]);

  return setLeavingFor;
}
