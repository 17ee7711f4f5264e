import { channelChanges, type Channel, type ChannelChanges } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useApi, useHasRole } from '../../runtime';
import { FormSheet, MultiPickerField, TextField, useZodForm, type Action } from '../../ui';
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

/** The way to edit this channel, if this person may, and the sheet that it opens. */
export function useTeamEditor(channel?: Channel): { edit?: Action; sheet?: ReactNode } {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const api = useApi();
  const supervises = useHasRole('supervisor');
  const [editing, setEditing] = useState(false);
  if (!supervises || channel?.kind !== 'team' || channel.everyone) return {};
  return {
    edit: { label: t('chat.editTeam'), icon: 'users', onPress: () => setEditing(true) },
    sheet: editing && (
      <TeamSheet
        channel={channel}
        onSave={(body) => api.updateChannel({ params: channel, body }).then(chat.catchUp)}
        onClose={() => setEditing(false)}
      />
    ),
  };
}
