// The patrol serves every organisation at once, so its searches are not scoped by one.
import { toInstant } from '@ronde/contract';
import { addDays, AUTO_CLOSE_AFTER } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';

type Overstayer = Pick<UserRow, 'id' | 'language' | 'active'> & { shiftId: string };

/** People still on shift after their planned end, with no other route under way, not yet reminded. */
export function findOverstayers(db: Db, now: number): Promise<Overstayer[]> {
  // Without them, each person's every night would be read. They hold in any time zone.
  const today = toInstant(now).slice(0, 10);
  const [from, to] = [addDays(today, -3), addDays(today, 1)];
  return db
    .selectFrom('assignments')
    .innerJoin('shifts', (join) =>
      join
        .onRef('shifts.orgId', '=', 'assignments.orgId')
        .onRef('shifts.userId', '=', 'assignments.userId')
        .onRef('shifts.startAt', '<', 'assignments.plannedEndAt'),
    )
    .innerJoin('users', 'users.id', 'shifts.userId')
    .leftJoin('watches', 'watches.shiftId', 'shifts.id')
    .select(['users.id', 'language', 'active', 'shifts.id as shiftId'])
    .where('closesAt', '<=', now)
    .where('closesAt', '>', now - AUTO_CLOSE_AFTER)
    .where('shifts.startAt', '>', now - 2 * AUTO_CLOSE_AFTER)
    .where('shifts.endAt', 'is', null)
    .where('remindedAt', 'is', null)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('assignments as other')
            .select('other.id')
            .whereRef('other.orgId', '=', 'shifts.orgId')
            .whereRef('other.userId', '=', 'shifts.userId')
            .where((other) => other.between('other.date', from, to))
            .where('other.plannedStartAt', '<=', now)
            .where('other.closesAt', '>', now),
        ),
      ),
    )
    .execute();
}

/** False when they had been reminded already. */
export async function markReminded(db: Db, shiftId: string, remindedAt: number): Promise<boolean> {
  const marked = await db
    .insertInto('watches')
    .values({ shiftId, remindedAt })
    .onConflict((conflict) =>
      conflict
        .column('shiftId')
        .doUpdateSet({ remindedAt })
        .where('watches.remindedAt', 'is', null),
    )
    .returning('shiftId')
    .executeTakeFirst();
  return marked !== undefined;
}
