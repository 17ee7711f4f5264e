import { setImmediate } from 'node:timers/promises';
import { groupBy } from '@ronde/rules';
import type { Context } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { getOrganisation } from '../organisations/service';

/** Checks each row against its organisation's rules as they are now. One that fails spares the rest. */
export async function checkEach<Row extends { id: string; orgId: string }>(
  { db, log }: Context,
  rows: Row[],
  check: (row: Row, organisation: OrganisationRow) => Promise<unknown>,
): Promise<void> {
  // SQLite answers without yielding, and an SOS may be waiting.
  await setImmediate();
  for (const [orgId, own] of groupBy(rows, (row) => row.orgId)) {
    const organisation = await getOrganisation(db, orgId);
    for (const row of own) {
      await check(row, organisation).catch((error: unknown) =>
        log.error({ err: error, row: row.id }, 'the patrol could not check a row'),
      );
      await setImmediate();
    }
  }
}
