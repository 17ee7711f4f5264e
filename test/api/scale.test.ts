// What the server does differently with many rows must not show in its answers.
import { allPages } from '@ronde/client';
import { addDays, unique, WEEKDAYS } from '@ronde/rules';
import { v7 } from 'uuid';
import { describe, expect, test, vi } from 'vitest';
import { openShifts } from '../../apps/server/src/features/figures/service';
import { findNeighbours } from '../../apps/server/src/features/scans/queries';
import { onPostgres } from '../support/database';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

test('short pages over months of scattered work miss no shift and no scan', async () => {
  const { supervisor, ana, ben, rooms } = await createCrew(server);
  const expected = { listShifts: [], listScans: [] };
  for (const [index, daysAgo] of [120, 119, 118, 90, 70, 69, 40, 25, 24, 23, 12, 2].entries()) {
    const shift = shiftOf(server, index % 2 ? ana : ben, addDays(MONDAY, -daysAgo));
    const scans = index % 5 ? [shift.arrive(rooms[0], '23:00'), shift.done(rooms[0], '01:00')] : [];
    await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '06:00'));
    await shift.sendScans(...scans);
    expected.listShifts.push(shift.id);
    expected.listScans.push(...scans.map(({ id }) => id));
  }
  for (const [list, ids] of Object.entries(expected)) {
    for (const limit of [1, 3]) {
      const query = { from: '2025-01-01', to: MONDAY, limit };
      const items = await allPages(({ cursor }) =>
        supervisor.api[list]({ query: { ...query, cursor } }),
      );
      expect(items.map(({ id }) => id)).toEqual(ids);
    }
  }
});

test('a new threshold reaches nights weeks ahead, and no night that is over', async () => {
  const { admin, ana, assign, orgId } = await createCrew(server);
  for (const days of [-2, 0, 1, 2, 20]) await assign(ana, { date: addDays(MONDAY, days) });
  await admin.api.setAlertRule({
    params: { type: 'missed_stop' },
    body: { threshold: 40, notifyRoles: ['supervisor'], enabled: true },
  });
  const nights = await server.ctx.db
    .selectFrom('assignments')
    .select('lateAfterMinutes')
    .where('orgId', '=', orgId)
    .orderBy('date')
    .execute();
  expect(nights.map((night) => night.lateAfterMinutes)).toEqual([15, 40, 40, 40, 40]);
});

test('changes to many coming nights are finished by jobs, also after a restart', async () => {
  const { admin, addPerson, rooms, route, orgId } = await createCrew(server);
  const pattern = {
    routeId: route.id,
    weekdays: WEEKDAYS,
    plannedStart: '22:00',
    plannedEnd: '06:00',
    startsOn: addDays(MONDAY, 1),
  };
  for (let count = 0; count < 3; count++) {
    const { id: userId } = await addPerson('employee');
    await admin.api.createPattern({ body: { ...pattern, userId } });
  }
  const describeNights = async () => {
    const nights = await server.ctx.db
      .selectFrom('assignments')
      .innerJoin('compliance', 'assignmentId', 'id')
      .select(['lateAfterMinutes', 'planned', 'countsFrom'])
      .where('assignments.orgId', '=', orgId)
      .orderBy('date')
      .execute();
    return nights.map(
      (night) =>
        `${night.lateAfterMinutes} min, ${night.planned} stops, ${new Date(night.countsFrom).getUTCHours()} h`,
    );
  };

  await server.stopJobs();
  await admin.api.setAlertRule({
    params: { type: 'missed_stop' },
    body: { threshold: 40, notifyRoles: ['supervisor'], enabled: true },
  });
  await admin.api.updateRoom({ params: rooms[0], body: { rolloutStatus: 'paused' } });
  await admin.api.updateOrganisation({ body: { timezone: 'America/Vancouver' } });
  expect(unique(await describeNights())).toEqual([
    '40 min, 3 stops, 14 h',
    '15 min, 4 stops, 11 h',
  ]);

  await server.shutDown();
  await server.boot();
  await server.runJobs();
  expect(unique(await describeNights())).toEqual(['40 min, 3 stops, 14 h']);
});

describe('a night that waits for the job', () => {
  /** Ana is on shift at 22:30, was 5 minutes late at her first stop, and comes after 32 others. */
  async function waitingNight() {
    const { admin, ana, rooms, assign, addPerson } = await createCrew(server);
    server.clock.set(nightTime('22:30'));
    for (let count = 0; count < 32; count++) await assign(await addPerson('employee'));
    const night = await assign(ana, { date: addDays(MONDAY, 1), plannedStart: '00:00' });
    const shift = shiftOf(server, ana);
    await shift.start('22:00');
    await shift.sendScans(shift.arrive(rooms[0], '22:20'));
    await server.stopJobs();
    const read = () => ana.api.getAssignment({ params: night });
    return {
      rooms,
      shift,
      read,
      setThreshold: (threshold) =>
        admin.api.setAlertRule({
          params: { type: 'missed_stop' },
          body: { threshold, notifyRoles: ['supervisor'], enabled: true },
        }),
      pause: (room) => admin.api.updateRoom({ params: room, body: { rolloutStatus: 'paused' } }),
      async readAfterJobs() {
        await server.shutDown();
        await server.boot();
        await server.runJobs();
        return read();
      },
    };
  }

  test.each([
    ['takes the edit, though it has ended since', '22:45', 0],
    ['takes no edit that came after its End', '22:25', 1],
  ])('%s', async (_, endAt, late) => {
    const { shift, read, setThreshold, readAfterJobs } = await waitingNight();
    await setThreshold(40);
    server.clock.set(nightTime('23:00'));
    await shift.end(endAt);
    expect(await read()).toMatchObject({ state: 'left', progress: { late: 1 } });
    expect(await readAfterJobs()).toMatchObject({ state: 'left', progress: { late } });
  });

  test('takes no second edit that came after it ended', async () => {
    const { rooms, shift, setThreshold, pause, readAfterJobs } = await waitingNight();
    await setThreshold(16);
    await pause(rooms[3]);
    server.clock.set(nightTime('23:00'));
    await shift.end('22:45');
    await setThreshold(40);
    await pause(rooms[1]);
    const [first, second] = (await readAfterJobs()).stops;
    expect([first.state, second.state]).toEqual(['late', 'pending']);
  });

  test('keeps a stop that was visited between two edits', async () => {
    const { rooms, shift, pause, readAfterJobs } = await waitingNight();
    await pause(rooms[3]);
    server.clock.set(nightTime('22:40'));
    await shift.sendScans(shift.arrive(rooms[1], '22:35'));
    await pause(rooms[1]);
    expect((await readAfterJobs()).progress).toMatchObject({ planned: 3, visited: 2 });
  });
});

test('an old scan among new ones reads none of the nights between them', async () => {
  const { ana, rooms, orgId } = await createCrew(server);
  const dates = [-30, -15, -1].map((days) => addDays(MONDAY, days));
  for (const date of dates) {
    const shift = shiftOf(server, ana, date);
    await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '23:00'));
    expect(await shift.sendScans(shift.arrive(rooms[0], '22:20'))).toEqual(['stored']);
  }
  const [oldest, , latest] = dates.map((date) => Date.parse(nightTime('22:20', date)));
  const reads = [oldest, latest].map((at) => ({ userId: ana.id, at }));
  const neighbours = await findNeighbours(server.ctx.db, orgId, reads);
  expect(neighbours.map(({ at }) => at).sort()).toEqual([oldest, latest]);
});

test('a dashboard of over 1,000 people comes whole from another thread', async () => {
  const { supervisor, ana, orgId } = await createCrew(server);
  const shifts = Array.from({ length: 1001 }, () => ({
    id: v7(),
    userId: ana.id,
    startAt: server.clock.now(),
  }));
  const organisation = { id: orgId, timezone: 'America/Toronto' };
  await server.ctx.write(async (tx) => {
    await openShifts(tx, organisation, shifts);
    await tx.db
      .updateTable('shifts')
      .set({ lastSyncAt: tx.now })
      .where('orgId', '=', orgId)
      .execute();
  });
  const run = vi.spyOn(server.ctx.tasks, 'run');
  const { staff } = await supervisor.api.getDashboard(undefined, { timeoutMs: 60_000 });
  expect(run).toHaveBeenCalledOnce();
  expect(new Set(staff.map(({ shiftId }) => shiftId))).toEqual(new Set(shifts.map(({ id }) => id)));
}, 60_000);

test.runIf(onPostgres)(
  'prepared statements recover once a newer server adds a column',
  async () => {
    const { ana } = await createCrew(server);
    await ana.api.getMe();
    await server.ctx.write(({ db }) =>
      db.schema.alterTable('users').addColumn('later', 'text').execute(),
    );
    await ana.api.getMe().catch(() => undefined);
    const answers = await Promise.all([ana.api.getMe(), ana.api.getMe()]);
    expect(answers.map(({ user }) => user.id)).toEqual([ana.id, ana.id]);
  },
);
