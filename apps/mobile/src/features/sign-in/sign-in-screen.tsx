import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { problemText } from '../../i18n';
import { useClient } from '../../runtime';
import { Banner, Button, goBack, Stack } from '../../ui';
import { Entrance } from './entrance';
import { ServerForm } from './server-form';
import { SignInForm } from './sign-in-form';

/** Only a path inside the app: the link that carries it may come from anyone. */
function pathIn(next: unknown): string {
  return typeof next === 'string' && /^\/[a-z]/.test(next) && !next.startsWith('/sign-in')
    ? next
    : '/';
}

/** Not `Redirect`: when a session runs out mid-shift the app is still underneath, and must not open twice. */
function Enter({ path }: { path: string }): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo(path), [path]));
  return null;
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { next } = useLocalSearchParams();
  const { account, serverUrl, people, signedOutBecause } = useStore(useClient().state);
  const [changingServer, setChangingServer] = useState(false);

  if (account && !account.state.getState().expired) return <Enter path={pathIn(next)} />;
  if (!serverUrl || changingServer) return <ServerForm onDone={() => setChangingServer(false)} />;

  const reason = problemText(t, account ? 'unauthenticated' : (signedOutBecause ?? ''));
  return (
    <Entrance title={t('signIn.title')}>
      {reason && <Banner tone="wait" icon="log-out" title={reason} />}
      {people
        .filter(({ pending }) => pending > 0)
        .map(({ user: { id, displayName: name }, pending: count, sending }) => (
          <Banner
            key={id}
            tone="wait"
            icon="cloud-upload"
            title={t('signIn.waiting', { name, count })}
            message={t(sending && !account ? 'signIn.waitsForSignal' : 'signIn.waitsForSignIn', {
              name,
            })}
          />
        ))}
      <SignInForm people={people.filter((person) => person.serverUrl === serverUrl)} />
      <Stack gap="none">
        <Button
          variant="quiet"
          label={t('signIn.forgot')}
          onPress={() => router.push('/forgot-password')}
        />
        <Button
          variant="quiet"
          label={t('signIn.haveCode')}
          onPress={() => router.push('/activate')}
        />
        {account && (
          <Button variant="quiet" label={t('signIn.backToShift')} onPress={() => goBack('/home')} />
        )}
        {Platform.OS !== 'web' && (
          <Button
            variant="quiet"
            icon="server"
            label={t('signIn.server', { serverUrl })}
            onPress={() => setChangingServer(true)}
          />
        )}
      </Stack>
    </Entrance>
  );
}
