import { Redirect, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenHidden, useHasOpenSheet } from '../ui';
import { destinationOf, useEntries } from './entries';

/** The sidebar adds to the stack all night long, and what lies deep in it should stop polling. */
const MOST_KEPT_BEHIND = 2;

/** A rule may tell employees of an alert, and only the server knows whom it told. */
const UNGUARDED = ['index', '(tabs)', '+not-found', 'alerts/[id]'];

interface Props {
  route: { key: string; name: string };
  children: ReactNode;
}

/** For a navigator's `screenLayout`. It acts at once when a role or a module changes. */
export function guarded({ route, children }: Props): ReactElement {
  return <Guard route={route}>{children}</Guard>;
}

/**
 * In a browser, the keyboard carries on from the top of a screen that has just opened, or whose
 * sheet has closed and taken the row that opened it away.
 */
function useKeyboardFocus(isInFront: boolean): RefObject<(View & HTMLElement) | null> {
  const screen = useRef<View & HTMLElement>(null);
  const hasOpenSheet = useHasOpenSheet();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isInFront || document.querySelector('[aria-modal]')) return;
    if (!screen.current?.contains(document.activeElement)) screen.current?.focus();
  }, [isInFront, hasOpenSheet]);
  return screen;
}

function Guard({ route, children }: Props): ReactNode {
  const entries = useEntries();
  const isFocused = useIsFocused();
  const screen = useKeyboardFocus(isFocused);
  const isBuried = useNavigationState(
    ({ type, routes }) =>
      type === 'stack' &&
      routes.slice(0, -1 - MOST_KEPT_BEHIND).some(({ key }) => key === route.key),
  );

  if (!UNGUARDED.includes(route.name)) {
    const name = destinationOf(route.name);
    if (!name) throw new Error(`shell/navigation.ts does not say who may open "${route.name}".`);
    if (!entries.some((entry) => entry.name === name)) return <Redirect href="/" />;
  }
  if (isBuried) return null;

  // A browser would let the keyboard reach a tab that is only covered.
  const isHidden = Platform.OS === 'web' && !isFocused;
  return (
    <View ref={screen} tabIndex={-1} style={[styles.screen, isHidden && styles.hidden]}>
      <ScreenHidden value={isHidden}>{children}</ScreenHidden>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  hidden: { display: 'none' },
});
