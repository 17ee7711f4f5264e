import { lastContactAt, showsLifeSince } from '@ronde/rules';
import type { Context } from '../../context';
import { changeAlert, findBrokenSilences } from './queries';

/** Notes on no-contact alerts that the phone is back, and whether its owner is too. */
export async function noteRenewedContact(ctx: Context): Promise<void> {
  for (const { id, silentSince, contactRenewedAt, ...shift } of await findBrokenSilences(ctx.db)) {
    const heardAt = lastContactAt(shift) > silentSince ? lastContactAt(shift) : null;
    const changes = {
      contactRenewedAt: contactRenewedAt ?? heardAt,
      okAt: showsLifeSince(shift, silentSince) ? (heardAt ?? ctx.clock.now()) : null,
    };
    if (changes.okAt !== null || changes.contactRenewedAt !== contactRenewedAt)
      await ctx.write(({ db }) => changeAlert(db, id, changes));
  }
}
