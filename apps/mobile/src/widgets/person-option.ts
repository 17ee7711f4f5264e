import type { Person } from '@ronde/contract';
import type { TFunction } from 'i18next';
import type { Option } from '../ui';

export function personOption(t: TFunction, { id, displayName, role, active }: Person): Option {
  return {
    value: id,
    label: displayName,
    detail: active ? t(`vocabulary.role.${role}`) : t('vocabulary.deactivated'),
  };
}
