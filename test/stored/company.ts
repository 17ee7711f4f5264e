import { MINUTE } from '@ronde/rules';
import { v7 } from 'uuid';
import { PASSWORD, uniqueEmail } from '../support/company';
import { createCrew, nightTime, shiftOf } from '../support/night';
import { registerPhone } from '../support/notifications';
import { phoneOf } from '../support/phone';
import { alertNow, heartbeat } from '../support/safety';
import { directChannel, raiseTicket, say, teamChannelOf } from '../support/tickets';

const TUESDAY = '2026-02-03';

async function setUp(server, { admin, supervisor, ana, ben, route, replace }) {
  await registerPhone(supervisor);
  await server.api.login({ body: { email: ben.email, password: PASSWORD, deviceKey: v7() } });
  await admin.api.invite({
    body: { email: uniqueEmail(), displayName: 'Chloé', role: 'employee' },
  });
  const dao = await admin.api.createUser({ body: { displayName: 'Đào', role: 'employee' } });
  await admin.api.issueActivationCodes({ body: { userIds: [dao.id] } });
  await supervisor.api.createPattern({
    body: {
      routeId: route.id,
      userId: ben.id,
      weekdays: [1, 2],
      startsOn: '2026-01-01',
      plannedStart: '22:00',
      plannedEnd: '06:00',
    },
  });
  await replace(ben, ana, TUESDAY);
}

/** Ben's night, with a break, a room that he can't clean, a refused scan and an SOS. */
async function workMonday(server, { admin, supervisor, ben, rooms }) {
  const shift = shiftOf(server, ben);
  await server.travelTo(nightTime('23:30'));
  await shift.start('22:00');
  await shift.sendEvents(shift.event('break_start', '22:30', { minutes: 15 }));
  await shift.sendScans(
    shift.arrive(rooms[0], '21:00'),
    shift.arrive(rooms[0], '22:05'),
    shift.done(rooms[0], '22:25'),
    shift.arrive(rooms[1], '22:50', { stickerId: null }),
  );
  await shift.sendSkips(shift.skip(rooms[2], '23:20', 'locked'));
  await heartbeat(ben, shift);
  const alert = await ben.api.raiseAlert({ body: alertNow(server) });
  await supervisor.api.acknowledgeAlert({ params: alert });
  await supervisor.api.resolveAlert({ params: alert, body: { note: 'A stuck lift' } });
  await shift.end('23:30');

  await server.travelTo(nightTime('09:00'));
  const params = { id: shift.id };
  const { version } = await ben.api.disputeShift({ params, body: { note: 'I left at midnight' } });
  const hours = { startAt: nightTime('22:00'), endAt: nightTime('00:00'), breaks: [] };
  const corrected = await supervisor.api.correctShift({
    params,
    body: { ...hours, reason: 'The lift', version },
  });
  await supervisor.api.approveShift({ params, body: { version: corrected.version } });
  await admin.api.updateOrganisation({
    body: { payRules: { overtimeAfterHours: 44, firstWeekday: 1, paidBreakMinutes: [15] } },
  });
}

/** Ana begins with signal, and then queues one action of each kind, and an SOS, without it. */
async function workTuesday(server, { supervisor, ana, rooms }) {
  await server.travelTo(nightTime('22:00', TUESDAY));
  const ticket = await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id });
  await supervisor.api.addTicketNote({
    params: ticket,
    body: { body: 'Près de l’évier', internal: true },
  });
  await say(supervisor, await teamChannelOf(ana), 'Bonne nuit à tous 🧹');
  await say(ana, await directChannel(ana, supervisor), 'On my way');

  const phone = await phoneOf(server, ana);
  const { outbox, stamp, safety } = phone.account;
  const queue = (call, fields) => outbox.add(call, { ...stamp(), ...fields });
  await phone.night.startShift();
  queue('uploadTicketMoves', { ticketId: ticket.id, status: 'in_progress' });
  queue('uploadTicketReports', { roomId: rooms[0].id, problem: 'leak' });
  await phone.advance(MINUTE);

  await phone.setOnline(false);
  await phone.tap(rooms[0]);
  await phone.advance(2 * MINUTE);
  await phone.tap(rooms[1]);
  await phone.night.skip(rooms[2].id, 'locked');
  queue('uploadTicketMoves', { ticketId: ticket.id, status: 'done' });
  queue('uploadTicketReports', { roomId: rooms[1].id, problem: 'leak' });
  await phone.night.startBreak(15);
  safety.raiseSos();
  await phone.settle();
  phone.kill();
  return phone;
}

/** Makes a record of every kind. Answers with the crew, and Ana's `phone`. */
export async function liveTwoNights(server) {
  const crew = await createCrew(server);
  await setUp(server, crew);
  await workMonday(server, crew);
  const phone = await workTuesday(server, crew);
  const guess = { email: crew.ben.email, password: `not ${PASSWORD}` };
  await Promise.allSettled([server.api.login({ body: guess })]);
  await server.runJobs();
  return { ...crew, phone };
}
