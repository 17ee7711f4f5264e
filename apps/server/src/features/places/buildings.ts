import type { Building, BuildingInput } from '@ronde/contract';
import type { Tx } from '../../context';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { beginPlacesChange } from './changes';
import { findLiveBuilding, findLiveRoom, saveBuildings } from './queries';
import { toBuildingRow } from './rows';

async function store({ db }: Tx, building: Building): Promise<Building> {
  const row = toBuildingRow(building);
  const namesake = await findLiveBuilding(db, { orgId: row.orgId, matchKey: row.matchKey });
  if (namesake && namesake.id !== row.id) throw new Problem('building_exists');
  await saveBuildings(db, [row]);
  return building;
}

export async function createBuilding(
  tx: Tx,
  orgId: string,
  input: BuildingInput,
): Promise<Building> {
  await beginPlacesChange(tx, orgId);
  return store(tx, { id: newId(), orgId, address: null, ...input });
}

export async function updateBuilding(
  tx: Tx,
  orgId: string,
  id: string,
  changes: Partial<BuildingInput>,
): Promise<Building> {
  await beginPlacesChange(tx, orgId);
  return store(tx, { ...found(await findLiveBuilding(tx.db, { orgId, id })), ...changes });
}

export async function deleteBuilding(tx: Tx, orgId: string, id: string): Promise<void> {
  await beginPlacesChange(tx, orgId);
  const building = found(await findLiveBuilding(tx.db, { orgId, id }));
  if (await findLiveRoom(tx.db, { orgId, buildingId: id })) throw new Problem('building_has_rooms');
  await saveBuildings(tx.db, [{ ...building, deletedAt: tx.now }]);
}
