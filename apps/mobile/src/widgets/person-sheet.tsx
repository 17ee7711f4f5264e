import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../features/employees/queries';
import { PickerSheet } from '../ui';
import { personOption } from './person-option';
import { usePickerStatus } from './use-picker-status';

interface Props {
  title: string;
  /** Someone not to offer. */
  except?: string | null;
  onPick: (userId: string) => unknown;
  onClose: () => void;
}

/** Picks a colleague in one press, and closes. */
export function PersonSheet({ title, except, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const people = usePeople();
  const options = (people.data ?? [])
    .filter(({ id, active }) => active && id !== except)
    .map((person) => personOption(t, person));
  return (
    <PickerSheet
      {...usePickerStatus(people)}
      title={title}
      options={options}
      onClose={onClose}
      onPick={({ value }) => {
        onClose();
        onPick(value);
      }}
    />
  );
}
