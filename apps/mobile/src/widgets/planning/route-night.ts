import type { ScheduleEntry, ScheduleRow } from '@ronde/contract';

/** One cell of the schedule. */
export interface RouteNight {
  route: ScheduleRow;
  date: string;
}

/** A cell, and one of the people who have it. */
export interface HeldNight extends RouteNight {
  entry: ScheduleEntry;
}

/** The night's state, except that one on which every stop was scanned is simply done. */
export function outcomeOf({
  state,
  visited,
  planned,
}: ScheduleEntry): ScheduleEntry['state'] | 'done' {
  return (state === 'left' || state === 'over') && visited === planned ? 'done' : state;
}

/** Its holder has not come, or has gone with stops remaining. */
export function needsSubstitute(entry: ScheduleEntry): boolean {
  return ['awaited', 'left'].includes(outcomeOf(entry));
}
