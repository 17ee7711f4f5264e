import { ticketInput, type Ticket, type TicketInput } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useHasRole, useWrite } from '../../runtime';
import { FormSheet, TextField, useZodForm } from '../../ui';
import { PersonField } from '../../widgets/person-field';
import { RoomField } from '../../widgets/room-field';

interface Props {
  /** Left out, a new one is raised. */
  ticket?: Ticket;
  onSaved?: (ticket: Ticket) => void;
  onClose: () => void;
}

/** Only what was edited is sent, so that a colleague's change to another field stands. */
function changesTo(ticket: Ticket, input: TicketInput): Partial<TicketInput> {
  const fields = Object.entries(input) as [keyof TicketInput, unknown][];
  return Object.fromEntries(fields.filter(([name, value]) => value !== ticket[name]));
}

export function TicketSheet({ ticket: latest, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const supervises = useHasRole('supervisor');
  const [ticket] = useState(latest);
  const save = useWrite(
    (body: TicketInput) =>
      ticket
        ? api.updateTicket({ params: ticket, body: changesTo(ticket, body) })
        : api.createTicket({ body }),
    ['tickets'],
  );
  const { roomId = '', title = '', description = '', assigneeId = null } = ticket ?? {};
  const form = useZodForm({
    schema: ticketInput,
    defaults: { roomId, title, description, assigneeId },
    async submit(values) {
      const saved = await save.mutateAsync(values);
      onClose();
      onSaved?.(saved);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(ticket ? 'tickets.edit' : 'tickets.new')}
      submitLabel={ticket ? undefined : t('tickets.create')}
      onClose={onClose}
    >
      <RoomField form={form} name="roomId" label={t('common.room')} initialRoom={ticket?.room} />
      <TextField form={form} name="title" label={t('tickets.field.title')} />
      <TextField
        optional
        kind="multiline"
        form={form}
        name="description"
        label={t('tickets.field.description')}
      />
      {supervises && (
        <PersonField
          form={form}
          name="assigneeId"
          label={t('tickets.field.assignee')}
          noneLabel={t('tickets.nobody')}
        />
      )}
    </FormSheet>
  );
}
