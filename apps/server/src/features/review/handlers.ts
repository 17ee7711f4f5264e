import { reviewEndpoints, toInstant } from '@ronde/contract';
import { isDismissible, reviewKindsShown, sumBy, unique, type ReviewKind } from '@ronde/rules';
import { hasModule } from '../../access';
import type { Caller } from '../../context';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { Problem } from '../../problem';
import { findRoomLabels } from '../places/service';
import { countOpenItems, findItems, pageOfOpenItems, settleItems } from './queries';

function kindsShownTo({ organisation }: Caller): ReviewKind[] {
  return reviewKindsShown(hasModule(organisation, 'time'));
}

export const reviewHandlers = implement(reviewEndpoints, {
  async listReviewItems({ db }, { caller, query }) {
    const kinds = kindsShownTo(caller).filter((kind) => kind === (query.kind ?? kind));
    const page = await pageOfOpenItems(db, caller.orgId, kinds, query);
    const subjects = page.items.map(({ subject }) => subject);
    const rooms = await findRoomLabels(db, caller.orgId, subjects);
    return mapPage(page, (item) => ({
      ...item,
      raisedAt: toInstant(item.raisedAt),
      room: rooms.get(item.subject) ?? null,
    }));
  },

  async countReviewItems({ db }, { caller }) {
    const counts = await countOpenItems(db, caller.orgId, kindsShownTo(caller));
    return {
      total: sumBy(counts, ({ count }) => count),
      byKind: Object.fromEntries(counts.map(({ kind, count }) => [kind, count])),
    };
  },

  dismissReviewItems: (ctx, { caller, body }) =>
    ctx.write(async (tx) => {
      const items = await findItems(tx.db, caller.orgId, body.ids);
      if (items.length < unique(body.ids).length) throw new Problem('not_found');
      if (!items.every(({ kind }) => isDismissible(kind))) throw new Problem('needs_decision');
      await settleItems(tx, body.ids, caller.userId);
    }),
});
