import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { text } from '../core/fields';
import { snapshotWork } from './own-work';
import { building, room, sticker } from './places';
import { me } from './sessions';
import { ticketWithNotes } from './tickets';

const places = z.object({
  buildings: z.array(building),
  rooms: z.array(room),
  stickers: z.array(sticker.omit({ createdAt: true })),
});
export type Places = z.output<typeof places>;

const snapshot = me.extend({
  work: snapshotWork,
  tickets: z.array(ticketWithNotes),
  placesVersion: z.string(),
  /** Null when the phone already holds this version: places are large and seldom change. */
  places: places.nullable(),
});
export type Snapshot = z.output<typeof snapshot>;

export const snapshotEndpoints = defineEndpoints({
  getSnapshot: {
    method: 'GET',
    path: '/snapshot',
    summary: 'All that a phone holds to work offline; 304 when If-None-Match has its ETag',
    access: 'employee',
    query: z.object({ placesVersion: text(0, 64).optional() }),
    response: snapshot,
  },
});
