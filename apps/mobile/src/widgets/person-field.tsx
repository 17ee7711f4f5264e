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
};

/** Picks a colleague, by user id. */
export function PersonField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const query = usePeople();
  const people = query.data ?? [];
  const { filter = ({ active }: Person) => active } = props;
  const value: unknown = props.form ? props.form.getValues(props.name) : props.value;

  const toOption = (person: Person): Option => personOption(t, person);
  return (
    <PickerField
      {...props}
      {...usePickerStatus(query)}
      icon="user"
      options={people.filter(filter).map(toOption)}
      initialOption={people.filter(({ id }) => id === value).map(toOption)[0]}
    />
  );
}
