import type { Task } from '../tasks/task';
import { slipsTask } from './activations/tasks';
import { dashboardJsonTask } from './dashboard/tasks';
import { importTasks } from './imports/tasks';
import { proofTask } from './proof/tasks';
import { ownDataTask } from './privacy/tasks';
import { retentionPreviewTask } from './retention/tasks';
import { reportTask } from './reports/tasks';
import { placesJsonTask } from './places/tasks';
import { timesheetTasks } from './timesheets/tasks';

export const tasks: Task<never, unknown>[] = [
  // Apart from the handlers' list, so that a thread loads only what its tasks need.
  ...Object.values(importTasks),
  proofTask,
  reportTask,
  dashboardJsonTask,
  placesJsonTask,
  ownDataTask,
  retentionPreviewTask,
  slipsTask,
  ...Object.values(timesheetTasks),
];
