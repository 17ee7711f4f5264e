import { userInput, type User, type UserInput } from '@ronde/contract';
import { ROLES } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useApi, useLanguage, useMe, useWrite } from '../../runtime';
import { ChoiceField, Columns, Facts, FormSheet, TextField, useToast, useZodForm } from '../../ui';
import { languageOptions } from '../../widgets/language-options';
import type { OpenSheet } from './use-user-actions';
import { ACCOUNT_QUERIES } from './use-users';

interface Props {
  user?: User;
  /** A new account leads on to its invitation, or to its activation code. */
  onClose: (next?: OpenSheet) => void;
}

export function EmployeeSheet({ user, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const toast = useToast();
  const [language] = useLanguage();
  const isSelf = useMe().user.id === user?.id;

  const save = useWrite(async (body: UserInput): Promise<OpenSheet | undefined> => {
    const { email } = body;
    if (user) {
      await api.updateUser({ params: { id: user.id }, body });
      return undefined;
    }
    return email
      ? { kind: 'invite', ...(await api.invite({ body: { ...body, email } })) }
      : { kind: 'code', user: await api.createUser({ body }) };
  }, ACCOUNT_QUERIES);

  const form = useZodForm({
    schema: userInput,
    defaults: user ?? {
      displayName: '',
      email: '',
      phone: '',
      employeeCode: '',
      role: 'employee',
      language,
    },
    async submit(values) {
      onClose(await save.mutateAsync(values));
      if (user) toast(t('common.saved'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={user?.displayName ?? t('employees.inviteTitle')}
      submitLabel={
        user
          ? undefined
          : t(form.watch('email') ? 'employees.sendInvite' : 'employees.addWithoutEmail')
      }
      onClose={() => onClose()}
    >
      <TextField form={form} name="displayName" kind="name" label={t('common.name')} />
      <TextField
        form={form}
        name="email"
        kind="email"
        optional
        label={t('common.email')}
        hint={t('employees.emailHint')}
      />
      <ChoiceField
        form={form}
        name="role"
        inline
        disabled={isSelf}
        label={t('employees.role')}
        hint={isSelf ? t('employees.ownRole') : t(`employees.roleHint.${form.watch('role')}`)}
        options={ROLES.map((value) => ({ value, label: t(`vocabulary.role.${value}`) }))}
      />
      <Columns min={220} gap="lg">
        <TextField
          form={form}
          name="phone"
          kind="phone"
          optional
          label={t('employees.phone')}
          hint={t('employees.phoneHint')}
        />
        <TextField
          form={form}
          name="employeeCode"
          kind="code"
          optional={!user}
          label={t('signIn.employeeCode')}
          hint={t(user ? 'employees.codeHint' : 'employees.newCodeHint')}
        />
      </Columns>
      <ChoiceField
        form={form}
        name="language"
        inline
        label={t('settings.language')}
        options={languageOptions(t)}
      />
      {user && (
        <Facts
          items={[
            {
              label: t('privacy.fact'),
              value: user.noticeSeenAt ? format.date(user.noticeSeenAt) : t('privacy.notYet'),
            },
          ]}
        />
      )}
    </FormSheet>
  );
}
