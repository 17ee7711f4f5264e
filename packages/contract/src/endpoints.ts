import { alertEndpoints } from './features/alerts';
import { assignmentEndpoints } from './features/assignments';
import { auditEndpoints } from './features/audit';
import { dashboardEndpoints } from './features/dashboard';
import { chatEndpoints } from './features/chat';
import { healthEndpoints } from './features/health';
import { heartbeatEndpoints } from './features/heartbeats';
import { activationEndpoints } from './features/activations';
import { importEndpoints } from './features/imports';
import { inviteEndpoints } from './features/invites';
import { notificationEndpoints } from './features/notifications';
import { organisationEndpoints } from './features/organisations';
import { passwordEndpoints } from './features/passwords';
import { placeEndpoints } from './features/places';
import { proofEndpoints } from './features/proof';
import { privacyEndpoints } from './features/privacy';
import { replacementEndpoints } from './features/replacements';
import { reportEndpoints } from './features/reports';
import { reviewEndpoints } from './features/review';
import { retentionEndpoints } from './features/retention';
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
  ...dashboardEndpoints,
  ...chatEndpoints,
  ...healthEndpoints,
  ...heartbeatEndpoints,
  ...importEndpoints,
  ...inviteEndpoints,
  ...notificationEndpoints,
  ...organisationEndpoints,
  ...passwordEndpoints,
  ...placeEndpoints,
  ...proofEndpoints,
  ...privacyEndpoints,
  ...replacementEndpoints,
  ...reportEndpoints,
  ...reviewEndpoints,
  ...retentionEndpoints,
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
