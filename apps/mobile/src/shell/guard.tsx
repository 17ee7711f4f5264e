import { Redirect, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenHidden } from '../ui';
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

function Guard({ route, children }: Props): ReactNode {
  const entries = useEntries();
  const isFocused = useIsFocused();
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
    <View style={[styles.screen, isHidden && styles.hidden]}>
      <ScreenHidden value={isHidden}>{children}</ScreenHidden>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, hidden: { display: 'none' } });
