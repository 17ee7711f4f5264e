import { MINUTE, ownNight, sumBy } from '@ronde/rules';
import { rebuildFigures } from '@ronde/server';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

// Times count five-minute steps from 21:00, and then from the shift's start.
const step = (max) => fc.integer({ min: 0, max });
const room = fc.integer({ min: 0, max: 3 });
const anyShift = fc.record({
  who: fc.constantFrom('ana', 'ben'),
  start: step(60),
  end: fc.option(step(60), { freq: 3 }),
  breaks: fc.array(step(40), { maxLength: 2 }),
  skips: fc.array(fc.record({ at: step(40), room }), { maxLength: 2 }),
  scans: fc.uniqueArray(
    fc.record({
      at: step(40),
      room,
      kind: fc.constantFrom('arrive', 'done'),
      manual: fc.boolean(),
    }),
    {
      selector: ({ at }) => at,
      minLength: 2,
      maxLength: 6,
    },
  ),
});
const anyNight = fc.record({
  timed: fc.boolean(),
  replaced: fc.boolean(),
  shifts: fc.uniqueArray(anyShift, { selector: ({ start }) => start, minLength: 2, maxLength: 4 }),
});
const anyDice = fc.infiniteStream(fc.noBias(fc.nat(999)));

/** What one phone has to send, as `[sender, item]` in the order in which it happened. */
function outboxOf(crew, sketch, index, date) {
  const shift = shiftOf(server, crew[sketch.who], date);
  // Phones are a minute apart, since which of two near reads is the duplicate depends on arrival.
  const time = (steps) =>
    new Date(
      Date.parse(nightTime('21:00', date)) + ((sketch.start + steps) * 5 + index) * MINUTE,
    ).toISOString();
  const event = (kind, at, more) => [at, shift.sendEvents, shift.event(kind, time(at), more)];
  return [
    event('start', 0),
    ...sketch.scans.map(({ at, room, kind, manual }) => [
      at,
      shift.sendScans,
      shift[kind](crew.rooms[room], time(at), manual && { stickerId: null }),
    ]),
    ...sketch.skips.map(({ at, room }) => [
      at,
      shift.sendSkips,
      shift.skip(crew.rooms[room], time(at), 'locked'),
    ]),
    ...sketch.breaks.map((at) => event('break_start', at, { minutes: 30 })),
    ...(sketch.end === null ? [] : [event('end', sketch.end)]),
  ]
    .sort(([a], [b]) => a - b)
    .map(([, ...upload]) => upload);
}

/** Cuts an outbox into calls, and repeats some. With no dice, each call takes all that it can. */
function callsFor(outbox, roll) {
  const batches = [];
  for (const [send, item] of outbox) {
    if (batches.at(-1)?.send === send && roll(2) === 0) batches.at(-1).items.push(item);
    else batches.push({ send, items: [item] });
  }
  return batches
    .flatMap((batch, index) => (roll(4) === 1 ? [batch, batches[roll(index + 1)]] : [batch]))
    .map(
      ({ send, items }) =>
        () =>
          send(...items),
    );
}

/** The calls of the supervisor and of each phone, every one in its own order. */
function actorsOf(crew, night, date, roll) {
  const fields = { date, ...(!night.timed && { plannedStart: null, plannedEnd: null }) };
  const planning = [
    () => crew.assign(crew.ana, fields),
    () => crew.assign(crew.ben, fields),
    ...(night.replaced ? [() => crew.replace(crew.ana, crew.ben, date)] : []),
  ];
  const outboxes = night.shifts.map((sketch, index) => outboxOf(crew, sketch, index, date));
  return [planning, ...outboxes.map((outbox) => callsFor(outbox, roll))];
}

/** One call at a time. The dice choose whose turn it is. */
async function play(crew, night, date, roll = () => 0) {
  let actors = actorsOf(crew, night, date, roll);
  while (actors.length > 0) {
    await actors[roll(actors.length)].shift()();
    actors = actors.filter((calls) => calls.length > 0);
  }
}

function playAtOnce(crew, night, date, roll) {
  const act = async (calls) => {
    for (const call of calls) await call();
  };
  return Promise.all(actorsOf(crew, night, date, roll).map(act));
}

const rowsOf = (table, { orgId }) =>
  server.ctx.db.selectFrom(table).selectAll().where('orgId', '=', orgId).execute();
const asSet = (rows) => rows.map((row) => JSON.stringify(row)).sort();

/** The summaries of a date's month, with what tells two such months apart taken out. */
async function summariesOf(crew, date) {
  const base = Date.parse(date);
  const inMonth = async (table) =>
    (await rowsOf(table, crew))
      .filter(({ workDate }) => workDate.startsWith(date.slice(0, 7)))
      .map(({ shiftId, assignmentId, ...row }) => ({ ...row, workDate: row.workDate.slice(8) }));
  const shifts = await inMonth('shifts');
  const times = await inMonth('shiftTimes');
  for (const { inRoomMs, betweenRoomsMs, breakMs, unaccountedMs, startAt, endAt } of shifts) {
    expect(inRoomMs + betweenRoomsMs + breakMs + unaccountedMs).toBe(endAt - startAt);
  }
  expect(sumBy(times, (row) => row.inRoomMs)).toBe(sumBy(shifts, (row) => row.inRoomMs));
  return asSet([
    ...shifts.map((row) => [
      row.userId,
      row.workDate,
      row.state,
      row.endAt - base,
      row.inRoomMs,
      row.betweenRoomsMs,
      row.breakMs,
      row.unaccountedMs,
      row.lastRoomId,
    ]),
    ...times,
    ...(await inMonth('compliance')).map((row) => ({
      ...row,
      countsFrom: row.countsFrom && row.countsFrom - base,
    })),
  ]);
}

test('any order, batching and repetition gives the same summaries, and so does a rebuild', async () => {
  const crew = await createCrew(server);
  let year = 2005;
  const property = fc.asyncProperty(anyNight, anyDice, async (night, dice) => {
    const roll = (sides) => dice.next().value % sides;
    const [orderly, shuffled, racing] = [`${++year}-01-10`, `${year}-02-10`, `${year}-12-10`];
    await play(crew, night, orderly);
    await play(crew, night, shuffled, roll);
    await playAtOnce(crew, night, racing, roll);
    const expected = await summariesOf(crew, orderly);
    expect(await summariesOf(crew, shuffled)).toEqual(expected);
    expect(await summariesOf(crew, racing)).toEqual(expected);
  });
  await fc.assert(property, { seed: 3, numRuns: 10, endOnFailure: true });

  const tables = ['shifts', 'assignments', 'shiftTimes', 'compliance'];
  const everything = () =>
    Promise.all(tables.map(async (table) => asSet(await rowsOf(table, crew))));
  const stored = await everything();
  expect(sumBy(await rowsOf('compliance', crew), (row) => row.late)).toBeGreaterThan(0);
  await server.ctx.write(async ({ db }) => {
    await db.updateTable('shifts').set({ inRoomMs: -1, endAt: null, state: 'active' }).execute();
    await db.updateTable('assignments').set({ started: false }).execute();
    for (const table of tables.slice(2)) await db.deleteFrom(table).execute();
  });
  await rebuildFigures(server.ctx, crew.orgId);
  expect(await everything()).toEqual(stored);
});

test('from its snapshot, a phone works out the server’s figures', async () => {
  server.clock.set(nightTime('05:45'));
  let compared = 0;
  const property = fc.asyncProperty(anyNight, async (night) => {
    const crew = await createCrew(server);
    await play(crew, night, MONDAY);

    for (const { id: userId, api } of [crew.ana, crew.ben]) {
      const { work, organisation } = await api.getSnapshot({ query: {} });
      const phone = ownNight(work, { userId, zone: organisation.zone, now: server.clock.now() });
      const shifts = await api.listShifts({ query: { from: MONDAY, to: '2026-02-03' } });
      expect(shifts.items).toMatchObject(
        phone.shifts.map(({ id, workDate, state, flags }) => ({ id, workDate, state, flags })),
      );

      const { items: listed } = await api.listAssignments({ query: { date: phone.today } });
      const items = await Promise.all(listed.map((params) => api.getAssignment({ params })));
      expect(items).toMatchObject(listed);
      const describe = ({ state, overdue, deadline, skip }) => [
        state,
        overdue,
        deadline && new Date(deadline),
        skip?.reason,
      ];
      expect(
        asSet(phone.routes.map(({ assignment, stops }) => [assignment.id, stops.map(describe)])),
      ).toEqual(asSet(items.map(({ id, stops }) => [id, stops.map(describe)])));
      compared += items.length;
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 10, endOnFailure: true });
  expect(compared).toBeGreaterThan(10);
});

test('a snapshot keeps its ETag as time passes, and changes it with a scan', async () => {
  server.clock.set(nightTime('22:10'));
  const { ana, rooms, assign } = await createCrew(server);
  await assign(ana);
  const shift = shiftOf(server, ana);
  await shift.sendEvents(
    shift.event('start', '22:00'),
    shift.event('break_start', '22:05', { minutes: 60 }),
  );
  async function refresh(etag = '') {
    const headers = { authorization: `Bearer ${ana.token}`, 'if-none-match': etag };
    const response = await fetch(`${server.url}/snapshot`, { headers });
    await response.arrayBuffer();
    return response;
  }
  const etag = (await refresh()).headers.get('etag');

  server.clock.set(nightTime('22:50'));
  expect((await refresh(etag)).status).toBe(304);
  await shift.sendScans(shift.arrive(rooms[0], '22:50'));
  expect((await refresh(etag)).status).toBe(200);
});
