import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  whenAborted,
  type Nfc,
  type NfcRequest,
  type NfcStatus,
} from '@ronde/mobile/src/ports/nfc';

interface ReaderState {
  status: NfcStatus;
  /** Reads one tag for each press of Scan. */
  likeIphone: boolean;
  /** Null while no screen is reading. */
  onTag: NfcRequest['onTag'] | null;
}

export interface StandInNfc extends Nfc {
  reader: StoreApi<ReaderState>;
  /** Holds a tag to the phone, or with null, one that can't be read. */
  tap: (uid: string | null) => void;
}

export function createStandInNfc(): StandInNfc {
  const reader = createStore<ReaderState>(() => ({
    status: 'ready',
    likeIphone: false,
    onTag: null,
  }));
  return {
    reader,
    tap: (uid) => reader.getState().onTag?.(uid),
    get staysArmed() {
      return !reader.getState().likeIphone;
    },
    watchStatus(listener) {
      listener(reader.getState().status);
      return reader.subscribe(({ status }) => listener(status));
    },
    listen: (request) =>
      new Promise((resolve) => {
        function end(): void {
          if (reader.getState().onTag === onTag) reader.setState({ onTag: null });
          resolve();
        }
        function onTag(uid: string | null): void {
          request.onTag(uid);
          if (reader.getState().likeIphone) end();
        }
        reader.setState({ onTag });
        void whenAborted(request.signal).then(end);
      }),
    openSettings() {
      if (reader.getState().status === 'off') reader.setState({ status: 'ready' });
    },
  };
}
