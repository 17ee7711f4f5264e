import { defineTask } from '../../tasks/task';
import { writeTimesheets } from './export';
import { readTotals } from './totals';

export const timesheetTasks = {
  file: defineTask('timesheet-file', writeTimesheets),
  totals: defineTask('timesheet-totals', readTotals),
};
