import type { RoomLabel } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '../i18n';
import { useRooms } from '../features/places/queries';
import { PickerField, type FieldProps, type Option } from '../ui';
import { describeRoom } from './room-sign';
import { usePickerStatus } from './use-picker-status';

type Props<Values extends FieldValues> = FieldProps<Values, string, string | null> & {
  buildingId?: string;
  /** The room that the field starts with, which may not be among the first that load. */
  initialRoom?: RoomLabel;
  noneLabel?: string;
};

export function RoomField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const { query, loadMore } = useRooms({ buildingId: props.buildingId, search });
  const toOption = (room: RoomLabel): Option => ({
    value: room.id,
    plate: room.roomNumber,
    ...describeRoom(room, format),
  });
  return (
    <PickerField
      {...props}
      {...usePickerStatus(query)}
      options={query.data?.map(toOption) ?? []}
      initialOption={props.initialRoom && toOption(props.initialRoom)}
      onSearch={setSearch}
      onEndReached={loadMore}
    />
  );
}
