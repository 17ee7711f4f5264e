import type { KnownPerson } from '@ronde/client';
import type { accountNames } from '@ronde/contract';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segmented, TextField, type Form } from '../../ui';

export type Method = keyof typeof accountNames;

export interface NameValues {
  email?: string;
  organisation?: string;
  employeeCode?: string;
}

export function methodOf(person?: KnownPerson): Method {
  return person && !person.user.email ? 'byEmployeeCode' : 'byEmail';
}

interface Props<Values extends FieldValues> {
  form: Form<Values>;
  method: Method;
  onMethod: (method: Method) => void;
}

/** Names an account, by its e-mail address or by organisation and employee code. */
export function NameFields<Values extends NameValues>({
  form,
  method,
  onMethod,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const bind = (name: keyof NameValues): { form: Form<Values>; name: Path<Values> } => ({
    form,
    name: name as Path<Values>,
  });
  // A form focuses its errors in the order in which it met the fields, and some of these show late.
  for (const name of ['email', 'organisation', 'employeeCode'] as const)
    form.register(bind(name).name);
  return (
    <>
      <Segmented<Method>
        label={t('signIn.method')}
        value={method}
        onChange={onMethod}
        options={[
          { value: 'byEmail', label: t('signIn.withEmail') },
          { value: 'byEmployeeCode', label: t('signIn.withoutEmail') },
        ]}
      />
      {method === 'byEmail' ? (
        <TextField {...bind('email')} kind="email" label={t('common.email')} />
      ) : (
        <>
          <TextField {...bind('organisation')} kind="verbatim" label={t('signIn.organisation')} />
          <TextField {...bind('employeeCode')} kind="code" label={t('signIn.employeeCode')} />
        </>
      )}
    </>
  );
}
