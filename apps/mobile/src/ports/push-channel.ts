import type { EventFeed } from '@ronde/client';

/** How the server's notifications reach this device. */
export interface PushChannel {
  /** The address to register with the server, or null for a device that has none. */
  getToken: () => Promise<string | null>;
  /** Starts receiving for the person who is signed in. Returns the way to stop. */
  open: (link: { events: EventFeed; onTokenChange: () => void }) => () => void;
}
