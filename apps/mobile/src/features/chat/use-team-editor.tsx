import type { Channel } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useApi, useHasRole } from '../../runtime';
import type { Action } from '../../ui';
import { TeamSheet } from './team-sheet';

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
