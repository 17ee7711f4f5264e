import { useClient, useServices } from '@ronde/mobile/src/runtime';
import { Icon, space, target, Text, Touchable, useIsDesk, useTheme } from '@ronde/mobile/src/ui';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dock } from './dock';
import { Sections } from './sections';

/** Holds `open`, `folded`, or `hidden` for tests and screenshots. */
const STATE_KEY = 'dev-panel';
const OPEN_WIDTH = 280;

/** Puts the stand-ins' panel beside the app, or under it on a narrow screen. */
export function DevFrame({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const beside = useIsDesk();
  const [state, setState] = useState(storage.get(STATE_KEY) ?? (beside ? 'open' : 'folded'));
  const client = useClient();
  useEffect(() => void Object.assign(globalThis, { client, router }), [client]);
  if (state === 'hidden') return children;

  const isOpen = state === 'open';
  function toggle(): void {
    const next = isOpen ? 'folded' : 'open';
    setState(next);
    storage.set(STATE_KEY, next);
  }

  const panel = (
    <View
      role="complementary"
      aria-label="Stand-ins"
      style={[
        styles.grow,
        beside && styles.edge,
        { backgroundColor: colors.ground, borderColor: colors.rule },
      ]}
    >
      <Touchable
        aria-label="Stand-ins"
        aria-expanded={isOpen}
        fill="waitSoft"
        onPress={toggle}
        style={[styles.handle, !isOpen && styles.grow]}
      >
        <Icon name="wrench" color="wait" />
        {(isOpen || !beside) && (
          <Text variant="strong" color="wait" style={styles.grow}>
            Stand-ins
          </Text>
        )}
        {isOpen && <Icon name={beside ? 'chevron-left' : 'chevron-down'} color="wait" />}
      </Touchable>
      {isOpen && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sections}>
          <Sections />
        </ScrollView>
      )}
    </View>
  );
  const openSize = beside ? OPEN_WIDTH : Math.round(height / 3);
  return (
    <Dock panel={panel} beside={beside} size={isOpen ? openSize : target.regular}>
      {children}
    </Dock>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  edge: { borderRightWidth: 1 },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.regular,
    paddingHorizontal: space.md,
  },
  sections: { gap: space.lg, padding: space.md },
});
