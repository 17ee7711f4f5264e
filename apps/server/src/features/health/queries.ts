import { MINUTE } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { JobRow } from '../../db/tables/jobs';

const PATIENCE = MINUTE;
const MOST_FAILURES = 3;

/** Urgent ones first. A retry moves a job's due time, so being overdue is not the only sign. */
export function findStalledJob(
  db: Db,
  now: number,
): Promise<Pick<JobRow, 'kind' | 'urgent' | 'recipientId'> | undefined> {
  return db
    .selectFrom('jobs')
    .select(['kind', 'urgent', 'recipientId'])
    .where('state', '=', 'pending')
    .where((eb) => {
      const isOverdue = eb('dueAt', '<', now - PATIENCE);
      const failsWithoutEnd = eb('giveUpAt', 'is', null).and('failures', '>', MOST_FAILURES);
      const isUnsentAlarm = eb('urgent', '=', true)
        .and('recipientId', 'is not', null)
        .and('createdAt', '<', now - PATIENCE);
      return eb.or([isOverdue, failsWithoutEnd, isUnsentAlarm]);
    })
    .orderBy('urgent', 'desc')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
}
