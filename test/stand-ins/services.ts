import { createLocalPush } from '@ronde/dev/phone/local-push';
import { createStandInNfc } from '@ronde/dev/phone/nfc';
import { clock } from '@ronde/mobile/src/adapters/clock';
import { v7 } from 'uuid';
import { createTestChatSocket } from './chat-socket';
import { createTestMotion } from './motion';
import { createTestNetwork } from './network';
import { createTestNotifications } from './notifications';
import { createTestAlarm, createTestBackground, createTestDialler } from './safety-devices';
import { createTestSecrets, createTestStorage } from './storage';

/** A service whose one method notes what it was given, under `given`. */
function recorder(method) {
  const given = [];
  return { given, [method]: async (value) => void given.push(value) };
}

/** Every device service, for screen tests. The clock is Jest's. Any service can be replaced. */
export function createTestServices(fetch, replaced = {}) {
  const network = createTestNetwork(fetch);
  const notifications = replaced.notifications ?? createTestNotifications();
  const chatSocket = createTestChatSocket();
  return {
    alarm: createTestAlarm(),
    background: createTestBackground(),
    batteryPercent: async () => 80,
    chatSocket,
    clipboard: recorder('copy'),
    clock,
    defaultServerUrl: 'https://ronde.test',
    deviceLanguage: () => 'en',
    dialler: createTestDialler(),
    fetch: network.fetch,
    files: { ...recorder('save'), pick: async () => null },
    haptics: recorder('buzz'),
    motion: createTestMotion(),
    network,
    newId: () => v7(),
    nfc: createStandInNfc(),
    notifications,
    openSocket: chatSocket.open,
    push: createLocalPush(notifications, 'ExponentPushToken[test]'),
    secrets: createTestSecrets(),
    storage: createTestStorage(),
    ...replaced,
  };
}
