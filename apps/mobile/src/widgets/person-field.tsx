import type { Person } from '@ronde/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../features/employees/queries';
import { PickerField, type FieldProps, type Option } from '../ui';
import { personOption } from './person-option';
import { usePickerStatus } from './use-picker-status';

type Props<Values extends FieldValues> = FieldProps<Values, string, string | null> & {
  /** Adds a first choice that stands for null: "Everyone", "Nobody". */
  noneLabel?: string;
  placeholder?: string;
  /** Who may be picked. By default, all who have not left. */
  filter?: (person: Person) => boolean;
  /** Why someone is a poor choice, by user id. They go last, and free cleaners first. */
  drawbacks?: ReadonlyMap<string, string>;
};

/** Picks a colleague, by user id. */
export function PersonField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const query = usePeople();
  const people = query.data ?? [];
  const { drawbacks, filter = ({ active }: Person) => active } = props;
  const value: unknown = props.form ? props.form.getValues(props.name) : props.value;

  function toOption(person: Person): Option {
    const option = personOption(t, person);
    return { ...option, detail: drawbacks?.get(person.id) ?? option.detail };
  }
  function rank({ id, role, joined }: Person): number {
    if (!drawbacks) return 0;
    if (drawbacks.has(id) || !joined) return 2;
    return role === 'employee' ? 0 : 1;
  }
  return (
    <PickerField
      {...props}
      {...usePickerStatus(query)}
      icon="user"
      options={people
        .filter(filter)
        .sort((a, b) => rank(a) - rank(b))
        .map(toOption)}
      initialOption={people.filter(({ id }) => id === value).map(toOption)[0]}
    />
  );
}
