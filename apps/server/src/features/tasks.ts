import type { Task } from '../tasks/task';

export const tasks: Task<never, unknown>[] = [
  // Apart from the handlers' list, so that a thread loads only what its tasks need.
];
