import { defineTask } from '../../tasks/task';
import { readPlaces } from './queries';

export const placesJsonTask = defineTask(
  'places-json',
  async (db, orgId: string): Promise<Uint8Array> =>
    Buffer.from(JSON.stringify(await readPlaces(db, orgId))),
);
