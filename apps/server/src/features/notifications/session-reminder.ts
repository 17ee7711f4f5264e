// A phone's pushes end with its session, and a supervisor who works at a desk may never open it.
import { DAY, hasRole } from '@ronde/rules';
import type { Caller, Tx } from '../../context';
import { onJob, type JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { findDeviceOwner } from './queries';
import { notify } from './service';
import { sessionReminderText } from './text';

const NOTICE = 7 * DAY;
const REMIND_EVERY = 3 * DAY;

const sessionReminder: JobKind<{ sessionId: string }> = { name: 'session-reminder' };

export function scheduleSessionReminder(
  tx: Tx,
  { id, expiresAt }: Caller['session'],
): Promise<void> {
  return schedule(tx, sessionReminder, { sessionId: id }, { key: id, dueAt: expiresAt - NOTICE });
}

export const remindOfSession = onJob(sessionReminder, (ctx, { sessionId }) =>
  ctx.write(async (tx) => {
    const owner = await findDeviceOwner(tx.db, sessionId);
    if (!owner || owner.expiresAt <= tx.now) return;
    const dueAt = owner.expiresAt - NOTICE;
    if (dueAt > tx.now) return { againAt: dueAt };

    if (hasRole(owner.role, 'supervisor')) {
      await notify(tx, [owner], {
        event: { type: 'session_reminder' },
        text: (language) => sessionReminderText[language],
        cause: `session-reminder:${owner.id}`,
      });
    }
    return { againAt: tx.now + REMIND_EVERY };
  }),
);
