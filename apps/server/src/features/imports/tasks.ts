import type { ImportKind, TableFormat } from '@ronde/contract';
import type { Language } from '@ronde/rules';
import type { Db } from '../../db/database';
import { writeTables } from '../../files/write-table';
import { defineTask, type Task } from '../../tasks/task';
import { readEntries } from './entries';
import { exportsByKind } from './exports';
import { describeTable, findTable, type Upload } from './layout';
import type { Planning, Requester } from './plan';
import { planRooms } from './plan-rooms';
import { planRoutes } from './plan-routes';
import { planStaff } from './plan-staff';
import { Report } from './report';
import { exportText } from './text';

export type ImportRequest = Requester & Omit<Upload, 'kind'>;

interface ExportRequest {
  orgId: string;
  kind: ImportKind;
  format: TableFormat;
  language: Language;
}

/** `result` is the answer, as JSON. A dry run has no plan. */
function planningTask<Kind extends ImportKind, Plan>(
  kind: Kind,
  makePlan: (db: Db, planning: Planning<Kind>) => Promise<Plan>,
): Task<ImportRequest, { result: string; plan: Plan | null }> {
  return defineTask(`plan-${kind}`, async (db, request) => {
    const { dryRun } = request.options;
    const report = new Report();
    const plan = await makePlan(db, {
      ...request,
      report,
      entries: await readEntries({ ...request, kind }),
    });
    return { result: report.toJson(dryRun), plan: dryRun ? null : plan };
  });
}

export const importTasks = {
  rooms: planningTask('rooms', planRooms),
  staff: planningTask('staff', planStaff),
  routes: planningTask('routes', planRoutes),
  inspect: defineTask('inspect-import', async (_db, upload: Upload) =>
    describeTable(await findTable(upload)),
  ),
  export: defineTask(
    'export-table',
    async (db, { orgId, kind, format, language }: ExportRequest) => {
      const name = exportText[language].importKind[kind];
      const table = { name, ...(await exportsByKind[kind](db, orgId, exportText[language])) };
      return { name, format, bytes: await writeTables([table], format, language) };
    },
  ),
};
