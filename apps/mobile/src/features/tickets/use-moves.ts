import type { Ticket } from '@ronde/contract';
import { movesOpenTo, type TicketStatus } from '@ronde/rules';
import { useTranslation } from 'react-i18next';
import { useAccount, useHasRole, useMe } from '../../runtime';
import { useConfirm, type Action } from '../../ui';
import { useRecord } from '../shifts/queries';

const MOVES = {
  start: { status: 'in_progress', icon: 'play' },
  finish: { status: 'done', icon: 'check' },
  reopen: { status: 'in_progress', icon: 'undo-2' },
  cancel: { status: 'cancelled', icon: 'ban' },
} as const satisfies Record<string, { status: TicketStatus; icon: Action['icon'] }>;

type Move = keyof typeof MOVES;

/** The moves open to this person. They go through the outbox, so they need no signal. */
export function useMoves(ticket: Ticket): Partial<Record<Move, Action>> {
  const { t } = useTranslation();
  const { outbox, stamp } = useAccount();
  const supervises = useHasRole('supervisor');
  const record = useRecord();
  const confirm = useConfirm();
  const open = movesOpenTo(useMe().user, ticket);

  /** A move that its maker can't take back asks first. */
  function offer(
    move: Move,
    question?: Omit<Parameters<typeof confirm>[0], 'confirmLabel'>,
  ): Action | undefined {
    const { status, icon } = MOVES[move];
    if (!open.includes(status)) return undefined;
    const label = t(`tickets.move.${move}`);
    async function onPress(): Promise<void> {
      if (question && !(await confirm({ ...question, confirmLabel: label }))) return;
      const item = { ticketId: ticket.id, status, seenStatus: ticket.status };
      await record(() => outbox.add('uploadTicketMoves', { ...stamp(), ...item }));
    }
    return { label, icon, onPress };
  }

  if (ticket.status === 'done') return { reopen: offer('reopen') };
  const questions = t('tickets.question', { returnObjects: true });
  return {
    start: offer('start'),
    finish: offer('finish', supervises ? undefined : questions.finish),
    cancel: offer('cancel', { ...questions.cancel, danger: true }),
  };
}
