import { createHash } from 'node:crypto';
import type { Api } from '@ronde/client';
import type { Building } from '@ronde/contract';
import type { Actor, Demo, DemoBuilding, DemoRoom } from './demo';
import { BUILDING_PLANS, type BuildingPlan, type FloorPlan } from './floor-plans';

/** Seven bytes that start as NXP's do, and are the same at every start. */
function tagUidFor(place: string): string {
  return `04${createHash('sha256').update(place).digest('hex').slice(0, 12)}`;
}

function buildFloor(api: Api, building: Building, plan: FloorPlan): Promise<DemoRoom>[] {
  const { floor, prefix, noSignal, rolloutStatus, tagged = Infinity } = plan;
  return plan.rooms.map(async ([name, floorCovering], index) => {
    const roomNumber = prefix + String(index + 1).padStart(2, '0');
    const indoor = floorCovering !== 'outdoor';
    const instructions = name.endsWith('washroom')
      ? 'Refill soap and paper. Put out the wet-floor sign.'
      : null;
    const room = await api.createRoom({
      body: {
        buildingId: building.id,
        floor,
        roomNumber,
        name,
        floorCovering,
        indoor,
        instructions,
        noSignal,
        rolloutStatus,
      },
    });
    if (index >= tagged) return { ...room, sticker: null };
    const tagUid = tagUidFor(`${building.name} ${roomNumber}`);
    const sticker = await api.createSticker({
      body: { roomId: room.id, tagUid, mountedOn: indoor ? 'door' : 'wall', label: '' },
    });
    return { ...room, sticker };
  });
}

async function build(api: Api, { floors, ...body }: BuildingPlan): Promise<DemoBuilding> {
  const building = await api.createBuilding({ body });
  const rooms = await Promise.all(floors.flatMap((floor) => buildFloor(api, building, floor)));
  return { ...building, rooms };
}

export async function buildPlaces({ api }: Actor): Promise<Demo['buildings']> {
  return {
    tower: await build(api, BUILDING_PLANS.tower),
    clinic: await build(api, BUILDING_PLANS.clinic),
    college: await build(api, BUILDING_PLANS.college),
  };
}
