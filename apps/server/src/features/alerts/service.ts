export { readNightsOf, readStopsOf } from './nights';
export { findCurrentAlerts } from './queries';
export { raiseAlert } from './raise';
export { noteRenewedContact } from './renewed-contact';
export { describeAlerts } from './views';
