import { v7 } from 'uuid';
import { createCompany } from './company';

/** The night on whose evening the test clock starts. */
export const MONDAY = '2026-02-02';

/** A winter time in Toronto, in the night that begins on `date`: before noon is the next morning. */
export function nightTime(time, date = MONDAY) {
  const nextDay = time < '12' ? 24 * 3_600_000 : 0;
  return new Date(Date.parse(`${date}T${time}-05:00`) + nextDay).toISOString();
}

/** Builds one shift's items, and uploads them as `person`. A time is `HH:MM` or an instant. */
export function shiftOf(server, person, date = MONDAY) {
  const shiftId = v7();
  const instant = (time) => (time.includes('T') ? time : nightTime(time, date));
  const item = (fields, more) => ({ id: v7(), shiftId, ...fields, ...more });
  const event = (kind, time, more) => item({ kind, at: instant(time) }, more);
  const scan = (kind) => (room, time, more) =>
    item({ kind, roomId: room.id, stickerId: room.sticker.id, scannedAt: instant(time) }, more);

  /** Answers with each item's outcome or, if it was refused, the reason. */
  const sender =
    (call) =>
    async (...items) => {
      const sentAt = new Date(server.clock.now()).toISOString();
      const { results } = await person.api[call]({ body: { sentAt, items } });
      return results.map(({ outcome, reason }) => reason ?? outcome);
    };
  const sendEvents = sender('uploadShiftEvents');

  return {
    id: shiftId,
    event,
    arrive: scan('arrive'),
    done: scan('done'),
    skip: (room, time, reason) => item({ roomId: room.id, reason, at: instant(time) }),
    sendEvents,
    sendScans: sender('uploadScans'),
    sendSkips: sender('uploadSkips'),
    start: (time) => sendEvents(event('start', time)),
    end: (time) => sendEvents(event('end', time)),
  };
}

/** A company with a supervisor, the cleaners Ana and Ben, and one route through all its rooms. */
export async function createCrew(server, expectedMinutes = [20, 30, 10, 15]) {
  const company = await createCompany(server);
  const [supervisor, ana, ben, rooms] = await Promise.all([
    company.addPerson('supervisor'),
    company.addPerson('employee', { displayName: 'Ana' }),
    company.addPerson('employee', { displayName: 'Ben' }),
    company.addRooms(...expectedMinutes.map((_, index) => String(101 + index))),
  ]);
  const stops = rooms.map((room, index) => ({
    roomId: room.id,
    order: index + 1,
    expectedMinutes: expectedMinutes[index],
  }));
  const route = await supervisor.api.createRoute({ body: { name: 'East wing', stops } });

  /** Monday from 22:00 to 06:00, unless `fields` say otherwise. */
  const assign = (person, fields) =>
    supervisor.api.createAssignment({
      body: {
        routeId: route.id,
        userId: person.id,
        date: MONDAY,
        plannedStart: '22:00',
        plannedEnd: '06:00',
        ...fields,
      },
    });

  const replace = (absent, substitute, date = MONDAY) =>
    supervisor.api.createReplacement({
      body: {
        absentUserId: absent.id,
        substituteUserId: substitute.id,
        routeId: route.id,
        date,
        reason: 'Flu',
      },
    });

  return { ...company, supervisor, ana, ben, rooms, route, assign, replace };
}
