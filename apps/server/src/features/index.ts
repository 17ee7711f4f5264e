import type { Handler } from '../http/handlers';
import type { JobHandler } from '../jobs/job';
import { alertHandlers } from './alerts/handlers';
import { alertJobs } from './alerts/jobs';
import { auditHandlers } from './audit/handlers';
import { dashboardHandlers } from './dashboard/handlers';
import { activationHandlers } from './activations/handlers';
import { assignmentHandlers } from './assignments/handlers';
import { chatHandlers } from './chat/handlers';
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
import { proofHandlers } from './proof/handlers';
import { privacyHandlers } from './privacy/handlers';
import { replacementHandlers } from './replacements/handlers';
import { reportHandlers } from './reports/handlers';
import { reviewHandlers } from './review/handlers';
import { retentionHandlers } from './retention/handlers';
import { retentionJobs } from './retention/jobs';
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
  ...alertHandlers,
  ...auditHandlers,
  ...dashboardHandlers,
  ...activationHandlers,
  ...assignmentHandlers,
  ...chatHandlers,
  ...healthHandlers,
  ...importHandlers,
  ...inviteHandlers,
  ...notificationHandlers,
  ...organisationHandlers,
  ...passwordHandlers,
  ...placeHandlers,
  ...proofHandlers,
  ...privacyHandlers,
  ...replacementHandlers,
  ...reportHandlers,
  ...reviewHandlers,
  ...retentionHandlers,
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

export const jobHandlers: JobHandler[] = [
  // A kind with no handler here stays due, which /health reports.
  ...alertJobs,
  ...deliveryJobs,
  ...notificationJobs,
  ...passwordJobs,
  ...placeJobs,
  ...retentionJobs,
  ...scheduleJobs,
  ...shiftJobs,
  ...watchJobs,
];
