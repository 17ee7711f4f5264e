import type { Handler } from '../http/handlers';
import type { JobHandler } from '../jobs/job';
import { deliveryJobs } from './deliveries/jobs';
import { healthHandlers } from './health/handlers';
import { inviteHandlers } from './invites/handlers';
import { notificationHandlers } from './notifications/handlers';
import { notificationJobs } from './notifications/jobs';
import { organisationHandlers } from './organisations/handlers';
import { placeHandlers } from './places/handlers';
import { sessionHandlers } from './sessions/handlers';
import { snapshotHandlers } from './snapshot/handlers';
import { userHandlers } from './users/handlers';

export const handlers: Handler[] = [
  ...healthHandlers,
  ...inviteHandlers,
  ...notificationHandlers,
  ...organisationHandlers,
  ...placeHandlers,
  ...sessionHandlers,
  ...snapshotHandlers,
  ...userHandlers,
];

export const jobHandlers: JobHandler[] = [
  // A kind with no handler here stays due, which /health reports.
  ...deliveryJobs,
  ...notificationJobs,
];
