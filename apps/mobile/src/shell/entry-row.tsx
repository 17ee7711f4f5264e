import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Count, ListRow } from '../ui';
import { useEntryCount, type Entry } from './entries';

export function EntryRow({ entry, subtitle }: { entry: Entry; subtitle?: string }): ReactNode {
  const count = useEntryCount(entry);
  if (entry.onlyWithCount && count === 0) return null;
  return (
    <ListRow
      title={entry.label}
      subtitle={subtitle}
      icon={entry.icon}
      trailing={<Count value={count} tone={entry.countTone} />}
      onPress={() => router.navigate(entry.path)}
    />
  );
}
