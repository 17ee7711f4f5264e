import { dashboardEndpoints } from '@ronde/contract';
import { implement, sendJson } from '../../http/handlers';
import { hasMoreOnShiftThan } from './queries';
import { readDashboard } from './service';
import { dashboardJsonTask } from './tasks';

/** Describing more could delay an SOS, so it goes to another thread. */
const PEOPLE_ON_THIS_THREAD = 1000;

export const dashboardHandlers = implement(dashboardEndpoints, {
  async getDashboard({ db, clock, tasks }, { caller: { organisation }, reply }) {
    const now = clock.now();
    if (!(await hasMoreOnShiftThan(db, organisation.id, PEOPLE_ON_THIS_THREAD))) {
      return readDashboard(db, organisation, now);
    }
    const json = await tasks.run(dashboardJsonTask, { organisation, now });
    return sendJson(reply, json);
  },
});
