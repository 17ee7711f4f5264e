import type { Attendance, NightCopies, NightWindow } from '@ronde/rules';

export interface RouteRow {
  id: string;
  orgId: string;
  name: string;
  sortKey: string;
  weekdays: number[];
  archived: boolean;
}

export interface RouteStopRow {
  routeId: string;
  order: number;
  roomId: string;
  expectedMinutes: number;
}

/** Local `HH:MM`, both or neither. */
export interface PlannedTimes {
  plannedStart: string | null;
  plannedEnd: string | null;
}

export interface PatternRow extends PlannedTimes {
  id: string;
  orgId: string;
  routeId: string;
  userId: string;
  weekdays: number[];
  startsOn: string;
  endsOn: string | null;
  /** Nights that were changed or removed one by one, which it must not make again. */
  exceptDates: string[];
}

/** Its `Attendance` is a summary, kept up to date by features/figures. */
export interface AssignmentRow extends PlannedTimes, NightWindow, NightCopies, Attendance {
  id: string;
  orgId: string;
  routeId: string;
  /** Who holds it now. */
  userId: string;
  date: string;
  patternId: string | null;
  replacementId: string | null;
}

export interface ReplacementRow {
  id: string;
  orgId: string;
  assignmentId: string;
  routeId: string;
  date: string;
  absentUserId: string;
  substituteUserId: string;
  reason: string;
  /** The replacement by which the absent person had the assignment. */
  previousId: string | null;
  createdBy: string;
  createdAt: number;
  undoneAt: number | null;
}
