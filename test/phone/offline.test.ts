import { SERVER_TIME_HEADER } from '@ronde/contract';
import { DAY, HOUR, MINUTE, SECOND } from '@ronde/rules';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime } from '../support/night';
import { eventsOf } from '../support/notifications';
import { phoneOf } from '../support/phone';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const monday = { query: { from: MONDAY, to: MONDAY, limit: 1000 } };
let crew, phone, rooms;

beforeEach(async () => {
  server.clock.set(nightTime('22:00'));
  crew = await createCrew(server);
  ({ rooms } = crew);
  await crew.assign(crew.ana);
  phone = await phoneOf(server, crew.ana);
});
afterEach(() => phone.kill());

const storedScans = async () => (await crew.ana.api.listScans(monday)).items;
const storedShifts = async () => (await crew.ana.api.listShifts(monday)).items;
const callsTo = (path) => phone.network.requests.filter((request) => request.path === path);

/** Skips to a time, where `phone.travelTo` would live through every timer on the way. */
async function at(time) {
  server.clock.set(nightTime(time));
  await phone.settle();
}

async function startShift() {
  await phone.night.startShift();
  await phone.settle();
}

describe('scanning', () => {
  beforeEach(startShift);

  test('three stickers offline are three pending, then three stored with their own times', async () => {
    await phone.setOnline(false);
    const times = ['22:05', '22:10', '22:15'];
    for (const [index, time] of times.entries()) {
      await at(time);
      await phone.tap(rooms[index]);
    }
    expect(phone.outbox.pending).toHaveLength(3);
    expect(phone.night.progress).toMatchObject({ visited: 3, planned: 4, percent: 75 });

    await at('01:00');
    await phone.setOnline(true);
    expect(phone.outbox.pending).toEqual([]);
    expect((await storedScans()).map(({ scannedAt }) => scannedAt)).toEqual(
      times.map((time) => nightTime(time)),
    );
    expect(phone.night).toMatchObject({ today: MONDAY, progress: { percent: 75 } });
  });

  test('door, dispenser, door is arrive, arrive, done: one visit of 20 minutes', async () => {
    const body = {
      roomId: rooms[0].id,
      tagUid: '04A1B2C3D4E580',
      mountedOn: 'equipment',
      label: '',
    };
    await crew.admin.api.createSticker({ body });
    await phone.tap(rooms[0]);
    await at('22:05');
    await phone.night.read('04:a1:b2:c3:d4:e5:80');
    await at('22:20');
    await phone.tap(rooms[0]);
    expect((await storedScans()).map(({ kind }) => kind)).toEqual(['arrive', 'arrive', 'done']);
    expect(phone.night.activeShift.visits).toMatchObject([{ durationMs: 20 * MINUTE }]);
  });

  test('a repeat within 30 seconds is ignored, and the other choice is added once', async () => {
    await at('22:10:00');
    const { scan } = await phone.tap(rooms[0]);
    await at('22:10:05');
    expect(await phone.tap(rooms[0])).toMatchObject({
      outcome: 'duplicate',
      scan: { id: scan.id },
    });
    await at('22:10:20');
    expect(phone.night.followUp(scan.id).id).toBe(phone.night.followUp(scan.id).id);
    await at('22:10:30');
    expect(await phone.tap(rooms[0])).toMatchObject({ outcome: 'saved' });
    expect(await storedScans()).toMatchObject([
      { kind: 'arrive', followUpOf: null },
      { kind: 'done', followUpOf: scan.id },
      { kind: 'arrive', followUpOf: null },
    ]);
  });

  test('an unknown tag asks the server once, and not at all offline', async () => {
    expect(await phone.tap(await crew.addRoom('999'))).toMatchObject({ outcome: 'saved' });
    const before = callsTo('/snapshot').length;
    await expect(phone.night.read('04FFFFFFFFFFFF')).rejects.toMatchObject({
      reason: 'unknown_tag',
    });
    await expect(phone.night.read(null)).rejects.toMatchObject({ reason: 'unreadable' });
    await phone.setOnline(false);
    await expect(phone.night.read('04FFFFFFFFFFFF')).rejects.toMatchObject({
      reason: 'unknown_tag',
    });
    expect(callsTo('/snapshot')).toHaveLength(before + 1);
  });

  test('a server that hangs keeps an unknown tag waiting three seconds at most', async () => {
    phone.network.intercept = () => new Promise(() => {});
    const answer = phone.night.read('04FFFFFFFFFFFF').catch(({ reason }) => reason);
    await phone.advance(3 * SECOND);
    expect(await answer).toBe('unknown_tag');
  });

  test('what changed while a scan was pending doesn’t count against it', async () => {
    await phone.setOnline(false);
    await at('23:00');
    await phone.tap(rooms[0]);
    await at('23:30');
    await crew.admin.api.updateRoom({ params: rooms[0], body: { rolloutStatus: 'paused' } });
    await crew.admin.api.deleteSticker({ params: rooms[0].sticker });
    await at('01:00');
    await phone.setOnline(true);
    expect(await storedScans()).toMatchObject([{ roomId: rooms[0].id, inService: true }]);
  });

  test('a cold start with no network still knows the shift, and scans', async () => {
    await phone.tap(rooms[0]);
    await phone.setOnline(false);
    await phone.tap(rooms[1]);
    await phone.restart();
    await phone.tap(rooms[2]);
    expect(phone.night.progress.visited).toBe(3);
    await phone.setOnline(true);
    expect(await storedScans()).toHaveLength(3);
  });
});

describe('the outbox', () => {
  test('a night’s uploads, repeated tenfold, are stored once and notify once', async () => {
    // Ana, on shift, is the one who hears when a supervisor moves her ticket.
    await startShift();
    const { supervisor, ana } = crew;
    const body = { roomId: rooms[0].id, title: 'Spill', description: '', assigneeId: ana.id };
    const ticket = await supervisor.api.createTicket({ body });
    const sender = await phoneOf(server, supervisor);
    sender.network.intercept = async ({ body }, pass) =>
      (await Promise.all(Array.from({ length: body?.items ? 10 : 1 }, pass))).at(-1);

    await sender.night.startShift();
    for (const room of rooms.slice(0, 3)) await sender.tap(room);
    const move = { ...sender.account.stamp(), ticketId: ticket.id, status: 'in_progress' };
    sender.account.outbox.add('uploadTicketMoves', move);
    sender.night.endShift();
    await sender.settle();
    sender.kill();

    const { work } = await supervisor.api.getSnapshot({ query: {} });
    expect([work.events.length, work.scans.length]).toEqual([2, 3]);
    expect(await eventsOf(ana)).toMatchObject([{ event: 'assigned' }, { event: 'status' }]);
  });

  test('ten items with the fourth invalid: nine stored, one refused, none pending', async () => {
    await startShift();
    await phone.setOnline(false);
    for (let place = 1; place <= 10; place++)
      phone.night.pick(place === 4 ? phone.newId() : rooms[place % 4].id);
    await phone.setOnline(true);
    await phone.restart();

    expect(await storedScans()).toHaveLength(9);
    expect(phone.outbox).toMatchObject({ pending: [], refused: [{ reason: 'room_not_found' }] });
    expect((await crew.supervisor.api.listRefusals({ query: {} })).items).toHaveLength(1);
    phone.account.outbox.dismissRefused();
    await phone.restart();
    expect(phone.outbox.refused).toEqual([]);
  });

  test('retries of a 429 spread out to about a minute, and never stop', async () => {
    await startShift();
    const tries = [];
    phone.network.intercept = ({ path }, pass) => {
      if (path !== '/scans') return pass();
      const headers = { [SERVER_TIME_HEADER]: String(server.clock.now()) };
      tries.push(server.clock.now());
      return Response.json({ code: 'too_fast', message: '' }, { status: 429, headers });
    };
    await phone.tap(rooms[0]);
    await phone.advance(10 * MINUTE);
    const waits = tries.slice(1).map((time, index) => time - tries[index]);
    expect(waits[0]).toBeLessThanOrEqual(2 * SECOND);
    expect(Math.min(...waits.slice(6))).toBeGreaterThan(30 * SECOND);
    expect(Math.max(...waits)).toBeLessThanOrEqual(MINUTE);
    expect(new Set(waits.slice(6)).size).toBeGreaterThan(1);

    phone.network.intercept = null;
    await phone.advance(MINUTE);
    expect(await storedScans()).toHaveLength(1);
  });

  test('a proxy that blocks uploads alone does not set off a storm of calls', async () => {
    await startShift();
    phone.network.intercept = ({ path }, pass) =>
      path === '/scans' ? new Response('', { status: 502 }) : pass();
    await phone.tap(rooms[0]);
    await phone.advance(2 * MINUTE);
    expect(callsTo('/scans').length).toBeLessThan(20);
  });

  test('a snapshot that was overtaken by an upload does not undo it', async () => {
    await startShift();
    await crew.addRoom('999');
    let release;
    const held = new Promise((resolve) => (release = resolve));
    phone.network.intercept = async ({ path }, pass) => {
      const response = await pass();
      if (path === '/snapshot') await held;
      return response;
    };
    void phone.account.refresh();
    await phone.settle();
    await phone.tap(rooms[0]);

    const counts = new Set();
    phone.night.state.subscribe(({ activeShift }) => counts.add(activeShift.scans.length));
    release();
    await phone.account.refresh();
    expect(counts).toEqual(new Set([1]));
    expect(phone.outbox).toMatchObject({ pending: [], sent: [] });
  });

  test('an action acknowledged just before the signal went survives a restart', async () => {
    phone.network.intercept = ({ path }, pass) =>
      path === '/snapshot' ? Promise.reject(new TypeError()) : pass();
    await startShift();
    await phone.restart();
    expect(phone.outbox.pending).toEqual([]);
    expect(phone.night.activeShift).not.toBeNull();
  });

  test('in a full store the cache gives way, and then a failed save is told and records nothing', async () => {
    await startShift();
    await phone.setOnline(false);
    phone.storage.capacity = phone.storage.used();
    let confirmed = 0;
    expect(() => {
      for (; confirmed < 1000; confirmed++) phone.night.pick(rooms[confirmed % 4].id);
    }).toThrow(expect.objectContaining({ reason: 'not_saved' }));
    expect(confirmed).toBeGreaterThan(5);
    expect(phone.night.activeShift.scans).toHaveLength(confirmed);

    await phone.restart();
    await phone.setOnline(true);
    expect(await storedScans()).toHaveLength(confirmed);
  });

  test('with 1,000 queued, a scan writes only itself, and all go up in order', async () => {
    await startShift();
    await phone.setOnline(false);
    const ids = Array.from({ length: 999 }, (_, index) => phone.night.pick(rooms[index % 4].id).id);
    const { set } = phone.storage;
    let written = 0;
    phone.storage.set = (key, value) => {
      written += value.length;
      set(key, value);
    };
    ids.push((await phone.tap(rooms[0])).scan.id);
    expect(written).toBeLessThan(1000);
    await phone.setOnline(true);
    expect(callsTo('/scans').flatMap(({ body }) => body.items.map(({ id }) => id))).toEqual(ids);
    expect(await storedScans()).toHaveLength(1000);
  });
});

describe('the snapshot', () => {
  test('a module switch and a replacement reach a phone that is already signed in', async () => {
    await crew.admin.api.updateOrganisation({ body: { enabledModules: ['replacements'] } });
    await crew.replace(crew.ana, crew.ben);
    await phone.advance(MINUTE);
    await phone.setOnline(false);
    await phone.restart();
    expect(phone.account.state.getState().organisation.enabledModules).toEqual(['replacements']);
    expect(phone.night.routes).toEqual([]);
  });

  test('nothing is downloaded twice: no body when nothing changed, and no places after a scan', async () => {
    const answers = [];
    phone.network.intercept = async ({ path }, pass) => {
      const response = await pass();
      if (path === '/snapshot')
        answers.push(response.ok ? (await response.clone().json()).places : response.status);
      return response;
    };
    await startShift();
    expect(answers).toEqual([304, null]);
  });
});

describe('shifts', () => {
  test('Start shift on another connected phone joins the running shift', async () => {
    const second = await phoneOf(server, crew.ana);
    await startShift();
    await second.night.startShift();
    await second.tap(rooms[0]);
    second.kill();
    expect(await storedShifts()).toMatchObject([
      { id: phone.night.activeShift.id, lastRoomId: rooms[0].id },
    ]);
  });

  test('a break ends by itself at its chosen length', async () => {
    await phone.setOnline(false);
    await startShift();
    phone.night.startBreak(15);
    await phone.advance(15 * MINUTE - 1);
    expect(phone.night.currentBreak).toMatchObject({ minutes: 15 });
    await phone.advance(1);
    expect(phone.night.currentBreak).toBeNull();
  });

  test('at 14 hours the phone closes the shift, offline too, and a new one can start', async () => {
    await phone.setOnline(false);
    await startShift();
    await at('11:59');
    await phone.advance(MINUTE);
    expect(phone.night).toMatchObject({ activeShift: null, autoClosed: { state: 'auto_closed' } });
    await expect(phone.tap(rooms[0])).rejects.toMatchObject({ reason: 'no_shift' });
    await startShift();
    await phone.setOnline(true);
    expect((await storedShifts())[0].state).toBe('auto_closed');
    expect(phone.night).toMatchObject({ activeShift: { state: 'active' }, autoClosed: null });
  });

  test('an End after the 14 hours is accepted, and leaves the shift auto-closed for review', async () => {
    await startShift();
    await phone.setOnline(false);
    await server.advance(15 * HOUR);
    phone.night.endShift();
    await phone.setOnline(true);
    expect(phone.night.autoClosed).toBeNull();
    expect(await storedShifts()).toMatchObject([{ state: 'auto_closed' }]);
  });

  test('an End pressed offline at 06:00 replaces the server’s auto-close when it arrives', async () => {
    await startShift();
    await phone.setOnline(false);
    await at('06:00');
    phone.night.endShift();
    await server.travelTo(nightTime('21:50', '2026-02-03'));
    expect(await storedShifts()).toMatchObject([{ state: 'auto_closed' }]);
    await phone.setOnline(true);
    expect(await storedShifts()).toMatchObject([{ state: 'ended', endAt: nightTime('06:00') }]);
  });
});

describe('a wrong clock', () => {
  test.each([
    ['known to be 2 h fast', true],
    ['set 2 h fast with no signal', false],
  ])('%s, and set right before the upload: 22:10, 15 minutes, not late', async (_, online) => {
    await phone.setOnline(online);
    phone.clock.setError(2 * HOUR);
    await startShift();
    await phone.setOnline(false);
    await at('22:10');
    await phone.tap(rooms[0]);
    await phone.restart();
    await at('22:25');
    await phone.tap(rooms[0]);
    phone.clock.setError(0);
    await phone.setOnline(true);

    expect((await storedScans())[0]).toMatchObject({
      scannedAt: nightTime('00:10'),
      correctedAt: nightTime('22:10'),
      flags: ['clock_skew'],
    });
    const { items } = await crew.ana.api.listAssignments({ query: { date: MONDAY } });
    const { stops } = await crew.ana.api.getAssignment({ params: items[0] });
    expect(stops[0]).toMatchObject({ state: 'visited', visit: { minutes: 15 } });
  });

  const unseen = {
    'in the settings, with the app behind': (change) => {
      phone.client.setForeground(false);
      change();
      phone.client.setForeground(true);
    },
    'while the app is shut': (change) => {
      phone.kill();
      change();
      return phone.restart();
    },
  };
  const unseenChanges = Object.keys(unseen).flatMap((how) => [2, -2].map((hours) => [hours, how]));

  test.each(unseenChanges)(
    'moved %i h %s, offline: every scan has its true time',
    async (hours, how) => {
      await startShift();
      await phone.setOnline(false);
      await at('22:05');
      await phone.tap(rooms[0]);
      await at('22:08');
      await unseen[how](() => phone.clock.setError(hours * HOUR));
      await at('22:10');
      await phone.tap(rooms[1]);
      await phone.restart();
      await at('22:15');
      await phone.tap(rooms[2]);
      await phone.setOnline(true);
      expect((await storedScans()).map(({ correctedAt }) => correctedAt)).toEqual(
        ['22:05', '22:10', '22:15'].map((time) => nightTime(time)),
      );
    },
  );

  test('a right clock that slept and syncs days late is not corrected', async () => {
    await startShift();
    await phone.setOnline(false);
    phone.client.setForeground(false);
    server.clock.set(nightTime('23:00'));
    phone.clock.sleptFor(50 * MINUTE);
    phone.client.setForeground(true);
    await phone.tap(rooms[0]);
    server.clock.set(server.clock.now() + 3 * DAY);
    await phone.setOnline(true);
    expect(await storedScans()).toMatchObject([{ correctedAt: nightTime('23:00'), flags: [] }]);
  });

  test('a clock set back a minute does not put a scan before its shift', async () => {
    await startShift();
    phone.clock.setError(-MINUTE);
    await phone.tap(rooms[0]);
    expect(await storedScans()).toHaveLength(1);
  });
});
