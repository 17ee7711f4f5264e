import type { Account } from '@ronde/client';
import { activation } from '@ronde/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Facts, goBack, SubmitButton, TextField, useZodForm } from '../../ui';
import { NewPasswordField } from '../../widgets/new-password-field';
import { Entrance } from './entrance';
import { LinkDestination, SignedInWarning } from './link-extras';
import { ServerForm } from './server-form';
import { useServerUrl, useSignIn } from './use-sign-in';

export function ActivateScreen(): ReactNode {
  const serverUrl = useServerUrl();
  const [account, setAccount] = useState<Account>();
  if (account) return <Activated account={account} />;
  return serverUrl ? <ActivationForm serverUrl={serverUrl} onDone={setAccount} /> : <ServerForm />;
}

function ActivationForm({
  serverUrl,
  onDone,
}: {
  serverUrl: string;
  onDone: (account: Account) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { employee = '', code = '' } = useLocalSearchParams<{ employee?: string; code?: string }>();
  const signIn = useSignIn(serverUrl);
  const form = useZodForm({
    schema: activation,
    defaults: { employeeCode: employee, code, password: '' },
    submit: async (values) =>
      onDone(await signIn((api, device) => api.activate({ body: { ...values, ...device } }))),
  });
  return (
    <Entrance title={t('signIn.activateTitle')} intro={t('signIn.activateIntro')}>
      {!form.submitting && <SignedInWarning />}
      <TextField form={form} name="employeeCode" kind="code" label={t('signIn.employeeCode')} />
      <TextField form={form} name="code" kind="code" label={t('signIn.activationCode')} />
      <NewPasswordField form={form} name="password" />
      <SubmitButton form={form} label={t('signIn.saveAndSignIn')} />
      <LinkDestination serverUrl={serverUrl} />
      <Button variant="quiet" label={t('signIn.back')} onPress={() => goBack('/sign-in')} />
    </Entrance>
  );
}

function Activated({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { user, organisation } = account.state.getState();
  return (
    <Entrance title={t('signIn.welcome', { name: user.displayName })} intro={t('signIn.nextTime')}>
      <Facts
        items={[
          { label: t('signIn.organisation'), value: organisation.slug },
          { label: t('signIn.employeeCode'), value: user.employeeCode },
        ]}
      />
      <Button
        variant="primary"
        large
        label={t('common.continue')}
        onPress={() => router.dismissTo('/')}
      />
    </Entrance>
  );
}
