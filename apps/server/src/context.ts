import type { Role } from '@ronde/rules';
import type { FastifyBaseLogger } from 'fastify';
import type { Database, Db, Transaction } from './db/database';
import type { OrganisationRow, UserRow } from './db/tables/accounts';
import type { OwnUptime } from './jobs/uptime';
import type { Clock } from './ports/clock';
import type { Mailer } from './ports/mailer';
import type { PushChannel } from './ports/push-channel';
import type { SmsSender } from './ports/sms-sender';
import type { RightOfWay } from './right-of-way';
import type { Shutdown } from './shutdown';
import type { Tasks } from './tasks/task';

export interface Settings {
  /** Where phones reach the API, with no closing slash. */
  publicUrl: string;
  /** Where people open the web app, for the links that are sent to them. */
  appUrl: string;
  /** The exported web app, to serve under /app. */
  webRoot?: string;
  /** Without one, the server generates its own and stores it. */
  sessionSecret?: string;
  rateLimitPerMinute: number;
  /** Argon2id's KiB and passes. Without it they are the library's 19 MiB and two. */
  passwordCost?: { memoryCost: number; timeCost: number };
  /** The proxies whose word on a caller's address is believed: addresses or ranges, with commas. */
  trustedProxies?: string;
}

/** What an entry point hands in. A channel is null where none is set up. */
export interface Services {
  db: Database;
  clock: Clock;
  mailer: Mailer | null;
  sms: SmsSender | null;
  push: PushChannel | null;
  log: FastifyBaseLogger;
  settings: Settings;
  /** The path of a module that Node can load as `worker.ts`. */
  workerFile: string;
}

export interface SessionTokens {
  issue(): Promise<{ token: string; sessionId: string }>;
  sessionIdOf(token: string): Promise<string | undefined>;
}

export interface Tx extends Transaction {
  now: number;
}

export interface Context extends Omit<Services, 'db'> {
  /** Reads what is committed. Inside `write`, use only the transaction's handle. */
  db: Db;
  /** All or nothing, and on disk when it resolves. `work` may be run again, and must await only its queries. */
  write: <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;
  /** As `write`, for steps that only prepare a change, which the audit log must not take for it. */
  prepare: Context['write'];
  listen: Database['listen'];
  queriesBlock: Database['queriesBlock'];
  tokens: SessionTokens;
  uptime: OwnUptime;
  shutdown: Shutdown;
  rightOfWay: RightOfWay;
  tasks: Tasks;
}

export interface Caller {
  userId: string;
  orgId: string;
  role: Role;
  user: UserRow;
  organisation: OrganisationRow;
  session: { id: string; expiresAt: number };
}
