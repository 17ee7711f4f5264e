import { noteInput, type NoteInput, type TicketNote, type TicketWithNotes } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useAccount, useHasRole, useWrite } from '../../runtime';
import { Row, Section, Stack, Status, SwitchField, Text } from '../../ui';
import { Composer } from '../../widgets/composer';

function Note({ note }: { note: TicketNote }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="none">
      <Row wrap style={{ rowGap: 0 }}>
        <Text variant="label">{note.authorName}</Text>
        <Text variant="caption" color="muted" tabular>
          {format.dateTime(note.createdAt)}
        </Text>
        {note.internal && <Status icon="lock" label={t('tickets.internal')} />}
      </Row>
      <Text selectable>{note.body}</Text>
    </Stack>
  );
}

export function TicketNotes({ ticket }: { ticket: TicketWithNotes }): ReactNode {
  const { t } = useTranslation();
  const { api, newId } = useAccount();
  const supervises = useHasRole('supervisor');
  const [internal, setInternal] = useState(true);
  const add = useWrite(
    (body: NoteInput) => api.addTicketNote({ params: ticket, body }),
    ['tickets'],
  );

  function send(body: string): Promise<unknown> {
    // A note whose answer was lost keeps its id, so that trying again can't add it twice.
    const failed = add.isError ? add.variables : undefined;
    const isRetry = failed?.body === body && failed.internal === internal;
    return add.mutateAsync(isRetry ? failed : { id: newId(), body, internal });
  }

  return (
    <Section title={t('tickets.notes')} gap="lg">
      {ticket.notes.map((note) => (
        <Note key={note.id} note={note} />
      ))}
      <Stack gap="none">
        <Composer
          about={ticket.id}
          label={t('tickets.writeNote')}
          sendLabel={t('tickets.addNote')}
          schema={noteInput.shape.body}
          onSend={send}
        />
        {supervises && (
          <SwitchField
            checkbox
            label={t('tickets.internalNote')}
            hint={t('tickets.internalHint')}
            value={internal}
            onChange={setInternal}
          />
        )}
      </Stack>
    </Section>
  );
}
