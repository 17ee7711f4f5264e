// Each import is planned on another thread and saved here, all or nothing. Each answers with JSON.
import type { Caller, Context, Tx } from '../../context';
import { found, Problem } from '../../problem';
import { auditAccount } from '../audit/service';
import { revokeMisdirectedTokens, sendInvite } from '../invites/service';
import { savePlaces } from '../places/service';
import { followRoomChanges, saveRoutes } from '../routes/service';
import { accessTopic } from '../sessions/service';
import { createUser, findUser, updateUser } from '../users/service';
import type { StaffChange } from './plan-staff';
import { importTasks, type ImportRequest } from './tasks';

const MAX_ATTEMPTS = 3;

type Body = Pick<ImportRequest, 'file' | 'options'>;

function requestOf({ clock }: Context, { orgId, userId }: Caller, body: Body): ImportRequest {
  return { ...body, orgId, userId, now: clock.now() };
}

export async function importRooms(ctx: Context, caller: Caller, body: Body): Promise<string> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const { result, plan } = await ctx.tasks.run(importTasks.rooms, requestOf(ctx, caller, body));
    if (!plan) return result;
    if (
      await savePlaces(ctx, plan, (tx) => followRoomChanges(tx, caller.orgId, plan.rolledRoomIds))
    )
      return result;
  }
  throw new Problem('import_overtaken');
}

async function savePerson(
  tx: Tx,
  { settings }: Context,
  caller: Caller,
  change: StaffChange,
): Promise<void> {
  if ('id' in change) {
    const before = await findUser(tx.db, { orgId: caller.orgId, id: change.id });
    const after = await updateUser(tx, caller.orgId, change.id, change.changes);
    await revokeMisdirectedTokens(tx.db, found(before), after);
    tx.signal(accessTopic(change.id));
    return auditAccount(tx, caller, { before, after });
  }
  const { role = 'employee', language = caller.user.language, ...fields } = change.newcomer;
  const user = await createUser(tx, caller.orgId, { ...fields, role, language });
  if (user.email) await sendInvite(tx, settings, caller.organisation, user);
  if (role !== 'employee') await auditAccount(tx, caller, { after: user });
}

export async function importStaff(ctx: Context, caller: Caller, body: Body): Promise<string> {
  const { result, plan } = await ctx.tasks.run(importTasks.staff, requestOf(ctx, caller, body));
  if (!plan) return result;
  await ctx.write(async (tx) => {
    for (const change of plan) await savePerson(tx, ctx, caller, change);
  });
  return result;
}

export async function importRoutes(ctx: Context, caller: Caller, body: Body): Promise<string> {
  const { result, plan } = await ctx.tasks.run(importTasks.routes, requestOf(ctx, caller, body));
  if (!plan) return result;
  await ctx.write((tx) => saveRoutes(tx, caller.orgId, plan));
  return result;
}
