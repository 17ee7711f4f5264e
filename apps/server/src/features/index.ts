import type { Handler } from '../http/handlers';
import type { JobHandler } from '../jobs/job';
import { activationHandlers } from './activations/handlers';
import { alertHandlers } from './alerts/handlers';
import { alertJobs } from './alerts/jobs';
import { assignmentHandlers } from './assignments/handlers';
import { assignmentJobs } from './assignments/jobs';
import { auditHandlers } from './audit/handlers';
import { chatHandlers } from './chat/handlers';
import { dashboardHandlers } from './dashboard/handlers';
import { deliveryJobs } from './deliveries/jobs';
import { healthHandlers } from './health/handlers';
import { importHandlers } from './imports/handlers';
import { inviteHandlers } from './invites/handlers';
import { notificationHandlers } from './notifications/handlers';
import { notificationJobs } from './notifications/jobs';
import { organisationHandlers } from './organisations/handlers';
import { passwordHandlers } from './passwords/handlers';
import { passwordJobs } from './passwords/jobs';
import { placeHandlers } from './places/handlers';
import { placeJobs } from './places/jobs';
import { privacyHandlers } from './privacy/handlers';
import { proofHandlers } from './proof/handlers';
import { replacementHandlers } from './replacements/handlers';
import { reportHandlers } from './reports/handlers';
import { retentionHandlers } from './retention/handlers';
import { retentionJobs } from './retention/jobs';
import { reviewHandlers } from './review/handlers';
import { routeHandlers } from './routes/handlers';
import { scanHandlers } from './scans/handlers';
import { scheduleHandlers } from './schedule/handlers';
import { scheduleJobs } from './schedule/jobs';
import { sessionHandlers } from './sessions/handlers';
import { shiftHandlers } from './shifts/handlers';
import { shiftJobs } from './shifts/jobs';
import { snapshotHandlers } from './snapshot/handlers';
import { ticketHandlers } from './tickets/handlers';
import { timesheetHandlers } from './timesheets/handlers';
import { uploadHandlers } from './uploads/handlers';
import { userHandlers } from './users/handlers';
import { watchHandlers } from './watch/handlers';
import { watchJobs } from './watch/jobs';

export const handlers: Handler[] = [
  ...activationHandlers,
  ...alertHandlers,
  ...assignmentHandlers,
  ...auditHandlers,
  ...chatHandlers,
  ...dashboardHandlers,
  ...healthHandlers,
  ...importHandlers,
  ...inviteHandlers,
  ...notificationHandlers,
  ...organisationHandlers,
  ...passwordHandlers,
  ...placeHandlers,
  ...privacyHandlers,
  ...proofHandlers,
  ...replacementHandlers,
  ...reportHandlers,
  ...retentionHandlers,
  ...reviewHandlers,
  ...routeHandlers,
  ...scanHandlers,
  ...scheduleHandlers,
  ...sessionHandlers,
  ...shiftHandlers,
  ...snapshotHandlers,
  ...ticketHandlers,
  ...timesheetHandlers,
  ...uploadHandlers,
  ...userHandlers,
  ...watchHandlers,
];

/** A kind with no handler here stays due, which /health reports. */
export const jobHandlers: JobHandler[] = [
  ...alertJobs,
  ...assignmentJobs,
  ...deliveryJobs,
  ...notificationJobs,
  ...passwordJobs,
  ...placeJobs,
  ...retentionJobs,
  ...scheduleJobs,
  ...shiftJobs,
  ...watchJobs,
];
