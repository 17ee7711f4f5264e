import type { ListedUser } from '@ronde/contract';
import { ROLES } from '@ronde/rules';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Chips, DataTable, EmptyState, type Column } from '../../ui';
import { useUserActions, type OpenSheet } from './use-user-actions';
import { UserStatus } from './user-status';

const VIEWS = {
  current: ({ active }) => active,
  waiting: ({ active, joined }) => active && !joined,
  left: ({ active }) => !active,
} satisfies Record<string, (user: ListedUser) => boolean>;
type View = keyof typeof VIEWS;

interface Props {
  users: ListedUser[];
  open: (sheet: OpenSheet) => void;
}

export function EmployeeTable({ users, open }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useUserActions(open);
  const [view, setView] = useState<View>('current');
  const rows = useMemo(() => users.filter(VIEWS[view]), [users, view]);
  const roleOf = ({ role }: ListedUser): string => t(`vocabulary.role.${role}`);

  const columns: Column<ListedUser>[] = [
    {
      title: t('common.name'),
      strong: true,
      flex: 4,
      cell: (user) => user.displayName,
      sortBy: (user) => user.displayName,
    },
    {
      title: t('employees.role'),
      width: 140,
      cell: roleOf,
      sortBy: (user) => ROLES.indexOf(user.role),
    },
    {
      title: t('employees.code'),
      width: 104,
      cell: (user) => user.employeeCode,
      sortBy: (user) => user.employeeCode,
    },
    {
      title: t('employees.contact'),
      wideOnly: true,
      flex: 5,
      cell: (user) => user.email ?? format.phone(user.phone ?? '—'),
      sortBy: (user) => user.email,
    },
    {
      title: t('privacy.column'),
      wideOnly: true,
      width: 128,
      cell: ({ noticeSeenAt }) => (noticeSeenAt ? format.date(noticeSeenAt) : t('privacy.notYet')),
      sortBy: (user) => user.noticeSeenAt,
    },
    {
      title: t('common.status'),
      flex: 4,
      cell: (user) => <UserStatus user={user} />,
      sortBy: (user) => Number(user.joined),
    },
  ];
  const options = (Object.keys(VIEWS) as View[]).map((value) => ({
    value,
    label: `${t(`employees.views.${value}`)} · ${users.filter(VIEWS[value]).length}`,
  }));

  return (
    <DataTable
      label={t('navigation.employees')}
      rows={rows}
      rowKey={({ id }) => id}
      columns={columns}
      phoneRow={(user) => ({
        title: user.displayName,
        subtitle: `${roleOf(user)} · ${user.employeeCode}`,
        children: <UserStatus user={user} />,
      })}
      searchText={(user) =>
        [user.displayName, user.employeeCode, user.email, user.phone, roleOf(user)].join(' ')
      }
      filters={
        <Chips label={t('common.status')} options={options} value={view} onChange={setView} />
      }
      empty={
        <EmptyState
          icon="users"
          title={t('employees.nobody')}
          message={t('employees.nobodyHint')}
        />
      }
      onOpen={(user) => open({ kind: 'form', user })}
      actions={actions}
    />
  );
}
