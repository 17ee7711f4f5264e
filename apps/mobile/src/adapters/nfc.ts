import { AppState, Linking, Platform } from 'react-native';
import type * as NfcLibrary from 'react-native-nfc-manager';
import { whenAborted, type Nfc, type NfcRequest, type NfcStatus } from '../ports/nfc';

type Library = typeof NfcLibrary;

/** Null in a build without the native module, where loading the library throws. */
function loadLibrary(): Library | null {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import can't be caught
    return require('react-native-nfc-manager') as Library;
  } catch {
    return null;
  }
}

async function readStatus({ default: manager }: Library): Promise<NfcStatus> {
  if (!(await manager.isSupported())) return 'missing';
  // It registers for Android's on and off broadcasts, once however often it is called.
  await manager.start();
  return (await manager.isEnabled()) ? 'ready' : 'off';
}

/**
 * Reader mode reports each tag's UID as it is discovered. Nothing connects to the tag, so there is
 * no request to cancel between two, and no moment at which the phone is deaf.
 */
async function listenOnAndroid(library: Library, { onTag, signal }: NfcRequest): Promise<void> {
  const { default: manager, NfcAdapter, NfcEvents } = library;
  manager.setEventListener(NfcEvents.DiscoverTag, (tag) => onTag(tag.id || null));
  try {
    await manager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_V |
        NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
        NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
    });
    await whenAborted(signal);
  } finally {
    manager.setEventListener(NfcEvents.DiscoverTag, null);
    await manager.unregisterTagEvent();
  }
}

async function readOnIphone(library: Library, request: NfcRequest): Promise<void> {
  const { default: manager, NfcError, NfcTech } = library;
  const { prompt, onTag, signal } = request;
  try {
    // Asking for NDEF would miss a blank sticker.
    const technologies = [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep];
    const found = manager.requestTechnology(technologies, { alertMessage: prompt });
    await Promise.race([found, whenAborted(signal)]);
    if (!signal.aborted) onTag((await manager.getTag({ readNdef: false }))?.id || null);
  } catch (error) {
    if (!(error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout)) throw error;
  } finally {
    await manager.cancelTechnologyRequest();
  }
}

export function createNfc(): Nfc {
  const library = loadLibrary();
  const onAndroid = Platform.OS === 'android';
  const checks = new Set<() => void>();
  let lastSession = Promise.resolve();

  library?.default.setEventListener(library.NfcEvents.StateChanged, () =>
    checks.forEach((check) => check()),
  );

  async function runSession(request: NfcRequest): Promise<void> {
    if (!library || request.signal.aborted) return;
    await (onAndroid ? listenOnAndroid : readOnIphone)(library, request).catch(() => {
      if (!request.signal.aborted) request.onTag(null);
    });
  }

  return {
    staysArmed: onAndroid,
    watchStatus(listener) {
      function check(): void {
        if (!library) return listener('missing');
        void readStatus(library)
          .catch((): NfcStatus => 'missing')
          .then((status) => checks.has(check) && listener(status));
      }
      const returns = AppState.addEventListener('change', (state) => state === 'active' && check());
      checks.add(check);
      check();
      return () => {
        checks.delete(check);
        returns.remove();
      };
    },
    // The library holds one session at a time, and closes it only after a while.
    listen: (request) => (lastSession = lastSession.then(() => runSession(request))),
    // The library's types also promise `goToNfcSetting` on iOS, which has no such page.
    openSettings: () =>
      void (onAndroid && library ? library.default.goToNfcSetting() : Linking.openSettings()),
  };
}
