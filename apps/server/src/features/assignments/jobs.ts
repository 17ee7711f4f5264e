import { onJob } from '../../jobs/job';
import { reviseMoreNights, reviseOpenNights } from './revisions';

export const assignmentJobs = [
  onJob(reviseMoreNights, (ctx, revision) => ctx.write((tx) => reviseOpenNights(tx, revision))),
];
