import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../ui';
import type { Entry } from './entries';
import { EntryCount } from './entry-count';

export function EntryRow({ entry, subtitle }: { entry: Entry; subtitle?: string }): ReactNode {
  return (
    <ListRow
      title={entry.label}
      subtitle={subtitle}
      icon={entry.icon}
      trailing={<EntryCount entry={entry} />}
      onPress={() => router.navigate(entry.path)}
    />
  );
}
