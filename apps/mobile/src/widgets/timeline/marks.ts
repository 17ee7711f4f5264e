import type { Movement } from '@ronde/contract';
import type { Activity } from '@ronde/rules';
import type { ChartRow, ColorName } from '../../ui';

export type Segment = Movement['segments'][number];

export interface Lane extends ChartRow {
  segments: readonly Segment[];
}

export type Mark = Activity | 'estimate';

export const MARK_HEIGHT = 24;

/** Each differs in shape as well as colour. An estimate is also hatched. */
export const MARKS: Record<Mark, { fill: ColorName; edge?: ColorName; height: number }> = {
  in_room: { fill: 'accent', height: MARK_HEIGHT },
  estimate: { fill: 'accentSoft', edge: 'accent', height: MARK_HEIGHT },
  between_rooms: { fill: 'outline', height: 2 },
  break: { fill: 'waitSoft', edge: 'wait', height: MARK_HEIGHT },
  unaccounted: { fill: 'band', edge: 'outline', height: 10 },
};

export function markOf({ activity, flags }: Segment): Mark {
  return flags.includes('estimated') || flags.includes('capped') ? 'estimate' : activity;
}

const HATCH_STEP = 6;

/** Diagonals that fill a box whose corner is at 0, 0, each cut at the box's edges. */
export function hatchLines(
  width: number,
  height: number,
): { x1: number; y1: number; x2: number; y2: number }[] {
  return Array.from({ length: Math.floor((width + height) / HATCH_STEP) }, (_, index) => {
    const reach = (index + 1) * HATCH_STEP;
    const x1 = Math.max(0, reach - height);
    const x2 = Math.min(width, reach);
    return { x1, y1: reach - x1, x2, y2: reach - x2 };
  });
}
