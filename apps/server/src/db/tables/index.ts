import type { Uptime } from '@ronde/rules';
import type {
  AccountTokenRow,
  AttemptRow,
  KnownDeviceRow,
  OrganisationRow,
  SessionRow,
  UserRow,
} from './accounts';
import type { AuditEntryRow, AuditMentionRow } from './audit';
import type { ChannelMemberRow, ChannelRow, MessageRow } from './chat';
import type { RefusalRow, ScanRow, ShiftEventRow, SkipRow } from './facts';
import type { ComplianceRow, ShiftRow, ShiftTimeRow } from './figures';
import type { JobRow } from './jobs';
import type { DeviceRow, EventCounterRow, EventRow } from './notifications';
import type { BuildingRow, RoomRow, StagedRoomRow, StagedStickerRow, StickerRow } from './places';
import type { AssignmentRow, PatternRow, ReplacementRow, RouteRow, RouteStopRow } from './planning';
import type { AlertRecipientRow, AlertRow, WatchRow } from './safety';
import type {
  TicketChangeRow,
  TicketMoveRow,
  TicketNoteRow,
  TicketReportRow,
  TicketRow,
} from './tickets';
import type { ApprovalRow, PastPayRulesRow, ReviewItemRow, ShiftHistoryRow } from './timesheets';

export interface Tables {
  accountTokens: AccountTokenRow;
  alertRecipients: AlertRecipientRow;
  alerts: AlertRow;
  approvals: ApprovalRow;
  assignments: AssignmentRow;
  attempts: AttemptRow;
  auditEntries: AuditEntryRow;
  auditMentions: AuditMentionRow;
  buildings: BuildingRow;
  channelMembers: ChannelMemberRow;
  channels: ChannelRow;
  compliance: ComplianceRow;
  devices: DeviceRow;
  eventCounters: EventCounterRow;
  events: EventRow;
  jobs: JobRow;
  knownDevices: KnownDeviceRow;
  messages: MessageRow;
  organisations: OrganisationRow;
  pastPayRules: PastPayRulesRow;
  patterns: PatternRow;
  refusals: RefusalRow;
  replacements: ReplacementRow;
  reviewItems: ReviewItemRow;
  rooms: RoomRow;
  routeStops: RouteStopRow;
  routes: RouteRow;
  scans: ScanRow;
  secrets: { name: string; value: string };
  sessions: SessionRow;
  shiftEvents: ShiftEventRow;
  shiftHistory: ShiftHistoryRow;
  shiftTimes: ShiftTimeRow;
  shifts: ShiftRow;
  skips: SkipRow;
  stagedRooms: StagedRoomRow;
  stagedStickers: StagedStickerRow;
  stickers: StickerRow;
  ticketChanges: TicketChangeRow;
  ticketMoves: TicketMoveRow;
  ticketNotes: TicketNoteRow;
  ticketReports: TicketReportRow;
  tickets: TicketRow;
  users: UserRow;
  watches: WatchRow;
  uptimes: Uptime;
}
