import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boxedTextScale, Count, Icon, space, Text, Touchable, useTheme } from '../ui';
import { destinationOf, useMenus, useEntryCount, type Entry } from './entries';

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tabs } = useMenus();
  const open = destinationOf(state.routes[state.index]?.name ?? '');
  const current = tabs.some(({ name }) => name === open) ? open : 'more';
  return (
    <View
      role="navigation"
      aria-label={t('shell.menu')}
      style={[
        styles.bar,
        { backgroundColor: colors.ground, borderColor: colors.rule, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map((entry) => (
          <Tab key={entry.name} entry={entry} current={entry.name === current} />
        ))}
      </View>
    </View>
  );
}

function Tab({ entry, current }: { entry: Entry; current: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useEntryCount(entry);
  const color = current ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={current}
      onPress={() => router.navigate(entry.path)}
      style={[styles.tab, current && { borderColor: colors.accent }]}
    >
      <Icon name={entry.icon} size={24} color={color} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={boxedTextScale}>
        {entry.name === 'dashboard' ? t('shell.dashboardTab') : entry.label}
      </Text>
      <View style={styles.count}>
        <Count value={count} tone={entry.countTone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', marginTop: -1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 62,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  count: { position: 'absolute', top: 2, left: '50%', marginLeft: space.sm },
});
