// Each batch is a transaction of its own, so an SOS waits for one batch at most.
import { DAY, HOUR } from '@ronde/rules';
import { isEqual } from 'es-toolkit';
import type { Context, Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { onJob, type JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { findOrganisations, getOrganisation, retentionOf } from '../organisations/service';
import { expiriesOf } from './periods';
import { BATCH_SIZE, deleteBatch, leftovers, type Rows } from './queries';
import { crewWeeksBefore, deleteLastDate } from './weeks';

/** Time for an admin to take back a period that they chose by mistake. */
const GRACE = HOUR;

/** A long backlog takes many short runs, none of which nears a job's time limit. */
const BATCHES_PER_RUN = 100;

const applyRetention: JobKind<{ orgId: string }> = { name: 'retention' };
const clearLeftovers: JobKind<object> = { name: 'clear-leftovers' };

/** Deletes one batch, and says whether there may be more. */
type Chore = (tx: Tx) => Promise<boolean>;

function choreOf(rows: Rows): Chore {
  return async ({ db }) => (await deleteBatch(db, rows)) === BATCH_SIZE;
}

async function* choresOf(
  { db, clock }: Context,
  organisation: OrganisationRow,
): AsyncGenerator<Chore> {
  const retention = retentionOf(organisation);
  // A period that is changed halfway stops the run there, and not at its end.
  const whileUnchanged =
    (chore: Chore): Chore =>
    async (tx) =>
      isEqual(retentionOf(await getOrganisation(tx.db, organisation.id)), retention) && chore(tx);

  for (const { kind, before, rows } of await expiriesOf(db, organisation, retention, clock.now())) {
    yield* rows.map(choreOf).map(whileUnchanged);
    if (kind !== 'work') continue;
    for await (const week of crewWeeksBefore(db, organisation, before)) {
      if (!week.held) yield whileUnchanged((tx) => deleteLastDate(tx, organisation, week));
    }
  }
}

/** Comes back at once if there is more to do, and otherwise after `rest`. */
async function workThrough(
  ctx: Context,
  chores: Iterable<Chore> | AsyncIterable<Chore>,
  rest: number,
): Promise<{ againAt: number }> {
  let batches = 0;
  for await (const chore of chores) {
    do {
      if (++batches > BATCHES_PER_RUN || ctx.shutdown.begun) return { againAt: ctx.clock.now() };
    } while (await ctx.write(chore));
  }
  return { againAt: ctx.clock.now() + rest };
}

export function scheduleRetention(tx: Tx, orgId: string): Promise<void> {
  return schedule(tx, applyRetention, { orgId }, { key: orgId, dueAt: tx.now + GRACE });
}

/** Each start gives the grace anew: a restored backup may hold a period since made longer. */
export async function startRetention(tx: Tx): Promise<void> {
  await schedule(tx, clearLeftovers, {}, { key: 'standing' });
  for (const { id, settings } of await findOrganisations(tx.db)) {
    if (settings.retention) await scheduleRetention(tx, id);
  }
}

export const retentionJobs = [
  onJob(applyRetention, async (ctx, { orgId }) =>
    workThrough(ctx, choresOf(ctx, await getOrganisation(ctx.db, orgId)), DAY),
  ),
  onJob(clearLeftovers, (ctx) => workThrough(ctx, leftovers(ctx.clock.now()).map(choreOf), HOUR)),
];
