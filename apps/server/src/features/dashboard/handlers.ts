import { dashboardEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { readDashboard } from './service';

export const dashboardHandlers = implement(dashboardEndpoints, {
  getDashboard: ({ db, clock }, { caller }) => readDashboard(db, caller.organisation, clock.now()),
});
