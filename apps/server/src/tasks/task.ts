import type { ProblemCode, ProblemDetails } from '@ronde/contract';
import type { Db } from '../db/database';

/** Long work, done on another thread. Input and output must survive `structuredClone`. */
export interface Task<Input, Output> {
  name: string;
  /** `db` can't write, and shows the database as it stood at the task's first query. */
  run: (db: Db, input: Input) => Promise<Output>;
}

/** List each task in `features/tasks.ts`, where the other thread finds it by name. */
export function defineTask<Input, Output>(
  name: string,
  run: Task<Input, Output>['run'],
): Task<Input, Output> {
  return { name, run };
}

export interface Tasks {
  run<Input, Output>(task: Task<Input, Output>, input: NoInfer<Input>): Promise<Output>;
  /** Work that is not `long` is done on this thread, which spares it the start of another. */
  runIf<Input, Output>(
    long: boolean,
    task: Task<Input, Output>,
    input: NoInfer<Input>,
  ): Promise<Output>;
  close(): Promise<void>;
}

export interface TaskCall {
  name: string;
  input: unknown;
}

/** A thrown error loses its class between threads, so a Problem comes back as data. */
export type TaskAnswer = { output: unknown } | { problem: ProblemCode; details?: ProblemDetails };
