import type { BuildingCoverage, BuildingDetail, Coverage, Page, PageQuery } from '@ronde/contract';
import { compareFloors, groupBy, matchKey, sumBy } from '@ronde/rules';
import type { Db } from '../../db/database';
import { mapPage } from '../../db/page';
import { found } from '../../problem';
import { countByBuilding, countByFloor } from './coverage-queries';
import { findLiveBuilding, pageOfBuildings } from './queries';

export async function listCoverage(
  db: Db,
  orgId: string,
  query: PageQuery,
): Promise<Page<BuildingCoverage>> {
  const counts = await countByBuilding(db, orgId);
  return mapPage(await pageOfBuildings(db, orgId, query), (building) => ({
    ...building,
    ...(counts.get(building.id) ?? { rooms: 0, tagged: 0, active: 0 }),
  }));
}

export async function getBuilding(db: Db, orgId: string, id: string): Promise<BuildingDetail> {
  const building = found(await findLiveBuilding(db, { orgId, id }), 'building_not_found');
  const spellings = groupBy(await countByFloor(db, orgId, id), ({ floor }) => matchKey(floor));
  const floors = [...spellings.values()]
    .map((parts) => ({ floor: parts[0].floor, ...addUp(parts) }))
    .sort((a, b) => compareFloors(a.floor, b.floor));
  return { ...building, ...addUp(floors), floors };
}

function addUp(parts: Coverage[]): Coverage {
  return {
    rooms: sumBy(parts, ({ rooms }) => rooms),
    tagged: sumBy(parts, ({ tagged }) => tagged),
    active: sumBy(parts, ({ active }) => active),
  };
}
