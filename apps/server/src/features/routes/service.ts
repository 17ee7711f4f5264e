import type { Tx } from '../../context';
import { reviseOpenNights } from '../assignments/service';
import { deleteStopsInDeletedRooms, findRoutesThrough } from './queries';

export { createRoute, saveRoutes, type WholeRoute } from './editing';

/** Call once rooms have changed status or building, or were deleted, in the same transaction. */
export async function followRoomChanges(tx: Tx, orgId: string, roomIds: string[]): Promise<void> {
  const routeIds = await findRoutesThrough(tx.db, roomIds);
  if (routeIds.length === 0) return;
  await deleteStopsInDeletedRooms(tx.db, roomIds);
  await reviseOpenNights(tx, { orgId, of: 'stops', routeIds });
}
