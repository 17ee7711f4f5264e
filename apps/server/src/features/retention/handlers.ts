import { retentionEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { updateOrganisation } from '../organisations/service';
import { scheduleRetention } from './jobs';
import { retentionPreviewTask } from './tasks';

export const retentionHandlers = implement(retentionEndpoints, {
  previewRetention: ({ tasks, clock }, { caller: { organisation }, body: retention }) =>
    tasks.run(retentionPreviewTask, { organisation, retention, now: clock.now() }),

  setRetention: (ctx, { caller: { orgId }, body: retention }) =>
    ctx.write(async (tx) => {
      await updateOrganisation(tx, orgId, { retention });
      await scheduleRetention(tx, orgId);
      return retention;
    }),
});
