import { snapshotEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { fingerprint } from '../../ids';
import { readPlaces } from '../places/service';
import { toMe } from '../sessions/service';
import { readOwnTickets } from '../tickets/service';
import { readOwnWork } from './own-work';

export const snapshotHandlers = implement(snapshotEndpoints, {
  async getSnapshot({ db, clock }, { caller, query, request, reply }) {
    const { placesVersion } = caller.organisation;
    const work = await readOwnWork(db, caller, clock.now());
    const tickets = await readOwnTickets(db, caller, clock.now());
    const snapshot = { ...toMe(caller, clock.now()), work, tickets, placesVersion };

    // Weak, since it names the same state with or without the places.
    const etag = `W/"${fingerprint(JSON.stringify(snapshot))}"`;
    reply.header('etag', etag);
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    const places =
      query.placesVersion === placesVersion ? null : await readPlaces(db, caller.orgId);
    return { ...snapshot, places };
  },
});
