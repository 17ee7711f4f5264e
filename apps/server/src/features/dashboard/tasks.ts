import { dashboardEndpoints } from '@ronde/contract';
import { toJson } from '../../compiled';
import type { OrganisationRow } from '../../db/tables/accounts';
import { defineTask } from '../../tasks/task';
import { readDashboard } from './service';

export const dashboardJsonTask = defineTask(
  'dashboard-json',
  async (
    db,
    { organisation, now }: { organisation: OrganisationRow; now: number },
  ): Promise<Uint8Array> =>
    Buffer.from(
      toJson(dashboardEndpoints.getDashboard.response, await readDashboard(db, organisation, now)),
    ),
);
