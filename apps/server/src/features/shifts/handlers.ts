import { shiftEndpoints } from '@ronde/contract';
import { visibleUserId } from '../../access';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { receiveUpload } from '../uploads/service';
import { pageOfShifts } from './queries';
import { shiftEventQueue } from './queues';
import { toShift } from './service';

export const shiftHandlers = implement(shiftEndpoints, {
  uploadShiftEvents: (ctx, { caller, body }) =>
    ctx.write((tx) => receiveUpload(tx, caller, body, shiftEventQueue)),

  async listShifts({ db }, { caller, query }) {
    const userId = visibleUserId(caller, query.userId);
    return mapPage(await pageOfShifts(db, caller.orgId, { ...query, userId }), toShift);
  },
});
