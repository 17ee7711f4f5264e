import type { Acceleration } from '@ronde/rules';

export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Returns only once the value would outlive the app, and throws otherwise. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

/** Keys hold only letters, digits, dots and hyphens. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Clock {
  /** What the phone's clock says, in epoch ms. Its owner can set it to anything. */
  now(): number;
  /** Ms since some moment. No change of clock moves it, but it may stop while the phone sleeps. */
  monotonic(): number;
  /** Answers with a function that cancels the timer. */
  after(ms: number, callback: () => void): () => void;
}

/** The system's word on the network. It is a hint: only an answer proves that the server is there. */
export interface NetworkSignal {
  subscribe(listener: (connected: boolean) => void): () => void;
}

/** It samples only while it has a listener. Arriving samples are the only proof that it works. */
export interface MotionSensor {
  subscribe(listener: (sample: Acceleration) => void): () => void;
}

/** Opens a WebSocket. No handler is called before it returns, or after `close`. */
export type OpenSocket = (
  url: string,
  handlers: { onOpen: () => void; onText: (text: string) => void; onClose: () => void },
) => { send: (text: string) => void; close: () => void };

export interface ClientServices {
  storage: KeyValueStore;
  secrets: SecretStore;
  clock: Clock;
  network: NetworkSignal;
  motion: MotionSensor;
  batteryPercent: () => Promise<number | undefined>;
  fetch: typeof fetch;
  openSocket: OpenSocket;
  /** UUIDs that rise with time, so that two actions in one millisecond keep their order. */
  newId: () => string;
  /** Used until someone gives another. Null when only the user can know it. */
  defaultServerUrl: string | null;
}
