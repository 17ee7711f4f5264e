import { ApiError, createApi } from '@ronde/client';
import { passwordChoice, type LinkHolder } from '@ronde/contract';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../runtime';
import { Banner, Button, QueryView, SubmitButton, Text, useZodForm } from '../../ui';
import { NewPasswordField } from '../../widgets/new-password-field';
import { Entrance } from './entrance';
import { LinkDestination, SignedInWarning } from './link-extras';
import { ServerForm } from './server-form';
import { useServerUrl, useSignIn } from './use-sign-in';

const CALLS = { invite: 'acceptInvite', reset: 'resetPassword' } as const;
const schema = passwordChoice.pick({ password: true });

interface MailedLink {
  purpose: keyof typeof CALLS;
  token: string;
  serverUrl: string;
}

export function InviteScreen(): ReactNode {
  return <LinkScreen purpose="invite" />;
}

export function ResetPasswordScreen(): ReactNode {
  return <LinkScreen purpose="reset" />;
}

function LinkScreen({ purpose }: Pick<MailedLink, 'purpose'>): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const serverUrl = useServerUrl();
  return serverUrl ? <CheckedLink link={{ purpose, token, serverUrl }} /> : <ServerForm />;
}

function CheckedLink({ link }: { link: MailedLink }): ReactNode {
  const { t } = useTranslation();
  const { fetch } = useServices();
  const { serverUrl, ...body } = link;
  const holder = useQuery({
    queryKey: ['link', link],
    queryFn: () => createApi({ serverUrl, fetch }).checkLink({ body }),
    gcTime: 0,
  });
  const isSpent = holder.error instanceof ApiError && holder.error.status === 400;

  return (
    <Entrance title={t(`signIn.linkTitle.${link.purpose}`)}>
      {isSpent ? (
        <>
          <Banner tone="wait" title={t('problems.link_expired')} />
          <Button
            variant="primary"
            large
            label={t('signIn.submit')}
            onPress={() => router.replace('/sign-in')}
          />
          <Button
            variant="quiet"
            label={t('signIn.newLink')}
            onPress={() => router.replace('/forgot-password')}
          />
        </>
      ) : (
        <QueryView query={holder}>{(data) => <PasswordForm link={link} holder={data} />}</QueryView>
      )}
    </Entrance>
  );
}

function PasswordForm({ link, holder }: { link: MailedLink; holder: LinkHolder }): ReactNode {
  const { t } = useTranslation();
  const { purpose, token, serverUrl } = link;
  const signIn = useSignIn(serverUrl);
  const form = useZodForm({
    schema,
    defaults: { password: '' },
    async submit({ password }) {
      await signIn((api, device) => api[CALLS[purpose]]({ body: { token, password, ...device } }));
      router.dismissTo('/');
    },
  });
  return (
    <>
      <Text color="muted">{t(`signIn.linkIntro.${purpose}`, { replace: holder })}</Text>
      {!form.submitting && <SignedInWarning />}
      <NewPasswordField form={form} name="password" />
      <SubmitButton form={form} label={t('signIn.saveAndSignIn')} />
      <LinkDestination serverUrl={serverUrl} />
    </>
  );
}
