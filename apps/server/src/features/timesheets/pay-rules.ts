// A change of pay rules reaches only the weeks after the last one with an approved shift. Earlier
// dates keep the rules that they had, so hours that may have been paid stay as they were.
import type { Organisation } from '@ronde/contract';
import { addDays, payWeekOf, type PayRuleHistory } from '@ronde/rules';
import { isEqual } from 'es-toolkit';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import { getOrganisation, lockOrganisation } from '../organisations/service';
import { findLastApprovedDate, findPastPayRules, insertPastPayRules } from './queries';

export async function readPayRules(db: Db, orgId: string): Promise<PayRuleHistory> {
  // In this order, a change between the two reads can't put the new rules on old dates.
  const { settings } = await getOrganisation(db, orgId);
  return { current: settings.payRules, past: await findPastPayRules(db, orgId) };
}

/** The last work date that a change of rules no longer reaches, or null if it reaches all. */
export async function findRulesFixedUntil(db: Db, orgId: string): Promise<string | null> {
  const history = await readPayRules(db, orgId);
  const fixed = history.past.at(-1)?.until ?? null;
  const approved = await findLastApprovedDate(db, orgId);
  if (approved === null || (fixed !== null && approved <= fixed)) return fixed;
  return addDays(payWeekOf(history, approved), 6);
}

/** Call it before the organisation's rules are replaced by `next`. */
export async function keepRulesOfApprovedWeeks(
  tx: Tx,
  orgId: string,
  next: Organisation['payRules'],
): Promise<void> {
  const rules = (await lockOrganisation(tx, orgId)).settings.payRules;
  const until = await findRulesFixedUntil(tx.db, orgId);
  if (until === null || isEqual(rules, next)) return;
  const past = await findPastPayRules(tx.db, orgId);
  if (past.at(-1)?.until !== until) await insertPastPayRules(tx.db, { orgId, until, rules });
}
