import { proofEndpoints } from '@ronde/contract';
import { sendFile } from '../../files/send-file';
import { implement } from '../../http/handlers';
import { zoneOf } from '../organisations/service';
import { proofTask } from './tasks';

export const proofHandlers = implement(proofEndpoints, {
  async getProof({ tasks, clock }, { caller: { orgId, organisation, user }, query, reply }) {
    const { format, language = user.language, ...scope } = query;
    const { name: company, timezone } = organisation;
    const file = await tasks.run(proofTask, {
      scope: { ...scope, orgId, now: clock.now() },
      letterhead: { company, timezone, zone: zoneOf(organisation) },
      format,
      language,
    });
    return sendFile(reply, file);
  },
});
