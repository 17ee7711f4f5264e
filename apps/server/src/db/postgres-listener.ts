import { SECOND } from '@ronde/rules';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { configFor, droppedAfterSilence } from './postgres-connection';

export const SIGNAL_CHANNEL = 'ronde_signals';

// Without a ping, a dead connection would look just like a quiet night.
const PING_EVERY = SECOND;
const DEAD_AFTER = 3 * SECOND;
const RECONNECT_AFTER = SECOND / 2;

interface Hooks {
  onTopic: (topic: string) => void;
  /** Signals sent while the connection was down are gone, so everyone must look again. */
  onConnected: () => void;
  onError: (error: unknown) => void;
}

/** Keeps one connection listening for other servers' signals. Resolves to the way to stop. */
export async function keepListening(url: string, hooks: Hooks): Promise<() => Promise<void>> {
  let client: pg.Client;
  let ping: NodeJS.Timeout | undefined;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  function pingSoon(): void {
    ping = setTimeout(() => void client.query('select').then(pingSoon, noop), PING_EVERY);
  }

  function onEnd(): void {
    clearTimeout(ping);
    if (!stopped) retry = setTimeout(() => void connect(), RECONNECT_AFTER);
  }

  async function connect(): Promise<void> {
    client = new pg.Client({ ...configFor(url), ...droppedAfterSilence(DEAD_AFTER) });
    client.on('notification', ({ payload = '' }) => hooks.onTopic(payload));
    client.on('error', hooks.onError).once('end', onEnd);
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      pingSoon();
      hooks.onConnected();
    } catch (error) {
      hooks.onError(error);
      await client.end();
    }
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
