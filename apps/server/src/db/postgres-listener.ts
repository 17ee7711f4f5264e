import { SECOND } from '@ronde/rules';
import pg from 'pg';

export const SIGNAL_CHANNEL = 'ronde_signals';

interface Hooks {
  onTopic: (topic: string) => void;
  /** Signals sent while the connection was down are gone, so everyone must look again. */
  onConnected: () => void;
  onError: (error: unknown) => void;
}

/** Keeps one connection listening for other servers' signals. Resolves to the way to stop. */
export async function keepListening(
  config: pg.ClientConfig,
  hooks: Hooks,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  function reconnectSoon(): void {
    clearTimeout(retry);
    retry = setTimeout(() => void connect(), SECOND);
  }

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('notification', ({ payload = '' }) => hooks.onTopic(payload));
    client.on('error', hooks.onError);
    client.on('end', reconnectSoon);
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      hooks.onConnected();
    } catch (error) {
      hooks.onError(error);
      await client.end();
    }
  }

  await connect();
  return async () => {
    clearTimeout(retry);
    await client.off('end', reconnectSoon).end();
  };
}
