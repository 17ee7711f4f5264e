import { SECOND } from '@ronde/rules';
import { Piscina } from 'piscina';
import type { Services } from '../context';
import { Problem } from '../problem';
import type { Task, TaskAnswer, TaskCall, Tasks } from './task';

/** Each thread may hold a whole spreadsheet in memory, so further tasks wait their turn. */
const MAX_THREADS = 2;

/** A low ceiling makes V8 collect sooner. A task that needs more loses its thread, and nothing else. */
const MAX_HEAP_MB = 448;

function explain(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Problem('too_large') : error;
}

/** A thread starts when a task needs it, and ends once it has been idle for a while. */
export function createTasks({ workerFile, db, log }: Services): Tasks {
  const pool = new Piscina<TaskCall, TaskAnswer>({
    workerData: db.address,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: 60 * SECOND,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB, maxYoungGenerationSizeMb: 16 },
  });
  pool.on('error', (error: unknown) => log.error({ err: error }, 'an idle thread failed'));
  return {
    async run<Input, Output>({ name }: Task<Input, Output>, input: Input) {
      // Named with each task, a module that can't load fails the task. Named once, it would hang it.
      const answer = await pool.run({ name, input }, { filename: workerFile }).catch(explain);
      if ('problem' in answer) throw new Problem(answer.problem, answer.details);
      return answer.output as Output;
    },
    runIf(long, task, input) {
      return long ? this.run(task, input) : task.run(db.reader, input);
    },
    close: () => pool.destroy(),
  };
}
