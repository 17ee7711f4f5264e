import { toInstant, uploadEndpoints } from '@ronde/contract';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { pageOfRefusals } from './queries';

export const uploadHandlers = implement(uploadEndpoints, {
  listRefusals: async ({ db }, { caller, query }) =>
    mapPage(await pageOfRefusals(db, caller.orgId, query), (refusal) => ({
      ...refusal,
      refusedAt: toInstant(refusal.refusedAt),
    })),
});
