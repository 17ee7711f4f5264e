import type { EventSubject, Volume } from '@ronde/contract';

export interface Push {
  /** The token that the phone registered. */
  to: string;
  title: string;
  body: string;
  data: EventSubject;
  volume: Volume;
  /** How many seconds it may wait for a phone that is out of reach. Left out, the service decides. */
  ttl?: number;
}

export interface PushChannel {
  /** Resolves once the push service has accepted it, with a receipt to check if it gives one. */
  send(push: Push): Promise<{ receiptId: string } | void>;
  /** Rejects with `UndeliverablePush` if the service could not pass the push on. */
  checkReceipt?(receiptId: string): Promise<'delivered' | 'pending'>;
}

/** Trying again can't help. Any other error is retried. */
export class UndeliverablePush extends Error {
  constructor(
    message: string,
    /** The app was removed from the phone, or the token was never valid. */
    readonly deadToken = false,
  ) {
    super(message);
  }
}
