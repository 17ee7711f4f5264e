import { passwordChange } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useMe } from '../../runtime';
import {
  Facts,
  FormSheet,
  ListRow,
  Section,
  Text,
  TextField,
  useToast,
  useZodForm,
} from '../../ui';
import { NewPasswordField } from '../../widgets/new-password-field';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { user, organisation } = useMe();
  const [changing, setChanging] = useState(false);
  return (
    <Section title={t('settings.account')}>
      <Facts
        items={[
          ...(user.email ? [{ label: t('common.email'), value: user.email }] : []),
          { label: t('signIn.organisation'), value: organisation.slug },
          { label: t('signIn.employeeCode'), value: user.employeeCode },
        ]}
      />
      <ListRow
        icon="key-round"
        title={t('settings.changePassword')}
        onPress={() => setChanging(true)}
      />
      {changing && <PasswordSheet onClose={() => setChanging(false)} />}
    </Section>
  );
}

function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const form = useZodForm({
    schema: passwordChange,
    defaults: { currentPassword: '', newPassword: '' },
    async submit(body) {
      await api.changePassword({ body });
      onClose();
      toast(t('settings.passwordChanged'));
    },
  });
  return (
    <FormSheet form={form} title={t('settings.changePassword')} onClose={onClose}>
      <Text color="muted">{t('settings.changePasswordHint')}</Text>
      <TextField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('settings.currentPassword')}
      />
      <NewPasswordField form={form} name="newPassword" />
    </FormSheet>
  );
}
