import { healthEndpoints } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import pTimeout from 'p-timeout';
import { implement } from '../../http/handlers';
import { Problem } from '../../problem';
import { findStalledJob } from './queries';

const DATABASE_TIMEOUT = 2 * SECOND;

export const healthHandlers = implement(healthEndpoints, {
  async getHealth({ db, clock, log, uptime }) {
    if (uptime.isRefusingWrites()) throw new Problem('unavailable', { cause: 'storage' });
    const stalled = await pTimeout(findStalledJob(db, clock.now()), {
      milliseconds: DATABASE_TIMEOUT,
    }).catch((error: unknown) => {
      log.error({ err: error }, 'the database did not answer the health check');
      throw new Problem('unavailable', { cause: 'database' });
    });
    if (!stalled) return { status: 'ok' as const };
    const cause = stalled.urgent && stalled.recipientId ? 'safety_delivery' : 'job';
    throw new Problem('unavailable', { cause, kind: stalled.kind });
  },
});
