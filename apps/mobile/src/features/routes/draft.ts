import { routeStop, type RoomDetail, type Route, type RouteStop } from '@ronde/contract';

/** A stop being edited. Its order is its place in the list, and its key follows it there. */
export interface DraftStop extends Omit<Route['stops'][number], 'order' | 'expectedMinutes'> {
  key: number;
  expectedMinutes: number | null;
}

export type EditDraft = (edit: (stops: DraftStop[]) => DraftStop[]) => void;

const FIRST_GUESS_MINUTES = 10;
const CLOSE_ENOUGH = 0.15;

export function toDraft(stops: Route['stops']): DraftStop[] {
  return stops.map((stop, key) => ({ ...stop, key }));
}

export function toStops(draft: readonly DraftStop[]): RouteStop[] {
  return draft.map(({ roomId, expectedMinutes }, index) => ({
    roomId,
    order: index + 1,
    expectedMinutes: expectedMinutes ?? NaN,
  }));
}

export function withRooms(draft: readonly DraftStop[], rooms: readonly RoomDetail[]): DraftStop[] {
  const firstKey = Math.max(0, ...draft.map(({ key }) => key + 1));
  const added = rooms.map((room, index) => ({
    key: firstKey + index,
    roomId: room.id,
    room,
    expectedMinutes: FIRST_GUESS_MINUTES,
    inService: room.rolloutStatus === 'active',
    noSignal: room.noSignal,
  }));
  return [...draft, ...added];
}

export function moved(draft: readonly DraftStop[], from: number, to: number): DraftStop[] {
  const stops = [...draft];
  stops.splice(to, 0, ...stops.splice(from, 1));
  return stops;
}

/** The measured time, where it is far enough from the stop's own to be worth offering. */
export function betterMinutes(
  { expectedMinutes }: DraftStop,
  measured: number | undefined,
): number | undefined {
  if (measured === undefined || !expectedMinutes) return measured;
  return Math.abs(measured - expectedMinutes) > CLOSE_ENOUGH * expectedMinutes
    ? measured
    : undefined;
}

export function hasBadMinutes({ expectedMinutes }: DraftStop): boolean {
  return !routeStop.shape.expectedMinutes.safeParse(expectedMinutes).success;
}
