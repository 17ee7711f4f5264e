import { onJob } from '../../jobs/job';
import { resetRequest, sendReset } from './service';

export const passwordJobs = [
  onJob(resetRequest, (ctx, name) => ctx.write((tx) => sendReset(tx, ctx.settings, name))),
];
