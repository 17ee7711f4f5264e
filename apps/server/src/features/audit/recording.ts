// Guarantees: a change and its entry are committed together or not at all, and a file leaves the
// server only once its entry is on disk.
import { auditedCalls, isAudited, type AuditedCall, type AuditSubject } from '@ronde/contract';
import { unique } from '@ronde/rules';
import type { Caller, Context } from '../../context';
import type { Handler } from '../../http/handlers';
import { newId } from '../../ids';
import { organisationStates } from './organisation-queries';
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

interface Recorder {
  write: Context['write'];
  hasWritten: () => boolean;
}

/** A call that makes a record has no id to go by until its transaction returns that record. */
function idOfNew(result: unknown): string | undefined {
  const record = (result ?? {}) as { id?: string; shiftId?: string; user?: { id: string } };
  return record.id ?? record.shiftId ?? record.user?.id;
}

/** A call of several transactions has one entry, which each of them brings up to date. */
function createRecorder(ctx: Context, action: AuditedCall, call: Call): Recorder {
  const { orgId, user } = call.caller;
  const [area, subject] = auditedCalls[action];
  const entry = { id: newId(), orgId, area, action, actorId: user.id, actorName: user.displayName };
  const target: Target = { ...call.body, ...call.query, ...call.params, orgId };
  const read = STATES[subject];
  let first: { before?: State } | undefined;

  return {
    hasWritten: () => first !== undefined,
    async write(work) {
      const committed = await ctx.write(async (tx) => {
        // Audited calls take turns, so that none is credited with another's change.
        await tx.lock('organisations', orgId);
        const before = first ? first.before : await read(tx.db, target);
        const result = await work(tx);
        const after = await read(tx.db, { id: idOfNew(result), ...target });
        const latest = after ?? before;
        await saveEntry(
          tx.db,
          {
            ...entry,
            at: tx.now,
            subject: latest?.name ?? null,
            searchKey: searchKeyOf(latest),
            details: detailsOf(before, after),
          },
          unique([before, after].flatMap((state) => state?.userIds ?? [])),
        );
        return { before, result };
      });
      first ??= committed;
      return committed.result;
    },
  };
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
