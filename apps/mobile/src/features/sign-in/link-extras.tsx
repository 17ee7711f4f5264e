import { useUnstableGlobalHref } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '../../runtime';
import { Banner, Button, Text } from '../../ui';

/** A browser offers to hand the link, with its server, to the phone app, which names that server. */
export function LinkDestination({ serverUrl }: { serverUrl: string }): ReactNode {
  const { t } = useTranslation();
  const href = useUnstableGlobalHref();
  if (Platform.OS !== 'web') {
    return (
      <Text variant="caption" color="muted" align="center">
        {t('signIn.server', { serverUrl })}
      </Text>
    );
  }
  const link = new URL(`ronde:/${href}`);
  link.searchParams.set('server', serverUrl);
  return (
    <Button icon="smartphone" label={t('signIn.openApp')} onPress={() => location.assign(link)} />
  );
}

export function SignedInWarning(): ReactNode {
  const { t } = useTranslation();
  const name = useStore(
    useClient().state,
    ({ account }) => account?.state.getState().user.displayName,
  );
  return (
    name !== undefined && (
      <Banner tone="wait" icon="user" title={t('signIn.willSignOut', { name })} />
    )
  );
}
