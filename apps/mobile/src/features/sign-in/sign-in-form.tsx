import { ApiError, type KnownPerson } from '@ronde/client';
import { accountNames, anyPassword, type Credentials } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../runtime';
import { Button, Chips, Row, Stack, SubmitButton, Text, TextField, useZodForm } from '../../ui';
import { methodOf, NameFields, type NameValues } from './name-fields';
import { useSignIn } from './use-sign-in';

/** `people` have used this phone before, and need only their password. */
export function SignInForm({ people }: { people: KnownPerson[] }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const signIn = useSignIn();
  const [method, setMethod] = useState(methodOf(people[0]));
  const [pickedId, setPickedId] = useState('');
  const picked = people.find(({ user }) => user.id === pickedId);
  const blank = {
    email: '',
    organisation: people[0]?.organisation.slug ?? '',
    employeeCode: '',
    password: '',
  };

  const form = useZodForm<NameValues & { password: string }, Credentials>({
    schema: accountNames[method].extend({ password: anyPassword }),
    defaults: blank,
    submit: (credentials) =>
      signIn((api, { deviceKey }) => api.login({ body: { ...credentials, deviceKey } })),
    describeError: (error) =>
      error instanceof ApiError && error.status < 500 ? undefined : t('signIn.unavailable'),
  });

  function pick(userId: string): void {
    const person = people.find(({ user }) => user.id === userId);
    if (!person) return;
    const { email, employeeCode } = person.user;
    setPickedId(userId);
    setMethod(methodOf(person));
    form.setFocus('password');
    form.reset({
      email: email ?? '',
      organisation: person.organisation.slug,
      employeeCode,
      password: '',
    });
  }

  function forget(): void {
    client.forget(pickedId);
    form.reset(blank);
  }

  return (
    <>
      {people.length > 0 && (
        <Stack gap="xs">
          <Row justify="space-between">
            <Text variant="strong">{t('signIn.knownPeople')}</Text>
            {picked?.pending === 0 && (
              <Button variant="quiet" label={t('signIn.forget')} onPress={forget} />
            )}
          </Row>
          <Chips
            large
            label={t('signIn.knownPeople')}
            options={people.map(({ user }) => ({
              value: user.id,
              label: user.displayName,
              icon: 'user',
            }))}
            value={pickedId}
            onChange={pick}
          />
        </Stack>
      )}
      <NameFields form={form} method={method} onMethod={setMethod} />
      <TextField form={form} name="password" kind="password" label={t('common.password')} />
      <SubmitButton form={form} label={t('signIn.submit')} />
    </>
  );
}
