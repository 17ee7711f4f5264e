export const STOP_PLANS = ['planned', 'not_in_service', 'removed'] as const;

/** A stop in an assignment's own copy of its route. */
export interface NightStop {
  roomId: string;
  buildingId: string;
  expectedMinutes: number;
  plan: (typeof STOP_PLANS)[number];
  /** When an edit took it out of the plan. A visit begun by then still fills it. */
  droppedAt?: number;
}

/** A stop of the route as it stands, with its room's status. */
export interface CurrentStop {
  roomId: string;
  buildingId: string;
  expectedMinutes: number;
  active: boolean;
}

export function copyStops(route: readonly CurrentStop[]): NightStop[] {
  return route.map(({ roomId, buildingId, expectedMinutes, active }) => ({
    roomId,
    buildingId,
    expectedMinutes,
    plan: active ? 'planned' : 'not_in_service',
  }));
}

/** Names each stop by its room and by which visit to that room it is. */
function byOccurrence(stops: readonly NightStop[]): Map<string, NightStop> {
  const seen = new Map<string, number>();
  return new Map(
    stops.map((stop) => {
      const occurrence = (seen.get(stop.roomId) ?? 0) + 1;
      seen.set(stop.roomId, occurrence);
      return [`${stop.roomId} ${occurrence}`, stop];
    }),
  );
}

/**
 * Brings a night's copy up to date with an edit made at `at`. A stop that leaves the plan is
 * marked rather than forgotten, because a phone that is offline may have visited it already.
 */
export function reviseStops(
  copy: readonly NightStop[],
  route: readonly CurrentStop[],
  at: number,
): NightStop[] {
  const revised = copyStops(route);
  const successors = byOccurrence(revised);
  let position = 0;

  for (const [key, stop] of byOccurrence(copy)) {
    const droppedAt = stop.plan === 'planned' ? at : stop.droppedAt;
    const successor = successors.get(key);
    if (successor) {
      if (successor.plan !== 'planned' && droppedAt !== undefined) successor.droppedAt = droppedAt;
      position = Math.max(position, revised.indexOf(successor) + 1);
    } else if (droppedAt !== undefined) {
      revised.splice(position++, 0, { ...stop, plan: 'removed', droppedAt });
    }
  }
  return revised;
}

export function wasPlannedAt(stop: NightStop, at: number): boolean {
  return stop.plan === 'planned' || at <= (stop.droppedAt ?? -Infinity);
}
