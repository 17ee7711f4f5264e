import type { Ticket } from '@ronde/contract';
import { LIVE_STATUSES } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useApi, useHasRole, useWrite } from '../../runtime';
import { useAttempt, useConfirm, type Action } from '../../ui';
import { PersonSheet } from '../../widgets/person-sheet';
import { TicketSheet } from './ticket-sheet';
import { useMoves } from './use-moves';

interface TicketActions {
  /** The ticket's next step, if this person can take it. */
  main?: Action;
  others: Action[];
  /** Mount it: it is whichever sheet an action has opened. */
  sheet: ReactNode;
}

function useDelete(ticket: Ticket, onDeleted: () => void): Action | false {
  const { t } = useTranslation();
  const api = useApi();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const remove = useWrite(() => api.deleteTicket({ params: ticket }).then(onDeleted), ['tickets']);
  const question = {
    title: t('tickets.deleteQuestion'),
    message: t('tickets.deleteWarning'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  const onPress = async (): Promise<boolean> =>
    (await confirm(question)) && attempt(remove.mutateAsync(), t('tickets.deleted'));
  return useHasRole('admin') && { label: t('common.delete'), icon: 'trash', danger: true, onPress };
}

export function useTicketActions(ticket: Ticket, onDeleted: () => void): TicketActions {
  const { t } = useTranslation();
  const { api, userId } = useAccount();
  const supervises = useHasRole('supervisor');
  const attempt = useAttempt();
  const { start, finish, reopen, cancel } = useMoves(ticket);
  const remove = useDelete(ticket, onDeleted);
  const [opened, setOpened] = useState<'edit' | 'assign' | null>(null);
  const close = (): void => setOpened(null);
  const handOver = useWrite(
    (assigneeId: string) => api.updateTicket({ params: ticket, body: { assigneeId } }),
    ['tickets'],
  );

  const assign: Action = {
    label: t(ticket.assigneeId ? 'tickets.reassign' : 'tickets.assign'),
    icon: 'user-plus',
    loading: handOver.isPending,
    onPress: () => setOpened('assign'),
  };
  const edit: Action = {
    label: t('common.edit'),
    icon: 'pencil',
    onPress: () => setOpened('edit'),
  };
  const mayAssign = supervises && LIVE_STATUSES.includes(ticket.status);
  const mayEdit = (supervises || ticket.createdBy === userId) && ticket.status !== 'cancelled';
  const main = start ?? finish ?? (mayAssign ? assign : undefined);
  const others = [mayAssign && main !== assign && assign, reopen, mayEdit && edit, cancel, remove];

  return {
    main,
    others: others.filter((action) => typeof action === 'object'),
    sheet: (
      <>
        {opened === 'edit' && <TicketSheet ticket={ticket} onClose={close} />}
        {opened === 'assign' && (
          <PersonSheet
            title={t('tickets.assignTo')}
            except={ticket.assigneeId}
            onPick={(assigneeId) => attempt(handOver.mutateAsync(assigneeId))}
            onClose={close}
          />
        )}
      </>
    ),
  };
}
