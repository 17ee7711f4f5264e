import type { ClientServices } from '@ronde/client';
import { createStore, type StoreApi } from 'zustand';

type Connection = Pick<ClientServices, 'fetch' | 'network' | 'openSocket'>;

export interface NetworkSwitch {
  online: StoreApi<boolean>;
  /** The same services, cut off while the switch is. */
  around(real: Connection): Connection;
}

/** Airplane mode for the app alone: the bundler and the panel stay connected. */
export function createNetworkSwitch(): NetworkSwitch {
  const online = createStore(() => true);
  return {
    online,
    around: (real) => ({
      async fetch(input, init) {
        if (!online.getState()) throw new TypeError('Network request failed');
        const controller = new AbortController();
        const abort = (): void => controller.abort();
        if (init?.signal?.aborted) abort();
        init?.signal?.addEventListener('abort', abort);
        const stopWatching = online.subscribe(abort);
        return real.fetch(input, { ...init, signal: controller.signal }).finally(stopWatching);
      },
      // The client closes a socket that is open by itself, when it hears that the network is gone.
      openSocket(url, handlers) {
        if (online.getState()) return real.openSocket(url, handlers);
        const refusal = setTimeout(handlers.onClose);
        return { send: () => undefined, close: () => clearTimeout(refusal) };
      },
      network: {
        subscribe(listener) {
          const stops = [
            online.subscribe((connected) => listener(connected)),
            real.network.subscribe((connected) => listener(connected && online.getState())),
          ];
          return () => stops.forEach((stop) => stop());
        },
      },
    }),
  };
}
