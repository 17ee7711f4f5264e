import { createNetworkSwitch } from './network-switch';

/** The entry point hands these to the app, and the panel's sections work them. */
export const standIns = {
  network: createNetworkSwitch(),
};
