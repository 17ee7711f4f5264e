import { defineTask } from '../../tasks/task';
import { readScores, readTime } from './totals';

/** A report's halves, which two threads add up side by side. */
export const reportTasks = {
  scores: defineTask('report-scores', readScores),
  time: defineTask('report-time', readTime),
};
