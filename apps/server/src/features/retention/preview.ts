import { setImmediate } from 'node:timers/promises';
import type { Retention, RetentionPreview } from '@ronde/contract';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import { expiriesOf } from './periods';
import { countRows } from './queries';
import { countShiftsBefore } from './weeks';

export async function previewRetention(
  db: Db,
  organisation: OrganisationRow,
  retention: Retention,
  now: number,
): Promise<RetentionPreview> {
  const preview: RetentionPreview = { due: [], heldShifts: 0 };
  for (const { kind, before, rows } of await expiriesOf(db, organisation, retention, now)) {
    // SQLite counts on this thread, so an SOS gets its turn between two kinds.
    await setImmediate();
    if (kind === 'work') {
      const { due, held } = await countShiftsBefore(db, organisation, before);
      preview.due.push({ kind, before, count: due });
      preview.heldShifts = held;
    } else {
      preview.due.push({ kind, before, count: await countRows(db, rows[0]) });
    }
  }
  return preview;
}
