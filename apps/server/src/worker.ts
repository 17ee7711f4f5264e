// The entry point of the threads that do long work.
import { workerData } from 'piscina';
import type { DatabaseAddress } from './db/database';
import { readDatabase } from './db/open';
import { tasks } from './features/tasks';
import { Problem } from './problem';
import type { TaskAnswer, TaskCall } from './tasks/task';

export default async function answer({ name, input }: TaskCall): Promise<TaskAnswer> {
  const task = tasks.find((listed) => listed.name === name);
  if (!task) throw new Error(`The task "${name}" is not listed in features/tasks.ts.`);
  try {
    const address = workerData as DatabaseAddress;
    return { output: await readDatabase(address, (db) => task.run(db, input as never)) };
  } catch (error) {
    if (error instanceof Problem) return { problem: error.code, details: error.details };
    throw error;
  }
}
