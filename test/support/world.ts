import { addDays } from '@ronde/rules';
import { v7 } from 'uuid';
import { uniqueEmail } from './company';
import { createCrew, MONDAY, nightTime, shiftOf } from './night';
import { alertNow, heartbeat } from './safety';

const SUNDAY = addDays(MONDAY, -1);

/** Makers of records that a call may change or use up. */
function sparesOf(
  server,
  { admin, supervisor, ana, cleo, rooms, route, addRoom, assign, replace },
) {
  let count = 0;
  const spare = {
    name: () => `Spare ${++count}`,
    pastDate: () => addDays(MONDAY, -10 - ++count),
    comingDate: () => addDays(MONDAY, 10 + ++count),
    invite: () =>
      admin.api.invite({
        body: { email: uniqueEmail(), displayName: spare.name(), role: 'employee' },
      }),
    user: async () => (await spare.invite()).user,
    building: () => admin.api.createBuilding({ body: { name: spare.name() } }),
    room: () => addRoom(spare.name(), { floor: '9' }),
    stops: () => [{ roomId: rooms[0].id, order: 1, expectedMinutes: 10 }],
    route: () => supervisor.api.createRoute({ body: { name: spare.name(), stops: spare.stops() } }),
    assignment: () => assign(ana, { date: spare.comingDate() }),
    handover: async () => ({
      absentUserId: ana.id,
      substituteUserId: cleo.id,
      routeId: route.id,
      date: (await spare.assignment()).date,
    }),
    replacement: async () => replace(ana, cleo, (await spare.assignment()).date),
    weekly: async () => ({
      routeId: (await spare.route()).id,
      userId: cleo.id,
      weekdays: [6],
      endsOn: addDays(MONDAY, 6),
    }),
    pattern: async () => supervisor.api.createPattern({ body: await spare.weekly() }),
    ticket: () =>
      supervisor.api.createTicket({
        body: { roomId: rooms[0].id, title: 'Leak', description: '', assigneeId: ana.id },
      }),
    team: () =>
      supervisor.api.createChannel({
        body: { kind: 'team', title: spare.name(), memberIds: [admin.id] },
      }),
    alert: () => ana.api.raiseAlert({ body: alertNow(server) }),
    hours: (date = spare.pastDate()) => ({
      startAt: nightTime('22:00', date),
      endAt: nightTime('04:00', date),
      breaks: [{ startAt: nightTime('01:00', date), endAt: nightTime('01:30', date), minutes: 30 }],
      reason: 'Phone left at home',
    }),
    shift: () => supervisor.api.addShift({ body: { ...spare.hours(), userId: ana.id } }),
    async disputedShift() {
      const params = { id: (await spare.shift()).shiftId };
      return ana.api.disputeShift({ params, body: { note: 'I stayed until five' } });
    },
    /** An overlong break. */
    async flag() {
      const shift = shiftOf(server, ana, spare.pastDate());
      await shift.sendEvents(
        shift.event('start', '22:00'),
        shift.event('break_start', '23:00', { minutes: 15 }),
        shift.event('break_end', '23:45'),
        shift.event('end', '02:00'),
      );
      await server.runJobs();
      const { items } = await supervisor.api.listReviewItems({
        query: { kind: 'overlong_break', limit: 1000 },
      });
      return items.find(({ shiftId }) => shiftId === shift.id);
    },
  };
  return spare;
}

/** A company with every kind of record. All of them are Ana's, and Ben has a part in none. */
export async function createWorld(server) {
  const crew = await createCrew(server);
  const { supervisor, ana, rooms, assign } = crew;
  const cleo = await crew.addPerson('employee', { displayName: 'Cleo' });
  const spare = sparesOf(server, { ...crew, cleo });

  const assignment = await assign(ana, { date: SUNDAY });
  const lastNight = shiftOf(server, ana, SUNDAY);
  const scan = lastNight.arrive(rooms[0], '22:10');
  await lastNight.start('22:00');
  await lastNight.sendScans(
    scan,
    lastNight.done(rooms[0], '22:30'),
    lastNight.arrive(rooms[2], '21:00'),
  );
  await lastNight.sendSkips(lastNight.skip(rooms[1], '22:40', 'locked'));
  await lastNight.end('02:00');

  const tonight = shiftOf(server, ana);
  await tonight.start('20:00');
  await heartbeat(ana, tonight, { battery: 64 });

  const ticket = await spare.ticket();
  await ana.api.addTicketNote({ params: ticket, body: { body: 'Bucket placed', internal: true } });
  const channel = await ana.api.createChannel({
    body: { kind: 'direct', memberIds: [ana.id, cleo.id] },
  });
  const message = await ana.api.sendMessage({
    params: channel,
    body: { id: v7(), body: 'Between us two' },
  });
  const [alert, replacement] = [await spare.alert(), await spare.replacement()];
  await supervisor.api.createPattern({ body: { ...(await spare.weekly()), userId: ana.id } });
  await spare.disputedShift();
  await server.runJobs();

  const records = {
    assignment,
    lastNight,
    scan,
    tonight,
    ticket,
    channel,
    message,
    alert,
    replacement,
  };
  return {
    ...crew,
    ...records,
    server,
    cleo,
    room: rooms[0],
    spare,
    anasIds: Object.values(records).map(({ id }) => id),
  };
}
