import type { Person } from '@ronde/contract';
import type { TFunction } from 'i18next';
import type { Option } from '../ui';

function standingOf(t: TFunction, { role, active, joined }: Person): string {
  if (!active) return t('vocabulary.deactivated');
  return t(joined ? `vocabulary.role.${role}` : 'vocabulary.notJoined');
}

export function personOption(t: TFunction, person: Person): Option {
  return { value: person.id, label: person.displayName, detail: standingOf(t, person) };
}
