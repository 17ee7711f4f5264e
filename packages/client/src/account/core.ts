import type { Me } from '@ronde/contract';
import type { Api } from '../api/create-api';
import type { Connection } from '../api/transport';
import type { Outbox } from '../outbox/outbox';
import type { ClientServices } from '../ports';
import type { Holds } from '../support/holds';
import type { Scope } from '../support/scope';
import type { Shelf } from '../support/shelf';
import type { Readable } from '../support/store';
import type { Reading, Time } from '../time';
import type { Holdings } from './snapshot-cache';

/** What all the accounts on a phone share. */
export interface Phone {
  services: ClientServices;
  time: Time;
  foreground: Readable<boolean>;
  /** Held while the app must go on running with the screen locked. */
  awake: Holds;
}

export interface Session {
  serverUrl: string;
  token: string;
  me: Me;
}

export interface AccountState extends Me, Holdings {
  /** When the server last confirmed the snapshot. Null until it has since the app started. */
  refreshedAt: number | null;
  refreshFailed: boolean;
  /** The server answered the latest call. */
  online: boolean;
  /** The session has run out or was revoked. */
  expired: boolean;
  /** The problem code of a 401 or 403, after which the token is of no more use. */
  rejection: string | null;
  /** Its owner has left, and the session stays open only to send what they left behind. */
  signedOut: boolean;
  /** Nothing is left to send, and the server has been asked to end the session. */
  loggingOut: boolean;
}

/** What every queued item starts from. */
export interface Stamp {
  id: string;
  at: string;
  clockOffsetMs: number;
}

/** One person's session, cache and outbox: what the other parts of an account are built on. */
export interface AccountCore {
  userId: string;
  serverUrl: string;
  api: Api;
  connection: Connection;
  state: Readable<AccountState>;
  outbox: Outbox;
  /** This person's own part of the phone's store. It outlives sign-out. */
  storage: Shelf;
  /** Closes with the session. */
  scope: Scope;
  time: Time;
  foreground: Readable<boolean>;
  newId: () => string;
  stamp: (reading?: Reading) => Stamp;
  /** Brings the snapshot up to date, and says whether it could. It never throws. */
  refresh: () => Promise<boolean>;
  /** Keeps the session open after sign-out, until the function that it answers with is called. */
  holdSession: () => () => void;
  /** Sends what is left, ends the session on the server, and closes the scope. */
  leave: () => void;
}
