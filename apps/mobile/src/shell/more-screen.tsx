import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../runtime';
import { ListRow, Screen, Section, Stack } from '../ui';
import { useMenus } from './entries';
import { EntryRow } from './entry-row';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, organisation } = useMe();
  const { more } = useMenus();
  return (
    <Screen
      narrow
      title={t('navigation.more')}
      subtitle={`${user.displayName} · ${organisation.name}`}
    >
      <View>
        <Stack gap="lg">
          {more.map(({ title, entries }) => {
            const rows = entries.map((entry) => <EntryRow key={entry.name} entry={entry} />);
            return title ? (
              <Section key={title} title={title}>
                {rows}
              </Section>
            ) : (
              <View key="untitled">{rows}</View>
            );
          })}
        </Stack>
        <ListRow
          title={t('navigation.settings')}
          icon="settings"
          onPress={() => router.navigate('/settings')}
        />
        <ListRow
          title={t('navigation.privacy')}
          icon="shield"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </Screen>
  );
}
