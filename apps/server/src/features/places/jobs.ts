import { onJob } from '../../jobs/job';
import { discardStaged } from './staging';
import { discardBatch } from './staging-queries';

export const placeJobs = [
  onJob(discardStaged, async (ctx, { importId, batches }) => {
    for (let batch = 0; batch < batches; batch++) {
      await ctx.write(({ db }) => discardBatch(db, { importId, batch }));
    }
  }),
];
