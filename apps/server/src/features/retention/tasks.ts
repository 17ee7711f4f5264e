import type { Retention, RetentionPreview } from '@ronde/contract';
import type { OrganisationRow } from '../../db/tables/accounts';
import { defineTask } from '../../tasks/task';
import { expiriesOf } from './periods';
import { countRows } from './queries';
import { countShiftsBefore } from './weeks';

interface Request {
  organisation: OrganisationRow;
  retention: Retention;
  now: number;
}

export const retentionPreviewTask = defineTask(
  'retention-preview',
  async (db, { organisation, retention, now }: Request) => {
    const preview: RetentionPreview = { due: [], heldShifts: 0 };
    for (const { kind, before, rows } of await expiriesOf(db, organisation, retention, now)) {
      if (kind === 'work') {
        const { due, held } = await countShiftsBefore(db, organisation, before);
        preview.due.push({ kind, before, count: due });
        preview.heldShifts = held;
      } else {
        preview.due.push({ kind, before, count: await countRows(db, rows[0]) });
      }
    }
    return preview;
  },
);
