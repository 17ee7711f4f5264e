import { addDays, localDate, localInstant } from '@ronde/rules';
import type { Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { PatternRow } from '../../db/tables/planning';
import { onJob, type JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { lockOrganisation, zoneOf } from '../organisations/service';
import { fillPattern, findPatterns } from './service';

const extendPattern: JobKind<Pick<PatternRow, 'id' | 'orgId'>> = { name: 'extend-pattern' };

/** Fills the pattern now, and again each midnight as the horizon moves, until it has ended. */
export async function keepFilled(
  tx: Tx,
  organisation: OrganisationRow,
  pattern: PatternRow,
): Promise<void> {
  await fillPattern(tx, organisation, pattern);
  const { id, orgId, endsOn } = pattern;
  const zone = zoneOf(organisation);
  const tomorrow = addDays(localDate(zone, tx.now), 1);
  if (endsOn !== null && endsOn < tomorrow) return;
  const dueAt = localInstant(zone, tomorrow, '00:00');
  await schedule(tx, extendPattern, { id, orgId }, { dueAt, key: id });
}

export const scheduleJobs = [
  onJob(extendPattern, (ctx, { id, orgId }) =>
    ctx.write(async (tx) => {
      const organisation = await lockOrganisation(tx, orgId);
      const [pattern] = await findPatterns(tx.db, orgId, { id });
      if (pattern) await keepFilled(tx, organisation, pattern);
    }),
  ),
];
