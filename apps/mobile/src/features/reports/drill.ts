import type { ShiftScope, StopScope } from './queries';

/** What a figure opens. `within` narrows the report's own filters, and `title` names the figure. */
export type Drill =
  | { to: 'stops'; title: string; within: Partial<StopScope> }
  | { to: 'shifts'; title: string; within: Partial<ShiftScope> }
  | { to: 'shift'; shiftId: string };

export type Open = (drill: Drill) => void;
