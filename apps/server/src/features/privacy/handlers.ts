import { privacyEndpoints } from '@ronde/contract';
import { localDate } from '@ronde/rules';
import { clamp } from 'es-toolkit';
import { sendFile } from '../../files/send-file';
import { implement } from '../../http/handlers';
import { zoneOf } from '../organisations/service';
import { toUser } from '../users/service';
import { keepNoticeSeenAt } from './queries';
import { ownDataTask } from './tasks';
import { fileName } from './text';

export const privacyHandlers = implement(privacyEndpoints, {
  markNoticeSeen: (ctx, { caller: { user }, body: { seenAt } }) =>
    ctx.write(async ({ db, now }) => {
      const at = seenAt ? clamp(Date.parse(seenAt), user.createdAt, now) : now;
      return toUser(await keepNoticeSeenAt(db, user.id, at));
    }),

  async exportOwnData({ tasks, clock }, { caller: { orgId, userId, user, organisation }, reply }) {
    const reader = { language: user.language, zone: zoneOf(organisation) };
    const bytes = await tasks.run(ownDataTask, { owner: { orgId, userId }, reader });
    const name = `${fileName[user.language]} ${localDate(reader.zone, clock.now())}`;
    return sendFile(reply, { name, format: 'xlsx', bytes });
  },
});
