import { toInstant } from '@ronde/contract';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/create-api';
import type { Connection } from '../api/transport';
import { createOutbox } from '../outbox/outbox';
import { createHolds } from '../support/holds';
import { createScope } from '../support/scope';
import { cachedShelf, keptShelf } from '../support/shelf';
import type { AccountCore, AccountState, Phone, Session } from './core';
import { createRefresh } from './refresh';
import { leave, watchCall, watchExpiry } from './session';
import { createSnapshotCache } from './snapshot-cache';
import { stayInTouch } from './stay-in-touch';

export function createCore(phone: Phone, { serverUrl, token, me }: Session): AccountCore {
  const { services, time, foreground } = phone;
  const { clock, fetch, newId } = services;
  const userId = me.user.id;
  const scope = createScope(clock);
  const storage = keptShelf(services.storage, userId);
  const cache = cachedShelf(services.storage, userId);

  const connection: Connection = { serverUrl, fetch, token, watch: () => watchCall(state, time) };
  const api = createApi(connection);
  const outbox = createOutbox({ api, clock, time, scope, storage, cache });
  const snapshots = createSnapshotCache(connection, cache);
  const state = createStore<AccountState>(() => ({
    ...me,
    ...snapshots.held(),
    refreshedAt: null,
    refreshFailed: false,
    online: true,
    expired: false,
    rejection: null,
    signedOut: false,
    loggingOut: false,
  }));
  const holds = createHolds();

  const core: AccountCore = {
    userId,
    serverUrl,
    api,
    connection,
    state,
    outbox,
    storage,
    scope,
    time,
    foreground,
    newId,
    stamp: ({ phoneTime, clockOffsetMs } = time.read()) => ({
      id: newId(),
      at: toInstant(phoneTime),
      clockOffsetMs,
    }),
    refresh: createRefresh({ state, snapshots, outbox, scope, time }),
    holdSession: holds.hold,
    leave: () => leave(core, state, holds.state),
  };

  watchExpiry(core, state);
  stayInTouch(core, state, services.network);
  return core;
}
