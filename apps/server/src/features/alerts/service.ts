export { describeAlerts } from './views';
export { noteRenewedContact } from './moves';
export { readNightsOf, readStopsOf } from './nights';
export { findCurrentAlerts } from './queries';
export { raiseAlert } from './raise';
