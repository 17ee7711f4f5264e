import { RETENTION_KINDS, type Retention, type RetentionKind } from '@ronde/contract';
import { localDate, localInstant, payDependsFrom } from '@ronde/rules';
import { Temporal } from 'temporal-polyfill';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import { zoneOf } from '../organisations/service';
import { readPayRules } from '../timesheets/service';
import { expiredRows, type Rows } from './queries';

interface Expiry {
  kind: RetentionKind;
  /** The first local date that is kept. */
  before: string;
  rows: [main: Rows, ...Rows[]];
}

/** One for each kind that has a period. */
export async function expiriesOf(
  db: Db,
  organisation: OrganisationRow,
  retention: Retention,
  now: number,
): Promise<Expiry[]> {
  const zone = zoneOf(organisation);
  const today = Temporal.PlainDate.from(localDate(zone, now));
  const payRules = await readPayRules(db, organisation.id);
  return RETENTION_KINDS.flatMap((kind) => {
    const months = retention[kind];
    if (months === null) return [];
    const date = today.subtract({ months }).toString();
    const before = kind === 'work' ? payDependsFrom(payRules, date) : date;
    const rows = expiredRows[kind](organisation.id, localInstant(zone, before, '00:00'));
    return { kind, before, rows };
  });
}
