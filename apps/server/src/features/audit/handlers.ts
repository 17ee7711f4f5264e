import { auditEndpoints, toInstant } from '@ronde/contract';
import { addDays, localInstant } from '@ronde/rules';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { zoneOf } from '../organisations/service';
import { pageOfEntries } from './queries';
import { actionText } from './text';

export const auditHandlers = implement(auditEndpoints, {
  async listAuditEntries({ db }, { caller, query }) {
    const { from, to, language = caller.user.language } = query;
    const startOf = (date: string): number =>
      localInstant(zoneOf(caller.organisation), date, '00:00');
    const page = await pageOfEntries(db, caller.orgId, {
      ...query,
      since: from ? startOf(from) : undefined,
      until: to ? startOf(addDays(to, 1)) : undefined,
    });
    return mapPage(page, (entry) => ({
      ...entry,
      at: toInstant(entry.at),
      summary: actionText[entry.action][language],
    }));
  },
});
