import { createNetworkSwitch } from './network-switch';
import { createStandInNfc } from './nfc';

/** The entry point hands these to the app, and the panel's sections work them. */
export const standIns = {
  network: createNetworkSwitch(),
  nfc: createStandInNfc(),
};
