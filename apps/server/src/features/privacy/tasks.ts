import type { Tables } from '../../db/tables';
import type { Table } from '../../files/table';
import { writeTables } from '../../files/write-table';
import { found } from '../../problem';
import { defineTask } from '../../tasks/task';
import { accountSheets } from './queries';
import { toSheet, type Owner, type Reader, type ReadSheet } from './sheet';
import { teamSheets } from './team-queries';
import { workSheets } from './work-queries';

type AboutPlaces = 'buildings' | 'rooms' | 'stickers' | 'stagedRooms' | 'stagedStickers';
type AboutTheCompany =
  'organisations' | 'pastPayRules' | 'routes' | 'routeStops' | 'channels' | 'uptimes';
type Secret = 'secrets' | 'accountTokens' | 'attempts' | 'knownDevices';
/** What these say of a person shows in the sheets of sign-ins, scans, hours and notifications. */
type Bookkeeping = 'devices' | 'shiftTimes' | 'approvals' | 'eventCounters' | 'jobs';
type Personal = Exclude<keyof Tables, AboutPlaces | AboutTheCompany | Secret | Bookkeeping>;

/** A new table is a type error here until it has a sheet, or a place in the lists above. */
const SHEETS: Record<Personal, ReadSheet> = { ...accountSheets, ...workSheets, ...teamSheets };

export const ownDataTask = defineTask(
  'own-data',
  async (db, { owner, reader }: { owner: Owner; reader: Reader }) => {
    const sheets: Table[] = [];
    for (const name of Object.keys(SHEETS) as Personal[]) {
      const rows = await SHEETS[name](db, owner);
      if (rows.length > 0) sheets.push(toSheet(name, rows, reader));
    }
    const [account, ...others] = sheets;
    return writeTables([found(account), ...others], 'xlsx', reader.language);
  },
);
