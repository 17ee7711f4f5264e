import { socketOpener } from '@ronde/client';
import type { Services } from '../ports/services';
import { createAlarm } from './alarm';
import { createBackground } from './background';
import { batteryPercent } from './battery';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { deviceLanguage } from './device-language';
import { createDialler } from './dialler';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createMotionSensor } from './motion';
import { network } from './network';
import { newId } from './new-id';
import { createNotifications } from './notifications';
import { createSecrets } from './secrets';
import { defaultServerUrl } from './server-url';
import { storage } from './storage';

/** What each entry point brings itself, since `dev/` has a stand-in for it. */
type LeftToEntry = 'nfc' | 'push';

/** The real services that work wherever the app runs. */
export function commonAdapters(): Omit<Services, LeftToEntry> {
  return {
    alarm: createAlarm(),
    background: createBackground(),
    batteryPercent,
    clipboard,
    clock,
    defaultServerUrl,
    deviceLanguage,
    dialler: createDialler(),
    // A browser refuses `fetch` as a method of anything but its window.
    fetch: (...call) => fetch(...call),
    files: createFiles(),
    haptics: createHaptics(),
    motion: createMotionSensor(),
    network,
    newId,
    notifications: createNotifications(),
    openSocket: socketOpener(WebSocket),
    secrets: createSecrets(),
    storage,
  };
}
