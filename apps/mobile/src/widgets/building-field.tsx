import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBuildings } from '../features/places/queries';
import { PickerField, type FieldProps } from '../ui';
import { usePickerStatus } from './use-picker-status';

type Props<Values extends FieldValues> = FieldProps<Values, string, string | null> & {
  noneLabel?: string;
};

export function BuildingField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const query = useBuildings();
  const options = (query.data ?? []).map(({ id, name, address }) => ({
    value: id,
    label: name,
    detail: address ?? undefined,
  }));
  return <PickerField {...props} {...usePickerStatus(query)} icon="building" options={options} />;
}
