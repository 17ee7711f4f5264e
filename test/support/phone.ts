import { setImmediate as nextTurn } from 'node:timers/promises';
import { createClient, socketOpener } from '@ronde/client';
import { v7 as newId } from 'uuid';
import { createTestMotion } from '../stand-ins/motion';
import { WebSocket } from 'ws';
import { createTestNetwork } from '../stand-ins/network';
import { createPhoneClock } from '../stand-ins/phone-clock';
import { createTestSecrets, createTestStorage } from '../stand-ins/storage';
import { PASSWORD } from './company';

/**
 * The real client, on stand-in devices, talking to a real server. It keeps the server's time, and
 * its timers fire only in `advance` and `travelTo`. Any service can be replaced.
 */
export async function createPhone(server, replaced = {}) {
  const inFlight = new Set();

  /** Reads the whole answer before handing it on, so that `settle` knows when a call is over. */
  function trackedFetch(url, init) {
    const call = fetch(url, init).then(
      async (answer) => new Response((await answer.text()) || null, answer),
    );
    if (!new URL(url).searchParams.has('wait')) inFlight.add(call);
    return call.finally(() => inFlight.delete(call));
  }

  const network = createTestNetwork(trackedFetch);
  const services = {
    storage: createTestStorage(),
    secrets: createTestSecrets(),
    clock: createPhoneClock(server.clock),
    network,
    motion: createTestMotion(),
    batteryPercent: async () => 80,
    fetch: network.fetch,
    openSocket: socketOpener(WebSocket),
    newId: () => newId(),
    defaultServerUrl: server.url,
    ...replaced,
  };

  /** A sample at each whole second, up to `end` or the phone's next timer. */
  function sampleMotionUntil(end) {
    const first = (Math.floor(server.clock.now() / 1000) + 1) * 1000;
    for (let at = first; at <= Math.min(end, services.clock.nextDueAt()); at += 1000) {
      server.clock.set(at);
      services.motion.sample();
    }
  }

  const phone = {
    ...services,
    client: await createClient(services),
    get account() {
      return phone.client.state.getState().account;
    },
    /** The night's actions, with its state of the moment. */
    get night() {
      return { ...phone.account.night.state.getState(), ...phone.account.night };
    },
    get outbox() {
      return phone.account.outbox.state.getState();
    },
    /** Waits until the phone has done all that it can without time passing. */
    async settle() {
      do {
        await Promise.allSettled(inFlight);
        services.clock.runDue();
        await nextTurn();
        await nextTurn();
      } while (inFlight.size > 0);
    },
    async signIn({ email }) {
      await phone.client.signIn((api) => api.login({ body: { email, password: PASSWORD } }));
      await phone.settle();
      return phone;
    },
    async setOnline(online) {
      network.setConnected(online);
      await phone.settle();
    },
    /** Reads a room's sticker. */
    async tap(room) {
      const result = await phone.night.read(room.sticker.tagUid);
      await phone.settle();
      return result;
    },
    /** Lives through the time until `at`: each timer fires at its moment, as do the server's jobs. */
    async travelTo(at) {
      const end = new Date(at).getTime();
      await phone.settle();
      do {
        sampleMotionUntil(end);
        await server.travelTo(Math.min(end, services.clock.nextDueAt()));
        await phone.settle();
      } while (server.clock.now() < end);
    },
    advance: (ms) => phone.travelTo(server.clock.now() + ms),
    /** The app is killed, and what it had not stored is gone. */
    kill() {
      phone.client.close();
      services.clock.clearTimers();
    },
    async restart() {
      phone.kill();
      phone.client = await createClient(services);
      await phone.settle();
    },
  };
  return phone;
}

/** A phone on which this person is signed in, with its snapshot downloaded. */
export async function phoneOf(server, person, replaced) {
  return (await createPhone(server, replaced)).signIn(person);
}
