import { healthEndpoints } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import { implement } from '../../http/handlers';
import { hasJobDueBefore } from '../../jobs/queries';
import { Problem } from '../../problem';

export const healthHandlers = implement(healthEndpoints, {
  async getHealth({ db, clock }) {
    if (await hasJobDueBefore(db, clock.now() - MINUTE)) throw new Problem('unavailable');
    return { status: 'ok' as const };
  },
});
