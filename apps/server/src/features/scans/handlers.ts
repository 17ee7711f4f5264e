import { scanEndpoints } from '@ronde/contract';
import { visibleUserId } from '../../access';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { datesOfPage } from '../shifts/service';
import { pooled, receiveUpload } from '../uploads/service';
import { pageOfScans } from './queries';
import { scanQueue, skipQueue } from './queues';
import { toScan } from './views';

const receiveScans = pooled(scanQueue);

export const scanHandlers = implement(scanEndpoints, {
  uploadScans: (ctx, { caller, body }) => receiveScans(ctx, caller, body),

  uploadSkips: (ctx, { caller, body }) =>
    ctx.write((tx) => receiveUpload(tx, caller, body, skipQueue)),

  async listScans({ db }, { caller, query }) {
    const visible = { ...query, userId: visibleUserId(caller, query.userId) };
    const dates = await datesOfPage(db, caller.orgId, visible);
    return mapPage(await pageOfScans(db, caller.orgId, { ...visible, ...dates }), toScan);
  },
});
