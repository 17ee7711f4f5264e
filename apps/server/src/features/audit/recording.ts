// Guarantees: a change and its entry are committed together or not at all, and a file leaves the
// server only once its entry is on disk.
import { auditedCalls, isAudited, type AuditedCall, type AuditSubject } from '@ronde/contract';
import { unique } from '@ronde/rules';
import { visibleUserId } from '../../access';
import type { Caller, Context, Tx } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { Handler } from '../../http/handlers';
import { newId } from '../../ids';
import { accountState, organisationStates } from './organisation-queries';
import { placeStates } from './place-queries';
import { saveEntry } from './queries';
import { detailsOf, searchKeyOf, type ReadState, type State, type Target } from './state';
import { workStates } from './work-queries';

const STATES: Record<AuditSubject, ReadState> = {
  ...organisationStates,
  ...placeStates,
  ...workStates,
};

interface Call {
  caller: Caller;
  params?: object;
  query?: object;
  body?: object;
}

interface Change {
  id: string;
  action: AuditedCall;
  before?: State;
  after?: State;
}

interface Recorder {
  write: Context['write'];
  hasWritten: () => boolean;
}

/** A call that makes a record has no id to go by until its transaction returns that record. */
function idOfNew(result: unknown): string | undefined {
  const record = (result ?? {}) as { id?: string; shiftId?: string; user?: { id: string } };
  return record.id ?? record.shiftId ?? record.user?.id;
}

function writeEntry(
  tx: Tx,
  { orgId, user }: Caller,
  { id, action, before, after }: Change,
): Promise<void> {
  const latest = after ?? before;
  const entry = {
    id,
    orgId,
    at: tx.now,
    area: auditedCalls[action][0],
    action,
    actorId: user.id,
    actorName: user.displayName,
    subject: latest?.name ?? null,
    searchKey: searchKeyOf(latest),
    details: detailsOf(before, after),
  };
  return saveEntry(tx.db, entry, unique([before, after].flatMap((state) => state?.userIds ?? [])));
}

function targetOf({ caller, params, query, body }: Call): Target {
  const named: Omit<Target, 'orgId'> = { ...body, ...query, ...params };
  // An employee gets their own file whomever they name, and the entry must say so.
  return { ...named, orgId: caller.orgId, userId: visibleUserId(caller, named.userId) };
}

/** A call of several transactions has one entry, which each of them brings up to date. */
function createRecorder(ctx: Context, action: AuditedCall, call: Call): Recorder {
  const id = newId();
  const target = targetOf(call);
  const read = STATES[auditedCalls[action][1]];
  let first: { before?: State } | undefined;

  return {
    hasWritten: () => first !== undefined,

    async write(work) {
      const committed = await ctx.write(async (tx) => {
        // Audited calls take turns, so that none is credited with another's change.
        await tx.lock('organisations', target.orgId);
        const before = first ? first.before : await read(tx.db, target);
        const result = await work(tx);
        const after = await read(tx.db, { id: idOfNew(result), ...target });
        await writeEntry(tx, call.caller, { id, action, before, after });
        return { before, result };
      });
      first ??= committed;
      return committed.result;
    },
  };
}

/** For an account that an import adds or changes: a count would not show who was let in. */
export function auditAccount(
  tx: Tx,
  caller: Caller,
  { before, after }: { before?: UserRow; after: UserRow },
): Promise<void> {
  return writeEntry(tx, caller, {
    id: newId(),
    action: before ? 'updateUser' : 'createUser',
    before: before && accountState(before),
    after: accountState(after),
  });
}

/** Logs a handler's transactions and files, if the contract lists its endpoint as audited. */
export function withAudit(handler: Handler): Handler {
  const { name, handle } = handler;
  if (!isAudited(name)) return handler;
  return {
    ...handler,
    async handle(ctx, call) {
      const { write, hasWritten } = createRecorder(ctx, name, call as Call);
      const answer = await handle({ ...ctx, write }, call);
      if (Buffer.isBuffer(answer) && !hasWritten()) await write(() => Promise.resolve());
      return answer;
    },
  };
}
