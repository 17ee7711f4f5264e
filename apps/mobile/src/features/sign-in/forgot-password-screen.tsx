import { accountNames, type AccountName } from '@ronde/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useClient } from '../../runtime';
import { Banner, Button, goBack, SubmitButton, useZodForm } from '../../ui';
import { Entrance } from './entrance';
import { methodOf, NameFields, type NameValues } from './name-fields';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const [latest] = useStore(client.state, (state) => state.people);
  const [method, setMethod] = useState(methodOf(latest));
  const [answer, setAnswer] = useState<{ canSend: boolean }>();
  const form = useZodForm<NameValues, AccountName>({
    schema: accountNames[method],
    defaults: { email: '', organisation: latest?.organisation.slug ?? '', employeeCode: '' },
    submit: async (body) => setAnswer(await client.publicApi().requestPasswordReset({ body })),
  });

  return (
    <Entrance
      title={t('signIn.forgotTitle')}
      intro={answer ? undefined : t(`signIn.forgotIntro.${method}`)}
    >
      {answer ? (
        <Banner
          tone={answer.canSend ? 'good' : 'wait'}
          title={t(answer.canSend ? `signIn.sent.${method}` : 'signIn.cannotSend')}
          message={t(answer.canSend ? `signIn.sentHint.${method}` : 'signIn.askAdmin')}
        />
      ) : (
        <>
          <NameFields form={form} method={method} onMethod={setMethod} />
          <SubmitButton form={form} label={t('common.send')} />
        </>
      )}
      {answer && method === 'byEmployeeCode' && (
        <Button
          variant="primary"
          large
          label={t('signIn.haveCode')}
          onPress={() => router.replace('/activate')}
        />
      )}
      <Button variant="quiet" label={t('signIn.back')} onPress={() => goBack('/sign-in')} />
    </Entrance>
  );
}
