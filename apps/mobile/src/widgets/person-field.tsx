import type { Person } from '@ronde/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../features/employees/queries';
import { useErrorText } from '../i18n';
import { PickerField, type FieldProps, type Option } from '../ui';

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
  const errorText = useErrorText();
  const { data: people = [], isLoading, error } = usePeople();
  const { filter = ({ active }: Person) => active } = props;
  const value: unknown = props.form ? props.form.getValues(props.name) : props.value;

  const toOption = ({ id, displayName, role, active }: Person): Option => ({
    value: id,
    label: displayName,
    detail: active ? t(`vocabulary.role.${role}`) : t('vocabulary.deactivated'),
  });
  return (
    <PickerField
      {...props}
      icon="user"
      options={people.filter(filter).map(toOption)}
      initialOption={people.filter(({ id }) => id === value).map(toOption)[0]}
      loading={isLoading}
      emptyText={error ? errorText(error) : undefined}
    />
  );
}
