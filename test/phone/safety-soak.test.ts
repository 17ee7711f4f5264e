import { MINUTE, SECOND } from '@ronde/rules';
import { expect, it } from 'vitest';
import { createCompany } from '../support/company';
import { MONDAY, nightTime } from '../support/night';
import { eventsOf, registerPhone } from '../support/notifications';
import { phoneOf } from '../support/phone';
import { serverForTest } from '../support/vitest-server';

const START = Date.parse(nightTime('22:00'));
const STOP_MINUTES = 20;
const BASEMENT = ['B1', 'B2'];

/** A company on default settings: inactivity after 15 minutes, no contact after 20. */
async function createSite() {
  const server = await serverForTest({ now: START });
  const company = await createCompany(server);
  const supervisor = await company.addPerson('supervisor');
  const pushToken = await registerPhone(supervisor);
  const rooms = {};
  for (const number of ['101', '102', ...BASEMENT]) {
    rooms[number] = await company.addRoom(number, { noSignal: BASEMENT.includes(number) });
  }

  /** `script` lists what they do, as `[minute, action]`. */
  async function hire(displayName, roomNumbers, script) {
    const person = await company.addPerson('employee', { displayName });
    const stops = roomNumbers.map((number, order) => ({
      roomId: rooms[number].id,
      order: order + 1,
      expectedMinutes: STOP_MINUTES,
    }));
    const route = await supervisor.api.createRoute({ body: { name: displayName, stops } });
    await supervisor.api.createAssignment({
      body: { routeId: route.id, userId: person.id, date: MONDAY },
    });
    const phone = await phoneOf(server, person);
    phone.client.setForeground(false);
    return { phone, script };
  }

  /** The server answers calls and runs its jobs once in each `turn`. */
  async function live(cleaners, minutes, turn) {
    for (let elapsed = 0; elapsed <= minutes * MINUTE; elapsed += SECOND) {
      server.clock.set(START + elapsed);
      for (const { phone, script } of cleaners) {
        phone.motion.sample();
        if (elapsed % (5 * SECOND) === 0) phone.clock.runDue();
        while (script[0]?.[0] * MINUTE <= elapsed) await script.shift()[1](phone, rooms);
      }
      if (elapsed % turn > 0) continue;
      await Promise.all(cleaners.map(({ phone }) => phone.settle()));
      await server.runJobs();
    }
  }

  const alerts = async () =>
    (await supervisor.api.listAlerts({ query: { about: 'safety' } })).items;
  return { server, supervisor, pushToken, hire, live, alerts };
}

const start = (phone) => phone.night.startShift();
const end = (phone) => phone.night.endShift();
const motion = (mode) => (phone) => (phone.motion.mode = mode);
const signal = (online) => (phone) => phone.setOnline(online);
const takeBreak = (minutes) => (phone) => phone.night.startBreak(minutes);
const kill = (phone) => phone.kill();

async function restart(phone) {
  await phone.restart();
  phone.client.setForeground(false);
}

const enter = (number) => async (phone, rooms) => {
  const hasSignal = !BASEMENT.includes(number);
  if (hasSignal !== phone.network.connected) await phone.setOnline(hasSignal);
  await phone.tap(rooms[number]);
};

/** Each `seed` puts the basement, the break and the restarts somewhere else. */
function ordinaryNight(seed) {
  const length = seed % 15 === 0 ? 22 : 6 + (seed % 3);
  const route = Array.from({ length }, (_, stop) => (stop % 2 ? '102' : '101'));
  route.splice(seed % (length - 1), 2, ...BASEMENT);
  const breakMinutes = [15, 30, 60, 30][seed % 4];
  const script = [];
  let minute = 0;
  const after = (minutes, ...actions) => {
    minute += minutes;
    script.push(...actions.map((action) => [minute, action]));
  };

  after(0, start);
  const upstairs = route.flatMap((number, stop) => (BASEMENT.includes(number) ? [] : stop));
  route.forEach((number, stop) => {
    after(1, enter(number));
    // The phone is left on the cart, or the system ends the app.
    const isKilled = (stop + seed) % 4 === 0;
    after(2, isKilled ? kill : motion('still'));
    const pause = (seed + 3 * stop) % 14;
    after(pause, isKilled ? restart : motion('moving'));
    after(15 - pause + ((seed + stop) % 5));
    if (stop !== upstairs[(seed * 7) % upstairs.length]) return;
    after(0, takeBreak(breakMinutes), motion('still'));
    // Half of them sit on until the phone asks.
    if (seed % 2) after(breakMinutes - 1, motion('moving'));
    else after(breakMinutes + 0.5, (phone) => phone.account.safety.confirmOk(), motion('moving'));
  });
  after(0, end, motion('still'));
  after(4, signal(true));
  after(1, kill);
  return { route, script, minutes: minute };
}

it('rings nobody in 30 nights with breaks, basements and restarts', async () => {
  const { server, supervisor, pushToken, hire, live, alerts } = await createSite();
  const nights = Array.from({ length: 30 }, (_, seed) => ordinaryNight(seed));
  const cleaners = await Promise.all(
    nights.map(({ route, script }, n) => hire(`Cleaner ${n}`, route, script)),
  );

  await live(cleaners, Math.max(...nights.map(({ minutes }) => minutes)) + 25, MINUTE);

  expect(await alerts()).toEqual([]);
  expect(server.push.sentTo(pushToken).filter(({ volume }) => volume === 'loud')).toEqual([]);
  const query = { from: MONDAY, to: MONDAY };
  const { items: shifts } = await supervisor.api.listShifts({ query });
  expect(shifts.map(({ state }) => state)).toEqual(Array(30).fill('ended'));
  const { items: scans } = await supervisor.api.listScans({ query: { ...query, limit: 1000 } });
  expect(scans).toHaveLength(nights.flatMap(({ route }) => route).length);
}, 180_000);

const [still, sensorDies] = [motion('still'), motion('silent')];

/** Each happens 10 minutes into the shift. The limit is in minutes from then. */
const ACCIDENTS = [
  { name: 'Still', kind: 'inactivity', limit: 16, then: [[10, still]] },
  {
    name: 'Still, app restarted',
    kind: 'inactivity',
    limit: 16,
    then: [
      [10, still],
      [20, restart],
      [25.5, restart],
    ],
  },
  {
    name: 'Still, no signal',
    kind: 'no_contact',
    limit: 20,
    then: [
      [10, signal(false)],
      [10, still],
    ],
  },
  {
    name: 'Still in the basement',
    kind: 'no_contact',
    limit: 50,
    ahead: BASEMENT,
    then: [
      [10, enter('B1')],
      [10, still],
    ],
  },
  { name: 'Dead battery', kind: 'no_contact', limit: 20, then: [[10, kill]] },
  {
    name: 'Still, then dead battery',
    kind: 'no_contact',
    limit: 35,
    then: [
      [10, still],
      [25.5, kill],
    ],
  },
  { name: 'Dead sensor', kind: 'inactivity', limit: 16, then: [[10, sensorDies]] },
  {
    name: 'Dead sensor, signal lost for a while',
    kind: 'inactivity',
    limit: 18,
    then: [
      [10, sensorDies],
      [20, signal(false)],
      [28, signal(true)],
    ],
  },
  {
    name: 'Still on a break',
    kind: 'inactivity',
    limit: 31,
    then: [
      [10, takeBreak(30)],
      [10, still],
    ],
  },
  {
    name: 'Dead battery on a break',
    kind: 'no_contact',
    limit: 49,
    then: [
      [9, takeBreak(30)],
      [10, kill],
    ],
  },
];

it('brings each of 10 accidents to a supervisor within its limit', async () => {
  const { server, supervisor, pushToken, hire, live, alerts } = await createSite();
  const cleaners = await Promise.all(
    ACCIDENTS.map(({ name, ahead = ['102'], then }) =>
      hire(name, ['101', ...ahead], [[0, start], [1, enter('101')], ...then]),
    ),
  );

  const turn = 30 * SECOND;
  await live(cleaners, 62, turn);

  const [raised, events] = [await alerts(), await eventsOf(supervisor)];
  const pushes = JSON.stringify(server.push.sentTo(pushToken));
  const mail = JSON.stringify(server.mailer.sentTo(supervisor.email));
  for (const { name, kind, limit } of ACCIDENTS) {
    const own = raised.filter(({ userName }) => userName === name);
    expect(own, name).toMatchObject([{ kind, lastRoom: { roomNumber: '101' } }]);
    const told = events.find(({ alertId }) => alertId === own[0].id);
    const lateBy = Date.parse(told.sentAt) - START - (10 + limit) * MINUTE;
    expect(lateBy, name).toBeLessThanOrEqual(turn);
    expect(lateBy, name).toBeGreaterThanOrEqual(-MINUTE);
    expect(pushes, name).toContain(own[0].id);
    expect(mail, name).toContain(own[0].id);
  }
});
