import { healthEndpoints } from './features/health';
import { inviteEndpoints } from './features/invites';
import { organisationEndpoints } from './features/organisations';
import { placeEndpoints } from './features/places';
import { sessionEndpoints } from './features/sessions';
import { snapshotEndpoints } from './features/snapshot';
import { userEndpoints } from './features/users';

export const endpoints = {
  ...healthEndpoints,
  ...inviteEndpoints,
  ...organisationEndpoints,
  ...placeEndpoints,
  ...sessionEndpoints,
  ...snapshotEndpoints,
  ...userEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/**
 * Every answer carries the server's clock here, in epoch ms. Phones learn their own clock's error
 * from it, and know an answer without it to be a proxy's or a Wi-Fi login page's.
 */
export const SERVER_TIME_HEADER = 'ronde-time';
