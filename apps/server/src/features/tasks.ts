import type { Task } from '../tasks/task';
import { slipsTask } from './activations/tasks';
import { dashboardJsonTask } from './dashboard/tasks';
import { importTasks } from './imports/tasks';
import { placesJsonTask } from './places/tasks';
import { ownDataTask } from './privacy/tasks';
import { proofTask } from './proof/tasks';
import { reportTasks } from './reports/tasks';
import { timesheetTasks } from './timesheets/tasks';

/** Apart from the handlers' list, so that a thread loads only what its tasks need. */
export const tasks: Task<never, unknown>[] = [
  ...Object.values(importTasks),
  proofTask,
  ...Object.values(reportTasks),
  dashboardJsonTask,
  placesJsonTask,
  ownDataTask,
  slipsTask,
  ...Object.values(timesheetTasks),
];
