import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Menu, QueryView, Row, space } from '../../ui';
import { useTicket, type ShownDetail } from './queries';
import { TicketBody } from './ticket-body';
import { useTicketActions } from './use-ticket-actions';

function Buttons({ ticket }: { ticket: ShownDetail }): ReactNode {
  const cameByLink = usePathname() !== '/tickets';
  const close = (): void =>
    cameByLink ? router.dismissTo('/tickets') : router.setParams({ id: undefined });
  const { main, others, sheet } = useTicketActions(ticket, close);
  const [second, ...rest] = others;
  if (!main && !second) return null;
  return (
    <Row wrap>
      {main && <Button variant="primary" {...main} />}
      {second && <Button {...second} />}
      <Menu actions={rest} />
      {sheet}
    </Row>
  );
}

/** A ticket beside the list, on a wide screen. */
export function TicketPane({ id }: { id: string }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <QueryView query={useTicket(id)}>
        {(ticket) => <TicketBody ticket={ticket} buttons={<Buttons ticket={ticket} />} />}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingBottom: space.xl } });
