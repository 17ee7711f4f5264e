import type { Context } from '../context';

/** Names a kind of job and ties it to its payload's type. */
export interface JobKind<Payload extends object> {
  name: string;
  payload?: Payload;
}

/** Returning a time runs the job again then. Throwing retries it. */
type Run<Payload> = (ctx: Context, payload: Payload) => Promise<{ againAt: number } | void>;

export interface JobHandler {
  kind: string;
  run: Run<object>;
}

/** A job can run twice, after a crash or a timeout, so `run` checks the rows before it acts. */
export function onJob<Payload extends object>(
  kind: JobKind<Payload>,
  run: Run<Payload>,
): JobHandler {
  return { kind: kind.name, run: run as Run<object> };
}

/** Fails a job for good, where trying again can't help. */
export class PermanentFailure extends Error {}
