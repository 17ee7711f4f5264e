import { channelChanges, type Channel, type ChannelChanges } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime';
import { FormSheet, MultiPickerField, TextField, useZodForm } from '../../ui';
import { usePickerStatus } from '../../widgets/use-picker-status';
import { usePeople } from '../employees/queries';

interface Props {
  /** Left out, a new one is made. */
  channel?: Channel;
  onSave: (team: ChannelChanges) => Promise<unknown>;
  onClose: () => void;
}

export function TeamSheet({ channel, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const people = usePeople();
  const form = useZodForm({
    schema: channelChanges,
    defaults: {
      title: channel?.title ?? '',
      memberIds: channel?.memberIds.filter((id) => id !== userId) ?? [],
    },
    submit: (team) => onSave(team).then(onClose),
  });
  const colleagues = (people.data ?? []).filter(
    ({ id, active }) => id !== userId && (active || channel?.memberIds.includes(id)),
  );
  return (
    <FormSheet
      form={form}
      title={t(channel ? 'chat.editTeam' : 'chat.newTeam')}
      submitLabel={channel ? undefined : t('chat.createTeam')}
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
