// Worked out from the facts by features/figures, which alone writes these tables.
import type {
  Break,
  ComplianceShare,
  ScanKind,
  ShiftCorrection,
  ShiftFlag,
  ShiftSpan,
} from '@ronde/rules';

export interface PlacedShift extends ShiftSpan {
  id: string;
  orgId: string;
  userId: string;
  workDate: string;
  /** The supervisor's correction that is in force. */
  correction: ShiftCorrection | null;
}

export interface ShiftSummary {
  inRoomMs: number;
  betweenRoomsMs: number;
  breakMs: number;
  unaccountedMs: number;
  /** `breakAt` finds the one that is running. */
  breaks: Break[];
  flags: ShiftFlag[];
  lastFactAt: number;
  lastRoomId: string | null;
  lastScanAt: number | null;
  lastScanKind: ScanKind | null;
  /** When an event or a scan of it last reached the server, or 0 if none has. */
  lastSyncAt: number;
  /** Its events and scans. It grows whenever data arrives. */
  factCount: number;
}

export type ShiftRow = PlacedShift & ShiftSummary;

/** One shift's time in the rooms of one floor. */
export interface ShiftTimeRow {
  shiftId: string;
  buildingId: string;
  floor: string;
  orgId: string;
  workDate: string;
  userId: string;
  inRoomMs: number;
}

export interface ComplianceRow extends ComplianceShare {
  assignmentId: string;
  orgId: string;
  workDate: string;
  routeId: string;
  /** Totals take the rows whose `countsFrom` is not after now. */
  countsFrom: number;
}
