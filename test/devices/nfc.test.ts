// The adapter runs on the real JavaScript of react-native-nfc-manager. Only its native half is a
// double, written from NfcManager.java and RNNfcManager.swift.
import { createRequire } from 'node:module';
import { createNfc } from '@ronde/mobile/src/adapters/nfc';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const reactNative = vi.hoisted(() => ({
  Platform: { OS: '', constants: { reactNativeVersion: { major: 0, minor: 86, patch: 0 } } },
  AppState: { addEventListener: () => ({ remove() {} }) },
  Linking: { openSettings: vi.fn() },
  TurboModuleRegistry: { get: () => null },
}));
vi.mock('react-native', () => reactNative);

const BLANK_STICKER = { id: '04A1B2C3D4E580', flag: 0x1, iosType: 'mifare' };
const LONG_RANGE_STICKER = { id: 'D4C3B2A1500104E0', flag: 0x8, iosType: 'iso15693' };

function events() {
  const listeners = {};
  const names = ['onDiscoverTag', 'onDiscoverBackgroundTag', 'onSessionClosed', 'onStateChanged'];
  const emitters = names.map((name) => [name, (listener) => (listeners[name] = listener)]);
  return { ...Object.fromEntries(emitters), emit: (name, payload) => listeners[name](payload) };
}

function androidDouble({ hasNfc = true } = {}) {
  const device = {
    ...events(),
    enabled: true,
    readerFlags: 0,
    start: (answer) => answer(hasNfc ? undefined : 'no nfc support'),
    isSupported: (_tech, answer) => answer(null, hasNfc),
    isEnabled: (answer) => answer(null, hasNfc && device.enabled),
    goToNfcSetting: vi.fn((answer) => answer(null, true)),
    registerTagEvent({ isReaderModeEnabled, readerModeFlags }, answer) {
      device.readerFlags = isReaderModeEnabled ? readerModeFlags : 0;
      answer();
    },
    unregisterTagEvent(answer) {
      device.readerFlags = 0;
      answer();
    },
    hold: ({ id, flag }) => device.readerFlags & flag && device.emit('onDiscoverTag', { id }),
  };
  return device;
}

function iphoneDouble() {
  const device = {
    ...events(),
    sheet: null,
    start: (answer) => answer(),
    isSupported: (_tech, answer) => answer(null, true),
    requestTechnology(types, { alertMessage }, answer) {
      if (device.sheet) return answer('Duplicated registration');
      device.sheet = { types, alertMessage, answer };
    },
    // A sticker that was never formatted has no NDEF to read.
    getTag: (readNdef, answer) =>
      readNdef ? answer('NFCError:102') : answer(null, device.sheet.tag),
    cancelTechnologyRequest(answer) {
      if (!device.sheet) return answer('Not even registered');
      setTimeout(() => {
        device.close(200);
        answer();
      }, 500);
    },
    hold({ id, iosType }) {
      if (!device.sheet?.types.includes(iosType)) return;
      device.sheet.tag = { id };
      device.sheet.answer(null, iosType);
    },
    close(code) {
      const { answer } = device.sheet;
      device.sheet = null;
      answer(`NFCError:${code}`);
    },
  };
  return device;
}

function install(os, device) {
  const require = createRequire(import.meta.url);
  for (const path of Object.keys(require.cache)) {
    if (path.includes('react-native-nfc-manager')) delete require.cache[path];
  }
  require.cache[require.resolve('react-native')] = { exports: reactNative, loaded: true };
  reactNative.Platform.OS = os;
  reactNative.TurboModuleRegistry.get = () => device;

  const nfc = createNfc();
  const statuses = [];
  nfc.watchStatus((status) => statuses.push(status));
  async function listen() {
    const controller = new AbortController();
    const session = { tags: [], ended: false, stop: () => controller.abort() };
    const request = {
      prompt: 'Hold it here',
      onTag: (uid) => session.tags.push(uid),
      signal: controller.signal,
    };
    void nfc.listen(request).then(() => (session.ended = true));
    await settle();
    return session;
  }
  return { nfc, device, statuses, listen };
}

const settle = () => vi.advanceTimersByTimeAsync(2000);

beforeEach(() => vi.useFakeTimers().stubGlobal('RN$Bridgeless', true));
afterEach(() => vi.useRealTimers().unstubAllGlobals());

describe('on Android', () => {
  it('reads tag after tag with no pause between, until it is stopped', async () => {
    const { device, listen } = install('android', androidDouble());
    const session = await listen();
    for (const tag of [BLANK_STICKER, LONG_RANGE_STICKER, { ...BLANK_STICKER, id: '' }])
      device.hold(tag);
    expect(session).toMatchObject({
      tags: [BLANK_STICKER.id, LONG_RANGE_STICKER.id, null],
      ended: false,
    });
    session.stop();
    await settle();
    expect(device.readerFlags).toBe(0);
  });

  it('hands the reader from one screen to the next', async () => {
    const { device, listen } = install('android', androidDouble());
    const first = await listen();
    first.stop();
    const second = await listen();
    device.hold(BLANK_STICKER);
    expect([first.tags, second.tags]).toEqual([[], [BLANK_STICKER.id]]);
  });

  it('follows the NFC switch, and opens its settings', async () => {
    const { nfc, device, statuses } = install('android', androidDouble());
    await settle();
    device.enabled = false;
    device.emit('onStateChanged', { state: 'off' });
    nfc.openSettings();
    await settle();
    expect(statuses).toEqual(['ready', 'off']);
    expect(device.goToNfcSetting).toHaveBeenCalled();
  });

  it.each([
    ['a phone without the chip', androidDouble({ hasNfc: false })],
    ['a build without the native module', null],
  ])('says that NFC is missing on %s', async (_, device) => {
    const { statuses } = install('android', device);
    await settle();
    expect(statuses).toEqual(['missing']);
  });
});

describe('on an iPhone', () => {
  it.each([BLANK_STICKER, LONG_RANGE_STICKER])(
    'opens one sheet for a tag of type $iosType',
    async (tag) => {
      const { device, listen } = install('ios', iphoneDouble());
      const session = await listen();
      expect(device.sheet.alertMessage).toBe('Hold it here');
      device.hold(tag);
      await settle();
      expect(session).toMatchObject({ tags: [tag.id], ended: true });
      expect(device.sheet).toBeNull();
    },
  );

  it.each([
    ['Cancel is no failed read', 200, []],
    ['a sheet that times out is no failed read', 201, []],
    ['a tag pulled away is a failed read', 100, [null]],
  ])('%s', async (_, code, tags) => {
    const { device, listen } = install('ios', iphoneDouble());
    const session = await listen();
    device.close(code);
    await settle();
    expect(session).toMatchObject({ tags, ended: true });
  });

  it('waits for one sheet to close before it opens the next', async () => {
    const { device, listen } = install('ios', iphoneDouble());
    (await listen()).stop();
    const second = await listen();
    device.hold(BLANK_STICKER);
    await settle();
    expect(second.tags).toEqual([BLANK_STICKER.id]);
  });

  it('opens the app’s own settings, having no page for NFC', () => {
    install('ios', iphoneDouble()).nfc.openSettings();
    expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  });
});
