import { snapshotEndpoints } from '@ronde/contract';
import { toJson } from '../../compiled';
import { implement, sendJson } from '../../http/handlers';
import { fingerprint } from '../../ids';
import { placesAsJson } from '../places/service';
import { toMe } from '../sessions/service';
import { readOwnTickets } from '../tickets/service';
import { readOwnWork } from './own-work';

const allButPlaces = snapshotEndpoints.getSnapshot.response.omit({ places: true });

export const snapshotHandlers = implement(snapshotEndpoints, {
  async getSnapshot(ctx, { caller, query, request, reply }) {
    const { db, clock } = ctx;
    const { placesVersion } = caller.organisation;
    const work = await readOwnWork(db, caller, clock.now());
    const tickets = await readOwnTickets(db, caller, clock.now());
    const snapshot = { ...toMe(caller, clock.now()), work, tickets, placesVersion };

    // Weak, since it names the same state with or without the places.
    const etag = `W/"${fingerprint(JSON.stringify(snapshot))}"`;
    reply.header('etag', etag);
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    if (query.placesVersion === placesVersion) return { ...snapshot, places: null };

    // Places can run to megabytes, and come as JSON already.
    const opening = `${toJson(allButPlaces, snapshot).slice(0, -1)},"places":`;
    const places = await placesAsJson(ctx, caller.organisation);
    return sendJson(reply, Buffer.concat([Buffer.from(opening), places, Buffer.from('}')]));
  },
});
