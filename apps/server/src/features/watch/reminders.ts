import type { Context } from '../../context';
import { notify } from '../notifications/service';
import { findOverstayers, markReminded } from './reminder-queries';
import { endShiftReminder } from './text';

export async function remindToEndShifts(ctx: Context): Promise<void> {
  for (const { shiftId, ...person } of await findOverstayers(ctx.db, ctx.clock.now())) {
    await ctx.write(async (tx) => {
      if (!(await markReminded(tx.db, shiftId, tx.now))) return;
      await notify(tx, [person], {
        event: { type: 'shift_reminder', shiftId },
        text: (language) => endShiftReminder[language],
        cause: `shift:${shiftId}`,
      });
    });
  }
}
