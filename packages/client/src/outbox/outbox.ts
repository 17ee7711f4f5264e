/*
 * The outbox's guarantees:
 *
 * - An action is on disk before `add` returns, or `add` throws.
 * - Actions go up in the order in which they were added, whatever their call.
 * - One leaves only on a verdict that names its id. Anything else is tried again, without end.
 * - A refused action blocks nothing, and is kept until its owner has seen why.
 * - An acknowledged action is kept until a snapshot holds it, so no screen ever loses sight of it.
 */
import { toInstant, type Verdict } from '@ronde/contract';
import { createStore } from 'zustand/vanilla';
import { ActionError } from '../action-error';
import type { Api } from '../api/create-api';
import type { Clock } from '../ports';
import { retrying } from '../support/retry';
import type { Scope } from '../support/scope';
import type { Shelf } from '../support/shelf';
import type { Readable } from '../support/store';
import type { Hindsight, Time } from '../time';
import {
  entryFolder,
  phoneTimeOf,
  type Action,
  type Entry,
  type QueuedCall,
  type QueuedItem,
} from './entries';

/** Well under the server's limit, so that a batch gets through one bar of signal in time. */
const BATCH_SIZE = 100;

export interface OutboxState {
  pending: Entry[];
  /** Stored by the server, but perhaps not yet in the snapshot. */
  sent: Entry[];
  refused: Entry[];
  /** The last upload brought no verdict. */
  stalled: boolean;
}

export interface Outbox {
  state: Readable<OutboxState>;
  add<Call extends QueuedCall>(call: Call, item: QueuedItem<Call>): void;
  /** Puts what the server has lost ahead of all that is pending, which may depend on it. */
  resend(actions: readonly Action[]): void;
  /** Sends now, without waiting for the next retry. */
  flush(): void;
  /** Before each upload, `urgent` is called, and any promise that it answers with is waited for. */
  giveWayTo(urgent: () => Promise<unknown> | undefined): void;
  dismissRefused(): void;
  /** Lets go of sent entries that a snapshot holds. They stay on disk until one is saved too. */
  settle(entries: readonly Entry[], snapshotSaved: boolean): void;
}

interface OutboxParts {
  api: Pick<Api, QueuedCall | 'getMe'>;
  clock: Clock;
  time: Time;
  scope: Scope;
  storage: Shelf;
  cache: Shelf;
}

export function countPending(storage: Shelf): number {
  return storage.keys('outbox/').length;
}

/** What to lay over the snapshot, oldest first. The snapshot may already hold some of it. */
export function unsettledItems<Call extends QueuedCall>(
  { sent, pending }: Pick<OutboxState, 'sent' | 'pending'>,
  call: Call,
): QueuedItem<Call>[] {
  return [...sent, ...pending]
    .filter((entry) => entry.call === call)
    .map(({ item }) => item as QueuedItem<Call>);
}

function nextBatch(pending: readonly Entry[], call: QueuedCall): Entry[] {
  const batch = pending.slice(0, BATCH_SIZE);
  const otherCall = batch.findIndex((entry) => entry.call !== call);
  return otherCall < 0 ? batch : batch.slice(0, otherCall);
}

function without(entries: readonly Entry[], others: readonly Entry[]): Entry[] {
  const ids = new Set(others.map(({ item }) => item.id));
  return entries.filter(({ item }) => !ids.has(item.id));
}

export function createOutbox({ api, clock, time, scope, storage, cache }: OutboxParts): Outbox {
  const disk = {
    pending: entryFolder(storage, 'outbox'),
    refused: entryFolder(storage, 'refused'),
    sent: entryFolder(cache, 'sent'),
  };
  const state = createStore<OutboxState>(() => {
    // A crash while a verdict was being filed leaves its entry in two folders.
    const pending = disk.pending.load();
    const sent = without(disk.sent.load(), pending);
    return { pending, sent, refused: without(disk.refused.load(), pending), stalled: false };
  });

  let sendUrgent: (() => Promise<unknown> | undefined) | undefined;

  /** Says whether the whole batch was judged. */
  function fileVerdicts(batch: readonly Entry[], verdicts: readonly Verdict[]): boolean {
    const byId = new Map(verdicts.map((verdict) => [verdict.id, verdict]));
    const sent = [...state.getState().sent];
    const refused = [...state.getState().refused];
    const judged: Entry[] = [];
    for (const entry of batch) {
      const { outcome, reason, message } = byId.get(entry.item.id) ?? {};
      if (outcome === undefined) continue;
      if (outcome === 'refused') {
        refused.push({ ...entry, reason, message });
        disk.refused.trySave({ ...entry, reason, message });
      } else if (outcome !== 'duplicate') {
        sent.push(entry);
        disk.sent.trySave(entry);
      }
      disk.pending.remove(entry);
      judged.push(entry);
    }
    state.setState(({ pending }) => ({
      pending: without(pending, judged),
      sent,
      refused,
      stalled: false,
    }));
    return judged.length === batch.length;
  }

  /** Only the offset changes: the time that the phone showed is never rewritten. */
  function redate({ since, by }: Hindsight): void {
    const pending = state.getState().pending.map((entry) => {
      const offset = entry.item.clockOffsetMs ?? 0;
      if (phoneTimeOf(entry) + offset < since) return entry;
      const redated = { ...entry, item: { ...entry.item, clockOffsetMs: offset + by } } as Entry;
      disk.pending.trySave(redated);
      return redated;
    });
    state.setState({ pending });
  }

  async function drain(): Promise<void> {
    while (!scope.closed) {
      const call = state.getState().pending[0]?.call;
      if (!call) return;
      const urgent = sendUrgent?.();
      if (urgent) await urgent;
      // Any answer tells the time. Without one first, a clock set forward would get items refused.
      if (time.inDoubt()) await api.getMe();
      const batch = nextBatch(state.getState().pending, call);
      const items = batch.map(({ item }) => item);
      const { results } = await api[call]({ body: { sentAt: toInstant(clock.now()), items } });
      if (scope.closed) return;
      // Something lost was put ahead meanwhile, and these may have been refused for want of it.
      if (state.getState().pending[0]?.item.id !== items[0]?.id) continue;
      if (!fileVerdicts(batch, results)) throw new Error('The server left an item unjudged.');
    }
  }

  scope.onClose(time.onHindsight(redate));
  const flush = retrying(scope, () =>
    drain().catch((error: unknown) => {
      if (!state.getState().stalled) state.setState({ stalled: true });
      throw error;
    }),
  );

  return {
    state,
    flush,
    giveWayTo(urgent) {
      sendUrgent = urgent;
    },
    add(call, item) {
      const { pending, sent } = state.getState();
      const order = ((pending.at(-1) ?? sent.at(-1))?.order ?? 0) + 1;
      const entry = { order, call, item } as Entry;
      try {
        disk.pending.save(entry);
      } catch (error) {
        throw new ActionError('not_saved', error);
      }
      state.setState({ pending: [...pending, entry] });
      flush();
    },
    resend(actions) {
      if (actions.length === 0) return;
      const { pending, refused } = state.getState();
      const first = (pending[0]?.order ?? 0) - actions.length;
      const entries = actions.map(
        ({ call, item }, index) => ({ order: first + index, call, item, resent: true }) as Entry,
      );
      for (const entry of entries) if (disk.pending.trySave(entry)) disk.refused.remove(entry);
      state.setState({
        pending: [...entries, ...without(pending, entries)],
        refused: without(refused, entries),
      });
      flush();
    },
    dismissRefused() {
      for (const entry of state.getState().refused) disk.refused.remove(entry);
      state.setState({ refused: [] });
    },
    settle(entries, snapshotSaved) {
      const sent = without(state.getState().sent, entries);
      if (entries.length > 0) state.setState({ sent });
      if (!snapshotSaved) return;
      for (const entry of without(disk.sent.load(), sent)) disk.sent.remove(entry);
    },
  };
}
