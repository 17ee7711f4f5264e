export { describeAlerts } from './describe';
export { noteRenewedContact } from './moves';
export { readNightsOf, readStopsOf } from './nights';
export { findCurrentAlerts } from './queries';
export { raiseAlert } from './raise';
