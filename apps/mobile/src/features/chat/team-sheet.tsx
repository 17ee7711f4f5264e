import { channelInput, channelTitle, type ChannelInput } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime';
import { FormSheet, MultiPickerField, TextField, useZodForm } from '../../ui';
import { usePickerStatus } from '../../widgets/use-picker-status';
import { usePeople } from '../employees/queries';

const schema = channelInput.extend({ title: channelTitle });

interface Props {
  onCreate: (input: ChannelInput) => Promise<unknown>;
  onClose: () => void;
}

export function TeamSheet({ onCreate, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const people = usePeople();
  const form = useZodForm({
    schema,
    defaults: { kind: 'team', title: '', memberIds: [] },
    submit: (input) => onCreate(input).then(onClose),
  });
  const colleagues = (people.data ?? []).filter(({ id, active }) => active && id !== userId);
  return (
    <FormSheet
      form={form}
      title={t('chat.newTeam')}
      submitLabel={t('chat.createTeam')}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('common.name')} />
      <MultiPickerField
        {...usePickerStatus(people)}
        form={form}
        name="memberIds"
        label={t('chat.members')}
        options={colleagues.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
    </FormSheet>
  );
}
