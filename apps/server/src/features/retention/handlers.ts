import { retentionEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { updateOrganisation } from '../organisations/service';
import { scheduleRetention } from './jobs';
import { previewRetention } from './preview';

export const retentionHandlers = implement(retentionEndpoints, {
  previewRetention: ({ db, clock }, { caller: { organisation }, body: retention }) =>
    previewRetention(db, organisation, retention, clock.now()),

  setRetention: (ctx, { caller: { orgId }, body: retention }) =>
    ctx.write(async (tx) => {
      await updateOrganisation(tx, orgId, { retention });
      await scheduleRetention(tx, orgId);
      return retention;
    }),
});
