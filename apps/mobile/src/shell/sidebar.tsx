import { Link, usePathname } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type PressableProps,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useMe } from '../runtime';
import { Icon, Logo, radius, Row, space, Stack, target, Text, useTheme } from '../ui';
import { destinationOf, useEntries, useMenus, type Entry } from './entries';
import { EntryCount } from './entry-count';

export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sidebar } = useMenus();
  const name = destinationOf(usePathname());
  const current = useEntries().find((entry) => entry.name === name)?.under ?? name;
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('shell.menu')}
      edges={['top', 'bottom', 'left']}
      style={[styles.sidebar, { backgroundColor: colors.sign }]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo size={28} />
        <Text variant="heading" color="onSign">
          {t('common.appName')}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.entries}>
        {sidebar.map(({ title = '', entries }) => (
          <Fragment key={title}>
            <Text variant="label" color="onSignMuted" style={styles.heading}>
              {title}
            </Text>
            {entries.map((entry) => (
              <EntryLink key={entry.name} entry={entry} current={entry.name === current} />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <AccountLink current={current === 'settings'} />
    </SafeAreaView>
  );
}

function EntryLink({ entry, current }: { entry: Entry; current: boolean }): ReactNode {
  return (
    <Link href={entry.path} dismissTo={entry.tab} asChild>
      <Sign current={current} shape={styles.entry}>
        <Icon name={entry.icon} size={18} color={current ? 'accent' : 'onSignMuted'} />
        <Text
          variant="strong"
          color={current ? 'ink' : 'onSign'}
          numberOfLines={1}
          style={styles.grow}
        >
          {entry.label}
        </Text>
        <EntryCount entry={entry} />
      </Sign>
    </Link>
  );
}

function AccountLink({ current }: { current: boolean }): ReactNode {
  const { t } = useTranslation();
  const { user, organisation } = useMe();
  return (
    <Link href="/settings" aria-label={`${t('navigation.settings')}, ${user.displayName}`} asChild>
      <Sign current={current} shape={styles.account}>
        <Icon name="settings" size={18} color={current ? 'accent' : 'onSignMuted'} />
        <Stack grow gap="none">
          <Text variant="label" color={current ? 'ink' : 'onSign'} numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="caption" color={current ? 'muted' : 'onSignMuted'} numberOfLines={1}>
            {organisation.name}
          </Text>
        </Stack>
      </Sign>
    </Link>
  );
}

/** The current entry takes the page's colour and runs into it. `Link` hands in the other props. */
function Sign({
  current,
  shape,
  ...link
}: PressableProps & { current: boolean; shape: ViewStyle }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      {...link}
      aria-current={current ? 'page' : undefined}
      style={({ hovered, pressed }) => [
        styles.sign,
        shape,
        { outlineColor: current ? colors.accent : colors.onSign },
        (hovered || pressed) && { backgroundColor: `${colors.onSign}1F` },
        current && { backgroundColor: colors.ground },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 236 },
  brand: { paddingHorizontal: space.lg + space.xs, paddingTop: space.lg },
  entries: { flexGrow: 1 },
  heading: { flexShrink: 0, marginTop: space.sm, paddingHorizontal: space.lg + space.xs },
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginLeft: space.sm,
    paddingHorizontal: space.md,
    borderTopLeftRadius: radius,
    borderBottomLeftRadius: radius,
    outlineOffset: -2,
  },
  // An admin's entries close up to fit a laptop's screen.
  entry: { flexGrow: 1, minHeight: 28, maxHeight: target.regular },
  account: { minHeight: target.regular + space.xs, marginVertical: space.sm },
  grow: { flex: 1 },
});
