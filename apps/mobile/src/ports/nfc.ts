export type NfcStatus = 'ready' | 'off' | 'missing';

export interface NfcRequest {
  /** For the system's own sheet, where it shows one. */
  prompt: string;
  /** The UID as the device spells it, or null for a tag that could not be read. */
  onTag: (uid: string | null) => void;
  signal: AbortSignal;
}

export interface Nfc {
  /** It reads tag after tag, unseen. An iPhone instead opens a sheet for each. */
  staysArmed: boolean;
  /** Tells the status once it is known, and again whenever it may have changed. */
  watchStatus(listener: (status: NfcStatus) => void): () => void;
  /** Reads until the signal aborts or the device ends the session. It never rejects. */
  listen(request: NfcRequest): Promise<void>;
  /** Absent where the app can't open them. */
  openSettings?: () => void;
}

/** Resolves when a request's caller has had enough. */
export function whenAborted(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}
