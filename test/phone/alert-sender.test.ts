import { SECOND } from '@ronde/rules';
import { describe, expect, it } from 'vitest';
import { loneWorker } from '../support/lone-worker';
import { nightTime } from '../support/night';

const callsTo = (phone, wanted) => phone.network.requests.filter(({ path }) => path === wanted);

/** The phone believes that it has signal, and nothing gets through. */
function loseAllCalls(phone, onCall = () => undefined) {
  phone.network.intercept = (request) => {
    onCall(request);
    throw new TypeError('Network request failed');
  };
}

describe('an SOS', () => {
  it('goes off shift, once for many taps, and shows who acknowledged', async () => {
    const { phone, supervisor, until, ownAlerts, alerts } = await loneWorker('21:00', {
      offShift: true,
    });
    phone.account.safety.raiseSos();
    phone.account.safety.raiseSos();
    expect(ownAlerts().alerts).toMatchObject([{ stage: 'unsent' }]);
    await phone.settle();
    expect(ownAlerts().alerts).toMatchObject([{ stage: 'open' }]);

    const [{ id }, ...others] = await alerts();
    expect(others).toEqual([]);
    await supervisor.api.acknowledgeAlert({ params: { id } });
    await phone.advance(5 * SECOND);
    expect(ownAlerts().alerts).toMatchObject([{ handledBy: supervisor.displayName }]);
    await until('21:04');
    expect(ownAlerts().offerCall).toBe(false);

    await supervisor.api.resolveAlert({ params: { id }, body: { note: 'Found her' } });
    await until('21:05');
    expect(ownAlerts().alerts).toMatchObject([{ stage: 'resolved' }]);
  });

  it('raised at 02:16 behind 40 scans offers the call at 02:19, and goes first at 02:40', async () => {
    const { phone, rooms, until, ownAlerts, alerts } = await loneWorker('02:00');
    await phone.setOnline(false);
    for (let scan = 1; scan <= 40; scan += 1) {
      await phone.advance(20 * SECOND);
      await phone.tap(rooms[scan % 3]);
    }
    await until('02:16');
    phone.account.safety.raiseSos();
    await until('02:18:59');
    expect([phone.outbox.pending.length, ownAlerts().offerCall]).toEqual([40, false]);
    await until('02:19');
    expect(ownAlerts()).toMatchObject({ offerCall: true, alerts: [{ stage: 'unsent' }] });

    await until('02:40');
    phone.network.requests.length = 0;
    await phone.setOnline(true);
    expect(phone.network.requests.find(({ method }) => method === 'POST').path).toBe('/alerts');
    expect((await alerts()).filter(({ type }) => type === 'sos')).toMatchObject([
      { raisedAt: nightTime('02:16'), receivedAt: nightTime('02:40'), lastRoomId: rooms[1].id },
    ]);
  });

  it('is retried every 30 s', async () => {
    const { server, phone, until } = await loneWorker('02:16', { offShift: true });
    const tries = [];
    loseAllCalls(phone, ({ path }) => path === '/alerts' && tries.push(server.clock.now()));
    phone.account.safety.raiseSos();
    await until('02:18');
    expect(tries.map((at) => (at - tries[0]) / SECOND)).toEqual([0, 30, 60, 90, 120]);
  });

  it('goes before the outbox even when the outbox finds the signal', async () => {
    const { phone, rooms } = await loneWorker('02:16');
    loseAllCalls(phone);
    phone.account.safety.raiseSos();
    await phone.advance(10 * SECOND);
    phone.network.intercept = null;
    phone.network.requests.length = 0;
    await phone.tap(rooms[1]);
    expect(phone.network.requests[0].path).toBe('/alerts');
    expect(phone.outbox.pending).toEqual([]);
  });

  it('offers the call when it was sent and nobody answers for 3 minutes', async () => {
    const { phone, until, ownAlerts } = await loneWorker('02:16');
    phone.account.safety.raiseSos();
    await until('02:18');
    await phone.restart();
    await until('02:19');
    expect(ownAlerts()).toMatchObject({ offerCall: true, alerts: [{ stage: 'open' }] });
  });

  it('outlives a sign-out and a restart, and is sent as its owner', async () => {
    const { phone, ana, isAwake, alerts } = await loneWorker('02:16', { offShift: true });
    await phone.setOnline(false);
    phone.account.safety.raiseSos();
    phone.client.signOut();
    await phone.restart();
    phone.client.forget(ana.id);
    expect(isAwake()).toBe(true);
    await phone.setOnline(true);
    expect(await alerts()).toMatchObject([{ type: 'sos', userId: ana.id }]);
    expect(phone.client.state.getState().people).toMatchObject([{ pending: 0, sending: false }]);
    expect(isAwake()).toBe(false);
  });

  it('offers the call at once when the session is gone, and goes at the next sign-in', async () => {
    const { phone, ana, ownAlerts, alerts } = await loneWorker('02:16', { offShift: true });
    await phone.account.api.logout();
    phone.account.safety.raiseSos();
    await phone.settle();
    expect(ownAlerts()).toMatchObject({ offerCall: true, alerts: [{ stage: 'unsent' }] });
    await phone.signIn(ana);
    expect(await alerts()).toHaveLength(1);
  });

  it('goes although the disk is full', async () => {
    const { phone, alerts } = await loneWorker('02:16');
    phone.storage.set = () => {
      throw new Error('No space left');
    };
    phone.account.safety.raiseSos();
    await phone.settle();
    expect(await alerts()).toHaveLength(1);
  });

  it('is not taken as sent on the word of a Wi-Fi login page', async () => {
    const { phone, ownAlerts } = await loneWorker('02:16');
    phone.network.intercept = () => Response.json({ state: 'open' });
    phone.account.safety.raiseSos();
    await phone.settle();
    expect(ownAlerts().alerts).toMatchObject([{ stage: 'unsent' }]);
  });

  it.each([true, false])('carries "I’m OK now" and stays open (online: %s)', async (online) => {
    const { phone, until, ownAlerts, alerts } = await loneWorker('02:16');
    await phone.setOnline(online);
    phone.account.safety.raiseSos();
    await until('02:17');
    phone.account.safety.sayOk();
    await until('02:20');
    expect(ownAlerts().offerCall).toBe(false);
    await phone.setOnline(true);
    expect(await alerts()).toMatchObject([{ state: 'open', okAt: nightTime('02:17') }]);
    expect(ownAlerts().alerts).toEqual([]);
  });
});

describe('heartbeats', () => {
  it('go every minute with the battery level, and are never queued', async () => {
    const { phone, rooms, until } = await loneWorker('22:00');
    await until('22:00:30');
    phone.network.requests.length = 0;
    await until('22:03:30');
    const beat = { shiftId: phone.night.activeShift.id, motion: 'moving', pending: 0, battery: 80 };
    expect(callsTo(phone, '/heartbeats').map(({ body }) => body)).toEqual([beat, beat, beat]);

    await phone.setOnline(false);
    await phone.tap(rooms[1]);
    phone.motion.mode = 'still';
    await until('22:07:30');
    await phone.setOnline(true);
    expect(callsTo(phone, '/heartbeats').slice(3)).toMatchObject([
      { body: { motion: 'still', pending: 1 } },
    ]);
  });

  it('follow any other call that gets through, where the system reports no change of signal', async () => {
    const { phone, until } = await loneWorker('22:00');
    phone.network.connected = false;
    await until('22:03:10');
    phone.network.requests.length = 0;
    phone.network.connected = true;
    await phone.account.refresh();
    await phone.settle();
    expect(callsTo(phone, '/heartbeats')).toHaveLength(1);
  });

  it('cannot begin until the server knows of the shift, and the phone says so', async () => {
    const { phone } = await loneWorker('22:00', { offShift: true });
    await phone.setOnline(false);
    await phone.night.startShift();
    expect(phone.account.safety.unheardOf.getState()).toBe(true);
    await phone.setOnline(true);
    expect(phone.account.safety.unheardOf.getState()).toBe(false);
    expect(callsTo(phone, '/heartbeats')).toHaveLength(1);
  });
});

describe('the app is kept awake', () => {
  it('through a shift, and past its end while anything is pending', async () => {
    const { phone, isAwake } = await loneWorker('05:50');
    await phone.restart();
    expect(isAwake()).toBe(true);
    await phone.setOnline(false);
    phone.night.endShift();
    expect(isAwake()).toBe(true);
    await phone.setOnline(true);
    expect(isAwake()).toBe(false);
  });

  it('for at most 2 hours after End', async () => {
    const { phone, until, isAwake } = await loneWorker('06:00');
    await phone.setOnline(false);
    phone.night.endShift();
    await until('07:59');
    expect(isAwake()).toBe(true);
    await until('08:00');
    expect(isAwake()).toBe(false);
  });
});
