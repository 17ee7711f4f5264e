import { nextRepeatAt } from '@ronde/rules';
import { onJob } from '../../jobs/job';
import { getOrganisation } from '../organisations/service';
import { announce } from './announce';
import { lockAlert } from './moves';
import { alertRepeat } from './raise';
import { noteRenewedContact } from './renewed-contact';

export const alertJobs = [
  onJob(alertRepeat, async (ctx, { orgId, alertId }) => {
    await noteRenewedContact(ctx);
    return ctx.write(async (tx) => {
      const alert = await lockAlert(tx, orgId, alertId);
      if (alert?.state !== 'open' || alert.okAt !== null) return;
      await announce(ctx, tx, await getOrganisation(tx.db, orgId), alert);
      return { againAt: nextRepeatAt(alert.receivedAt, tx.now) };
    });
  }),
];
