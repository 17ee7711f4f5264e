import { toInstant } from '@ronde/contract';
import { BREAK_MINUTES, HOUR, MINUTE, SECOND } from '@ronde/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime } from '../support/night';
import { phoneOf } from '../support/phone';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

const MOVES = {
  tap: (phone, room) => phone.tap(room),
  pick: (phone, room) => phone.night.pick(room.id),
  skip: (phone, room) => phone.night.skip(room.id, 'locked'),
  tapAndChooseOther: async (phone, room) => {
    const { outcome, scan } = await phone.tap(room);
    if (outcome === 'saved') phone.night.followUp(scan.id);
  },
  rest: (phone, _, choice) => phone.night.startBreak(BREAK_MINUTES[choice % 3]),
  backToWork: (phone) => phone.night.endBreak(),
  endShift: (phone) => phone.night.endShift(),
  changeClock: (phone, _, choice) => {
    phone.clock.setError([0, 2 * HOUR, -3 * HOUR, -40 * SECOND][choice]);
    phone.client.time.now();
  },
  findSignal: async (phone) => {
    await phone.setOnline(true);
    await phone.setOnline(false);
  },
  restart: (phone) => phone.restart(),
};

const step = fc.record({
  move: fc.constantFrom('tap', 'tap', ...Object.keys(MOVES)),
  choice: fc.nat(3),
  wait: fc.constantFrom(SECOND, 20 * SECOND, 4 * MINUTE, 18 * MINUTE),
});

test('what an offline phone shows is what the server works out once it hears', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 24 }), async (steps) => {
      server.clock.set(nightTime('22:00'));
      const { ana, rooms, assign } = await createCrew(server);
      const assignment = await assign(ana);
      const phone = await phoneOf(server, ana);
      await phone.setOnline(false);
      for (const { move, choice, wait } of steps) {
        await phone.night.startShift();
        server.clock.set(server.clock.now() + wait);
        await MOVES[move](phone, rooms[choice], choice);
      }
      await phone.restart();
      const { routes, progress, shifts } = phone.night;
      await phone.setOnline(true);
      expect(phone.outbox).toMatchObject({ pending: [], refused: [] });
      phone.kill();

      const query = { from: MONDAY, to: MONDAY };
      expect(await ana.api.getAssignment({ params: assignment })).toMatchObject({
        progress,
        stops: routes[0].stops.map(({ state, overdue, deadline, visit, skip }) => ({
          state,
          overdue,
          deadline: toInstant(deadline),
          visit: visit && {
            startAt: toInstant(visit.startAt),
            minutes: visit.durationMs && visit.durationMs / MINUTE,
          },
          skip: skip && { at: toInstant(skip.at) },
        })),
      });
      expect((await ana.api.listShifts({ query })).items).toMatchObject(
        shifts.map(({ id, state, startAt, endAt, flags }) => ({
          id,
          state,
          flags,
          startAt: toInstant(startAt),
          endAt: toInstant(endAt),
        })),
      );
      expect((await ana.api.listScans({ query })).items.map(({ id }) => id).sort()).toEqual(
        shifts.flatMap(({ scans }) => scans.map(({ id }) => id)).sort(),
      );
    }),
    { seed: 2027, numRuns: 15 },
  );
}, 120_000);
