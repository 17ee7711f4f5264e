import { SECOND } from '@ronde/rules';
import { Piscina } from 'piscina';
import type { DatabaseAddress } from '../db/database';
import { Problem } from '../problem';
import type { Task, TaskAnswer, TaskCall, Tasks } from './task';

/** Each thread may hold a whole spreadsheet in memory, so further tasks wait their turn. */
const MAX_THREADS = 2;

/** A thread starts when a task needs it, and ends once it has been idle for a while. */
export function createTasks(workerFile: string, database: DatabaseAddress): Tasks {
  const pool = new Piscina<TaskCall, TaskAnswer>({
    filename: workerFile,
    workerData: database,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: 60 * SECOND,
  });
  return {
    async run<Input, Output>({ name }: Task<Input, Output>, input: Input) {
      const answer = await pool.run({ name, input });
      if ('problem' in answer) throw new Problem(answer.problem, answer.details);
      return answer.output as Output;
    },
    close: () => pool.destroy(),
  };
}
