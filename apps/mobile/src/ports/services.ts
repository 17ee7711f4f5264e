import type { ClientServices } from '@ronde/client';
import type { Language } from '@ronde/rules';
import type { Alarm } from './alarm';
import type { Background } from './background';
import type { Clipboard } from './clipboard';
import type { Dialler } from './dialler';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Nfc } from './nfc';
import type { Notifications } from './notifications';
import type { PushChannel } from './push-channel';

/** All that the app asks of the device. An entry point hands it to `start`. */
export interface Services extends ClientServices {
  alarm: Alarm;
  background: Background;
  clipboard: Clipboard;
  deviceLanguage: () => Language;
  dialler: Dialler;
  files: Files;
  haptics: Haptics;
  nfc: Nfc;
  notifications: Notifications;
  push: PushChannel;
}
