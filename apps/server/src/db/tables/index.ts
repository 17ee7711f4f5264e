import type { AccountTokenRow, OrganisationRow, SessionRow, UserRow } from './accounts';
import type { JobRow } from './jobs';
import type { BuildingRow, RoomRow, StickerRow } from './places';

export interface Tables {
  accountTokens: AccountTokenRow;
  buildings: BuildingRow;
  jobs: JobRow;
  organisations: OrganisationRow;
  rooms: RoomRow;
  secrets: { name: string; value: string };
  sessions: SessionRow;
  stickers: StickerRow;
  users: UserRow;
}
