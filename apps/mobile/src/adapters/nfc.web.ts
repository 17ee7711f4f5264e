import { whenAborted, type Nfc, type NfcStatus } from '../ports/nfc';

/** Web NFC, which Chrome on Android has over HTTPS, and TypeScript's DOM types lack. */
interface NdefReader {
  onreading: ((event: { serialNumber: string }) => void) | null;
  onreadingerror: (() => void) | null;
  scan(options: { signal: AbortSignal }): Promise<void>;
}

/** A browser tells that NFC is off or absent only by refusing to scan. */
const STATUS_BY_ERROR: Record<string, NfcStatus> = {
  NotReadableError: 'off',
  NotSupportedError: 'missing',
};

export function createNfc(): Nfc {
  const { NDEFReader } = globalThis as { NDEFReader?: new () => NdefReader };
  const listeners = new Set<(status: NfcStatus) => void>();

  return {
    staysArmed: true,
    watchStatus(listener) {
      // Coming back from the phone's settings is the moment to try again.
      const hope = (): void => listener(NDEFReader ? 'ready' : 'missing');
      listeners.add(listener);
      document.addEventListener('visibilitychange', hope);
      hope();
      return () => {
        listeners.delete(listener);
        document.removeEventListener('visibilitychange', hope);
      };
    },
    async listen({ onTag, signal }) {
      if (!NDEFReader) return;
      const reader = new NDEFReader();
      reader.onreading = ({ serialNumber }) => onTag(serialNumber || null);
      reader.onreadingerror = () => onTag(null);
      try {
        await reader.scan({ signal });
        await whenAborted(signal);
      } catch (error) {
        // Any other refusal is for want of permission, which the next press of Scan asks for.
        const status = STATUS_BY_ERROR[(error as DOMException).name];
        if (status) listeners.forEach((listener) => listener(status));
      }
    },
  };
}
