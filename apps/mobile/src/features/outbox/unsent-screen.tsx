import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime';
import { EmptyState, List, Screen, Section, Stack } from '../../ui';
import { useOutbox } from '../shifts/queries';
import { EntryRow } from './entry-row';

/** What is on this phone and not on the server: waiting to go, or refused. */
export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { pending, refused } = useOutbox((state) => state);
  const sendNow = { label: t('outbox.sendNow'), onPress: () => outbox.flush() };

  const headings = (
    <Stack gap="xl">
      {refused.length > 0 && (
        <Section
          title={t('outbox.refused')}
          hint={t('outbox.refusedHint')}
          action={{ label: t('common.clear'), onPress: () => outbox.dismissRefused() }}
        >
          {refused.map((entry) => (
            <EntryRow key={entry.item.id} entry={entry} />
          ))}
        </Section>
      )}
      {pending.length > 0 && (
        <Section
          title={t('outbox.pending')}
          aside={pending.length}
          hint={t('outbox.pendingHint')}
        />
      )}
    </Stack>
  );

  return (
    <Screen
      fill
      narrow
      back="/"
      title={t('outbox.title')}
      mainAction={pending.length > 0 ? { ...sendNow, icon: 'cloud-upload' } : undefined}
    >
      {pending.length + refused.length === 0 ? (
        <EmptyState
          tone="good"
          icon="circle-check"
          title={t('outbox.empty')}
          message={t('outbox.emptyHint')}
        />
      ) : (
        <List
          data={pending}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item }) => <EntryRow entry={item} />}
          ListHeaderComponent={headings}
        />
      )}
    </Screen>
  );
}
