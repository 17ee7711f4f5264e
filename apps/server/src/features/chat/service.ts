import type { Tx } from '../../context';
import { newId } from '../../ids';
import { keepChannel } from './queries';

export function teamChannelName(orgId: string): string {
  return `org:${orgId}:team`;
}

/** Every organisation has it from the start. */
export async function createTeamChannel(tx: Tx, orgId: string): Promise<void> {
  await keepChannel(tx.db, {
    id: newId(),
    orgId,
    kind: 'team',
    name: teamChannelName(orgId),
    title: null,
    everyone: true,
    lastNumber: 0,
  });
}
