import { defineTask } from '../../tasks/task';
import { readReport } from './totals';

export const reportTask = defineTask('report', readReport);
