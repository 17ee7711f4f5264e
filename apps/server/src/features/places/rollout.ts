import type { RoomScope } from '@ronde/contract';
import { groupBy, idsOf, unique, type RolloutStatus } from '@ronde/rules';
import type { Tx } from '../../context';
import { found, Problem } from '../../problem';
import { followRoomChanges } from '../routes/service';
import { beginPlacesChange } from './changes';
import { archiveDeletedRooms } from './history-queries';
import {
  countRoomsAmong,
  deleteStickersIn,
  findLiveBuilding,
  findStatusesIn,
  setStatuses,
} from './queries';
import { withStatus } from './rows';

async function changeStatus(
  tx: Tx,
  orgId: string,
  scope: RoomScope,
  rolloutStatus: RolloutStatus,
  deletedAt: number | null,
): Promise<string[]> {
  await beginPlacesChange(tx, orgId);
  found(await findLiveBuilding(tx.db, { orgId, id: scope.buildingId }), 'building_not_found');
  const named = unique(scope.roomIds ?? []);
  if ((await countRoomsAmong(tx.db, orgId, named)) < named.length)
    throw new Problem('room_not_found');
  const rooms = (await findStatusesIn(tx.db, orgId, scope)).filter(
    (room) => deletedAt !== null || room.rolloutStatus !== rolloutStatus,
  );
  // Rooms that were imported together share a history, so thousands take a few statements.
  for (const alike of groupBy(rooms, (room) => JSON.stringify(room.statusHistory)).values()) {
    const statusHistory = withStatus(alike[0].statusHistory, rolloutStatus, tx.now);
    await setStatuses(tx.db, idsOf(alike), { rolloutStatus, statusHistory, deletedAt });
  }
  const ids = idsOf(rooms);
  await followRoomChanges(tx, orgId, ids);
  return ids;
}

/** Answers how many rooms had another status. */
export async function setRollout(
  tx: Tx,
  orgId: string,
  scope: RoomScope,
  status: RolloutStatus,
): Promise<{ changed: number }> {
  return { changed: (await changeStatus(tx, orgId, scope, status, null)).length };
}

/** From now on the rooms are out of service, and their tags are free to be registered elsewhere. */
export async function deleteRooms(
  tx: Tx,
  orgId: string,
  scope: RoomScope,
): Promise<{ removed: number; archived: number }> {
  const ids = await changeStatus(tx, orgId, scope, 'paused', tx.now);
  await deleteStickersIn(tx.db, ids, tx.now);
  return { removed: ids.length, archived: await archiveDeletedRooms(tx.db, orgId, ids) };
}
