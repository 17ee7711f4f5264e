import type { ListedUser } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiPickerField, Sheet, Text } from '../../ui';
import { usePrintSlips } from './use-print-slips';
import { canTakeCode } from './use-users';
import { isUndelivered } from './user-status';

function hasNoWayIn(user: ListedUser): boolean {
  const { joined, invitation } = user;
  return !joined && (!invitation || invitation.state === 'expired' || isUndelivered(user));
}

export function SlipsSheet({
  users,
  onClose,
}: {
  users: ListedUser[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const print = usePrintSlips();
  const eligible = users.filter(canTakeCode);
  const stranded = eligible.filter(hasNoWayIn);
  const [userIds, setUserIds] = useState(stranded.map(({ id }) => id));
  return (
    <Sheet
      title={t('employees.printSlips')}
      onClose={onClose}
      mainAction={{
        label:
          userIds.length > 0
            ? t('employees.makeSlips', { count: userIds.length })
            : t('employees.printSlips'),
        icon: 'printer',
        disabled: userIds.length === 0,
        loading: print.isPending,
        onPress: async () => (await print.mutateAsync(userIds)) && onClose(),
      }}
    >
      <Text>{t('employees.slipsIntro')}</Text>
      <MultiPickerField
        icon="users"
        label={t('employees.slipsFor')}
        hint={t(stranded.length > 0 ? 'employees.slipsForHint' : 'employees.noSlipNeeded')}
        options={eligible.map(({ id, displayName, employeeCode }) => ({
          value: id,
          label: displayName,
          detail: employeeCode,
        }))}
        value={userIds}
        onChange={setUserIds}
      />
    </Sheet>
  );
}
