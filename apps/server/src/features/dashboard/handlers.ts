import { dashboardEndpoints } from '@ronde/contract';
import { implement, sendJson } from '../../http/handlers';
import { hasMoreOnShiftThan } from './queries';
import { dashboardJsonTask } from './tasks';

/** Describing more could delay an SOS, so it goes to another thread. */
const PEOPLE_ON_THIS_THREAD = 1000;

export const dashboardHandlers = implement(dashboardEndpoints, {
  async getDashboard({ db, clock, tasks }, { caller: { organisation }, reply }) {
    const long = await hasMoreOnShiftThan(db, organisation.id, PEOPLE_ON_THIS_THREAD);
    const request = { organisation, now: clock.now() };
    return sendJson(reply, await tasks.runIf(long, dashboardJsonTask, request));
  },
});
