import { activationEndpoints } from './features/activations';
import { alertEndpoints } from './features/alerts';
import { assignmentEndpoints } from './features/assignments';
import { auditEndpoints } from './features/audit';
import { chatEndpoints } from './features/chat';
import { dashboardEndpoints } from './features/dashboard';
import { healthEndpoints } from './features/health';
import { heartbeatEndpoints } from './features/heartbeats';
import { importEndpoints } from './features/imports';
import { inviteEndpoints } from './features/invites';
import { notificationEndpoints } from './features/notifications';
import { organisationEndpoints } from './features/organisations';
import { passwordEndpoints } from './features/passwords';
import { placeEndpoints } from './features/places';
import { privacyEndpoints } from './features/privacy';
import { proofEndpoints } from './features/proof';
import { replacementEndpoints } from './features/replacements';
import { reportEndpoints } from './features/reports';
import { retentionEndpoints } from './features/retention';
import { reviewEndpoints } from './features/review';
import { routeEndpoints } from './features/routes';
import { scanEndpoints } from './features/scans';
import { scheduleEndpoints } from './features/schedule';
import { sessionEndpoints } from './features/sessions';
import { shiftEndpoints } from './features/shifts';
import { snapshotEndpoints } from './features/snapshot';
import { ticketEndpoints } from './features/tickets';
import { timesheetEndpoints } from './features/timesheets';
import { uploadEndpoints } from './features/uploads';
import { userEndpoints } from './features/users';

export const endpoints = {
  ...activationEndpoints,
  ...alertEndpoints,
  ...assignmentEndpoints,
  ...auditEndpoints,
  ...chatEndpoints,
  ...dashboardEndpoints,
  ...healthEndpoints,
  ...heartbeatEndpoints,
  ...importEndpoints,
  ...inviteEndpoints,
  ...notificationEndpoints,
  ...organisationEndpoints,
  ...passwordEndpoints,
  ...placeEndpoints,
  ...privacyEndpoints,
  ...proofEndpoints,
  ...replacementEndpoints,
  ...reportEndpoints,
  ...retentionEndpoints,
  ...reviewEndpoints,
  ...routeEndpoints,
  ...scanEndpoints,
  ...scheduleEndpoints,
  ...sessionEndpoints,
  ...shiftEndpoints,
  ...snapshotEndpoints,
  ...ticketEndpoints,
  ...timesheetEndpoints,
  ...uploadEndpoints,
  ...userEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/**
 * Every answer carries the server's clock here, in epoch ms. Phones learn their own clock's error
 * from it, and know an answer without it to be a proxy's or a Wi-Fi login page's.
 */
export const SERVER_TIME_HEADER = 'ronde-time';
