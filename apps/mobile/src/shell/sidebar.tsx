import { Link, usePathname } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  type PressableProps,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useMe } from '../runtime';
import {
  Count,
  Icon,
  Logo,
  radius,
  Row,
  space,
  Stack,
  target,
  Text,
  useGuardedOpening,
  useTheme,
} from '../ui';
import { destinationOf, useEntries, useMenus, useEntryCount, type Entry } from './entries';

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
  const count = useEntryCount(entry);
  if (entry.onlyWithCount && count === 0) return null;
  return (
    <Link href={entry.path} asChild>
      <Sign path={entry.path} current={current} shape={styles.entry}>
        <Icon name={entry.icon} size={18} color={current ? 'accent' : 'onSignMuted'} />
        <Text
          variant={current ? 'strong' : 'body'}
          color={current ? 'ink' : 'onSign'}
          numberOfLines={1}
          style={styles.grow}
        >
          {entry.label}
        </Text>
        <Count value={count} tone={entry.countTone} />
      </Sign>
    </Link>
  );
}

function AccountLink({ current }: { current: boolean }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  return (
    <Link href="/settings" asChild>
      <Sign path="/settings" current={current} shape={styles.account}>
        <Icon name="settings" size={18} color={current ? 'accent' : 'onSignMuted'} />
        <Stack grow gap="none">
          <Text variant="label" color={current ? 'ink' : 'onSign'} numberOfLines={1}>
            {t('navigation.settings')}
          </Text>
          <Text variant="caption" color={current ? 'muted' : 'onSignMuted'} numberOfLines={1}>
            {user.displayName}
          </Text>
        </Stack>
      </Sign>
    </Link>
  );
}

/** The current entry takes the page's colour and runs into it. `Link` hands in the other props. */
function Sign({
  path,
  current,
  shape,
  ...link
}: PressableProps & { path: string; current: boolean; shape: ViewStyle }): ReactNode {
  const { colors } = useTheme();
  const askThenOpen = useGuardedOpening();
  return (
    <Pressable
      {...link}
      onPress={(event) => {
        if (!askThenOpen) return link.onPress?.(event);
        event.preventDefault();
        askThenOpen(path);
      }}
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
  brand: { paddingHorizontal: space.lg + space.xs, paddingTop: space.lg, paddingBottom: space.xs },
  entries: { flexGrow: 1 },
  heading: {
    flexShrink: 0,
    marginTop: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.lg + space.xs,
  },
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
