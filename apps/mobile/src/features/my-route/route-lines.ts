import type { NightState, PlacedRoom, PlaceIndex } from '@ronde/client';
import type { StopOutcome } from '@ronde/rules';

export interface RouteLine {
  key: string;
  stop: StopOutcome;
  /** Missing for a room that was deleted after it was visited. */
  room: PlacedRoom | undefined;
  /** The route comes onto another floor here. */
  opensFloor: boolean;
  /** On the first stop of each route, when there are several. */
  routeName: string | undefined;
}

export function routeLines(routes: NightState['routes'], places: PlaceIndex): RouteLine[] {
  return routes.flatMap(({ assignment, stops }) => {
    const rooms = stops.map(({ roomId }) => places.room(roomId));
    return stops.map((stop, index) => {
      const [room, before] = [rooms[index], rooms[index - 1]];
      return {
        key: `${assignment.id} ${stop.order}`,
        stop,
        room,
        opensFloor: room?.buildingId !== before?.buildingId || room?.floor !== before?.floor,
        routeName: index === 0 && routes.length > 1 ? assignment.routeName : undefined,
      };
    });
  });
}
