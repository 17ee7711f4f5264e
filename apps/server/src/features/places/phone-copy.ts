import { MEGABYTE } from '@ronde/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { hasMoreRoomsThan } from './coverage-queries';
import { placesJsonTask } from './tasks';

/** Up to here, reading the places takes less time than starting a thread. */
const FEW_ROOMS = 2000;

const byVersion = new LRUCache<string, Uint8Array, { ctx: Context; orgId: string }>({
  maxSize: 48 * MEGABYTE,
  sizeCalculation: (json) => json.length,
  ignoreFetchAbort: true,
  fetchMethod: async (_version, _stale, { context: { ctx, orgId } }) =>
    ctx.tasks.runIf(await hasMoreRoomsThan(ctx.db, orgId, FEW_ROOMS), placesJsonTask, orgId),
});

/** The contract's `Places`, as JSON. Every phone asks for it after a change, so it is made once. */
export function placesAsJson(
  ctx: Context,
  { id: orgId, placesVersion }: OrganisationRow,
): Promise<Uint8Array> {
  return byVersion.forceFetch(`${orgId} ${placesVersion}`, { context: { ctx, orgId } });
}
