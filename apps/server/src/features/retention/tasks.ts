import type { Retention, RetentionPreview } from '@ronde/contract';
import type { OrganisationRow } from '../../db/tables/accounts';
import { defineTask } from '../../tasks/task';
import { expiriesOf } from './periods';
import { countRows } from './queries';
import { crewWeeksBefore } from './weeks';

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
      const due = { kind, before, count: 0 };
      preview.due.push(due);
      if (kind !== 'work') {
        due.count = await countRows(db, rows[0]);
        continue;
      }
      for await (const { work, held } of crewWeeksBefore(db, organisation, before)) {
        const shifts = work.filter(({ table }) => table === 'shifts').length;
        if (held) preview.heldShifts += shifts;
        else due.count += shifts;
      }
    }
    return preview;
  },
);
