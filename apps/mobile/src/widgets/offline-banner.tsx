import { SECOND } from '@ronde/rules';
import { router, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState, useOutbox } from '../features/shifts/queries';
import { useHasRole } from '../runtime';
import { Banner } from '../ui';

const GOOD_NEWS_LASTS = 6 * SECOND;

const openUnsent = (): void => router.navigate('/unsent');

/** What the server doesn't have yet, and what it refused. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const online = useAccountState((account) => account.online);
  const stalled = useOutbox((outbox) => outbox.stalled);
  const pending = useOutbox((outbox) => outbox.pending.length);
  const refused = useOutbox((outbox) => outbox.refused.length);
  const listIsOpen = usePathname() === '/unsent';
  const offline = !online || stalled;
  // A supervisor has a louder banner for the connection itself.
  const isNews = !useHasRole('supervisor') || pending > 0;

  // A backlog is counted down to 0 in plain view, so that nobody wonders where it went.
  const [backlog, setBacklog] = useState(false);
  if (offline && pending > 0 && !backlog) setBacklog(true);
  const cleared = backlog && !offline && pending === 0;
  useEffect(() => {
    if (!cleared) return;
    const timer = setTimeout(() => setBacklog(false), GOOD_NEWS_LASTS);
    return () => clearTimeout(timer);
  }, [cleared]);

  return (
    <>
      {offline && isNews && (
        <Banner
          flush
          compact
          tone="wait"
          icon="cloud-off"
          title={t('outbox.offline', { pending })}
          action={listIsOpen ? undefined : { label: t('outbox.title'), onPress: openUnsent }}
        />
      )}
      {!offline && backlog && (
        <Banner
          flush
          compact
          tone="good"
          icon="cloud-upload"
          title={t('outbox.online', { pending })}
        />
      )}
      {refused > 0 && !listIsOpen && (
        <Banner
          flush
          tone="wait"
          title={t('outbox.refusedCount', { count: refused })}
          action={{ label: t('outbox.seeWhy'), onPress: openUnsent }}
        />
      )}
    </>
  );
}
