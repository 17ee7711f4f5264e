// One row for each endpoint: who may call it, and a request that succeeds in `createWorld`.
//
//   role      the lowest role let in. It is written here again so that the contract can't drift.
//   module    the switch that makes it answer 409
//   input     builds a request that names the world's real records
//   others    the answer to someone whose records those aren't, where it is not 404
//   anas      the request names a record of Ana's, which is not her colleague's to see;
//             'alone' if it is not her supervisor's or her admin's either
import { addDays } from '@ronde/rules';
import { v7 } from 'uuid';
import { PASSWORD as password, tokenIn, uniqueEmail, uniqueTagUid } from './company';
import { MONDAY, nightTime } from './night';

const NOW = nightTime('21:00');
const week = { from: addDays(MONDAY, -6), to: MONDAY };
const times = { plannedStart: '22:00', plannedEnd: '06:00' };
const periods = {
  work: 120,
  alerts: 120,
  tickets: 120,
  messages: 120,
  notifications: 120,
  audit: null,
};

const none = () => ({});
const rowFor =
  (role) =>
  (input = none, more = {}) => ({ role, input, ...more });
const [anyone, employee, supervisor, admin] = ['public', 'employee', 'supervisor', 'admin'].map(
  rowFor,
);

/** A call on the record that `find` gives. */
const on = (find, body) => async (world) => {
  const record = await find(world);
  return { params: { id: record.id ?? record.shiftId }, body: await body?.(world, record) };
};
const sending = (body) => async (world) => ({ body: await body(world) });
const asking = (query) => async (world) => ({ query: await query(world) });
const file = (text) =>
  sending(({ spare }) => ({ options: { encoding: 'utf-8' }, file: text(spare.name()) }));

/** A filter that names someone else's record finds nothing. */
const filtered = { others: 200 };
const anasWeek = (more) =>
  employee(
    asking(({ ana }) => ({ ...week, userId: ana.id })),
    { ...filtered, ...more },
  );
const queued = (item, more) =>
  employee(
    sending(async (world) => ({
      sentAt: NOW,
      items: [{ id: v7(), clockOffsetMs: 0, ...(await item(world)) }],
    })),
    { others: 'refused', ...more },
  );

const newcomer = ({ spare }) => ({
  email: uniqueEmail(),
  displayName: spare.name(),
  role: 'employee',
  phone: '+15145550123',
});
const spareUserIds = sending(async ({ spare }) => ({ userIds: [(await spare.user()).id] }));
const newRoom = ({ room, spare }) => ({
  buildingId: room.buildingId,
  floor: '2',
  roomNumber: spare.name(),
  floorCovering: 'tile',
  indoor: true,
});
const someRooms = async ({ room, spare }) => ({
  buildingId: room.buildingId,
  floor: '9',
  roomIds: [(await spare.room()).id],
});
const newSticker = ({ room }) => ({
  roomId: room.id,
  tagUid: uniqueTagUid(),
  mountedOn: 'door',
  label: 'Frame',
});
const newRoute = ({ spare }) => ({ name: spare.name(), stops: spare.stops(), weekdays: [1, 2] });
const roomsFile = file((name) => `Building,Floor,Room\nMain Hall,3,${name}`);

async function resetToken({ server, addPerson }) {
  const { email } = await addPerson();
  await server.api.requestPasswordReset({ body: { email } });
  await server.runJobs();
  return tokenIn(
    server.mailer.sent.findLast(({ to, text }) => to === email && text.includes('reset')).text,
  );
}

async function activation({ admin: { api }, spare }) {
  const { id, employeeCode } = await spare.user();
  const { items } = await api.issueActivationCodes({ body: { userIds: [id] } });
  return { employeeCode, code: items[0].code, password };
}

const [chat, tickets, time, replacements] = ['chat', 'tickets', 'time', 'replacements'].map(
  (module) => ({ module }),
);

// prettier-ignore
export const calls = {
  getHealth: anyone(),
  login: anyone(sending(({ ana }) => ({ email: ana.email, password }))),
  checkLink: anyone(sending(async ({ spare }) => ({ token: tokenIn((await spare.invite()).inviteUrl), purpose: 'invite' }))),
  acceptInvite: anyone(sending(async ({ spare }) => ({ token: tokenIn((await spare.invite()).inviteUrl), password }))),
  activate: anyone(sending(activation)),
  requestPasswordReset: anyone(sending(({ ana }) => ({ email: ana.email }))),
  resetPassword: anyone(sending(async (world) => ({ token: await resetToken(world), password }))),

  getMe: employee(),
  logout: employee(none, { endsSession: true }),
  updateMe: employee(sending(() => ({ language: 'en' }))),
  changePassword: employee(sending(() => ({ currentPassword: password, newPassword: password })), { endsSession: true }),
  markNoticeSeen: employee(sending(() => ({ seenAt: NOW }))),
  exportOwnData: employee(),
  getSnapshot: employee(),
  listPeople: employee(),
  listEvents: employee(asking(() => ({ since: '0' }))),
  registerDevice: employee(sending(() => ({ token: uniqueTagUid() }))),

  listUsers: admin(),
  invite: admin(sending(newcomer)),
  createUser: admin(sending(newcomer)),
  updateUser: admin(on(({ spare }) => spare.user(), newcomer)),
  resendInvite: admin(on(({ spare }) => spare.user())),
  signOutUser: admin(on(({ spare }) => spare.user())),
  issueActivationCodes: admin(spareUserIds),
  printActivationSlips: admin(spareUserIds),

  getSetup: admin(),
  listTimezones: admin(),
  updateOrganisation: admin(sending(() => ({ name: 'Boreal Cleaning', timezone: 'America/Toronto', inactivityMinutes: 15, payRules: { overtimeAfterHours: 40, firstWeekday: 1, paidBreakMinutes: [15] } }))),
  getPayRuleDates: admin(none, time),
  listAlertRules: admin(),
  setAlertRule: admin(() => ({ params: { type: 'missed_stop' }, body: { threshold: 15, notifyRoles: ['supervisor'], enabled: true } })),
  listAuditEntries: admin(asking((world) => ({ ...week, actorId: world.admin.id })), filtered),
  previewRetention: admin(sending(() => periods)),
  setRetention: admin(sending(() => periods)),

  listBuildings: employee(),
  getBuilding: employee(on(({ room }) => ({ id: room.buildingId }))),
  listRooms: employee(asking(({ room }) => ({ buildingId: room.buildingId, search: '101' })), filtered),
  getRoom: employee(on(({ room }) => room)),
  listCoverage: admin(),
  createBuilding: admin(sending(({ spare }) => ({ name: spare.name(), address: '2 King St' }))),
  updateBuilding: admin(on(({ spare }) => spare.building(), ({ spare }) => ({ name: spare.name() }))),
  deleteBuilding: admin(on(({ spare }) => spare.building())),
  createRoom: admin(sending(newRoom)),
  updateRoom: admin(on(({ spare }) => spare.room(), newRoom)),
  deleteRoom: admin(on(({ spare }) => spare.room())),
  setRollout: admin(sending(async (world) => ({ ...(await someRooms(world)), rolloutStatus: 'paused' }))),
  deleteRooms: admin(sending(someRooms)),
  createSticker: admin(sending(newSticker)),
  updateSticker: admin(on(async ({ spare }) => (await spare.room()).sticker, newSticker)),
  deleteSticker: admin(on(async ({ spare }) => (await spare.room()).sticker)),

  importRooms: admin(roomsFile),
  importStaff: admin(file((name) => `Name,Role\n${name},employee`)),
  importRoutes: admin(file((name) => `Route,Room,Minutes\n${name},101,10`)),
  inspectImport: admin(async (world) => ({ ...(await roomsFile(world)), params: { kind: 'rooms' } })),
  getImportProgress: admin(),
  exportTable: admin(() => ({ params: { kind: 'staff' }, query: { format: 'csv' } })),

  listRoutes: supervisor(),
  getRoute: supervisor(on(({ route }) => route)),
  createRoute: supervisor(sending(newRoute)),
  updateRoute: supervisor(on(({ spare }) => spare.route(), newRoute)),
  findTypicalTimes: supervisor(sending(({ room }) => ({ roomIds: [room.id] })), filtered),
  getSchedule: supervisor(asking(() => week)),
  listPatterns: supervisor(asking(({ ana }) => ({ userId: ana.id })), filtered),
  createPattern: supervisor(sending(async ({ spare }) => ({ ...(await spare.weekly()), ...times, startsOn: MONDAY }))),
  updatePattern: supervisor(on(({ spare }) => spare.pattern(), ({ ana }) => ({ ...times, userId: ana.id, weekdays: [5], startsOn: MONDAY }))),
  deletePattern: supervisor(on(({ spare }) => spare.pattern())),
  listAssignments: employee(asking(({ ana, assignment }) => ({ userId: ana.id, date: assignment.date })), filtered),
  getAssignment: employee(on(({ assignment }) => assignment), { anas: true }),
  createAssignment: supervisor(sending(({ route, ana, spare }) => ({ ...times, routeId: route.id, userId: ana.id, date: spare.comingDate() }))),
  updateAssignment: supervisor(on(({ spare }) => spare.assignment(), ({ cleo }) => ({ ...times, userId: cleo.id }))),
  deleteAssignment: supervisor(on(({ spare }) => spare.assignment())),
  listReplacements: employee(none, replacements),
  checkReplacement: supervisor(asking(({ spare }) => spare.handover()), replacements),
  createReplacement: supervisor(sending(async ({ spare }) => ({ ...(await spare.handover()), reason: 'Flu' })), replacements),
  undoReplacement: supervisor(on(({ spare }) => spare.replacement()), replacements),

  uploadShiftEvents: queued(({ tonight }) => ({ shiftId: tonight.id, kind: 'break_start', minutes: 15, at: NOW }), { anas: 'alone' }),
  uploadScans: queued(async ({ tonight, spare }) => tonight.arrive(await spare.room(), NOW), { anas: 'alone' }),
  uploadSkips: queued(({ tonight, room }) => ({ ...tonight.skip(room, NOW, 'other'), note: 'Wet paint' }), { anas: 'alone' }),
  listShifts: anasWeek(),
  listScans: anasWeek(),
  listRefusals: supervisor(),

  getReport: anasWeek(),
  listReportStops: anasWeek(),
  listReportShifts: anasWeek(time),
  listMovements: anasWeek({ module: 'charts' }),
  getShiftTrace: employee(on(({ lastNight }) => lastNight), { anas: true }),
  listRoomNights: supervisor(({ room }) => ({ params: { id: room.id }, query: week })),
  getProof: supervisor(asking(({ room }) => ({ ...week, buildingId: room.buildingId, format: 'xlsx' }))),

  listTimesheets: anasWeek(time),
  getTimesheetTotals: anasWeek(time),
  getShiftHours: employee(on(({ lastNight }) => lastNight), { ...time, anas: true }),
  disputeShift: employee(on(({ spare }) => spare.shift(), () => ({ note: 'Too short' })), { ...time, anas: 'alone' }),
  addShift: supervisor(sending(({ ana, spare }) => ({ ...spare.hours(), userId: ana.id })), time),
  correctShift: supervisor(on(({ spare }) => spare.shift(), ({ spare }, { workDate, version }) => ({ ...spare.hours(workDate), version })), time),
  approveShift: supervisor(on(({ spare }) => spare.shift(), (_, { version }) => ({ version })), time),
  answerDispute: supervisor(on(({ spare }) => spare.disputedShift(), () => ({ note: 'The door log says four' })), time),
  approveTimesheets: supervisor(sending(async ({ admin: { api } }) => ({ ...week, people: (await api.getTimesheetTotals({ query: week })).people.map(({ userId, version }) => ({ userId, version })) })), time),
  listReviewItems: supervisor(),
  countReviewItems: supervisor(),
  dismissReviewItems: supervisor(sending(async ({ spare }) => ({ ids: [(await spare.flag()).id] }))),

  // An SOS is never refused: a room that isn't theirs is left out of it.
  raiseAlert: employee(sending(({ room }) => ({ id: v7(), type: 'sos', raisedAt: NOW, sentAt: NOW, lastRoomId: room.id, lastRoomAt: NOW })), { others: 200 }),
  sendHeartbeat: employee(sending(({ tonight }) => ({ shiftId: tonight.id, motion: 'still', pending: 0, battery: 50 })), { others: 200, anas: 'alone' }),
  getAlert: employee(on(({ alert }) => alert), { anas: true }),
  listAlerts: supervisor(),
  listAlertRecipients: supervisor(on(({ alert }) => alert)),
  acknowledgeAlert: supervisor(on(({ spare }) => spare.alert())),
  resolveAlert: supervisor(on(async ({ admin: { api }, spare }) => api.acknowledgeAlert({ params: await spare.alert() }), () => ({ note: 'All is well' }))),
  getDashboard: supervisor(),
  startDrill: admin(),
  getAlertReadiness: admin(),

  listTickets: employee(none, tickets),
  countTickets: employee(none, tickets),
  getTicket: employee(on(({ ticket }) => ticket), { ...tickets, anas: true }),
  createTicket: employee(sending(({ room }) => ({ roomId: room.id, title: 'Spill', description: 'Coffee' })), tickets),
  updateTicket: employee(on(({ spare }) => spare.ticket(), () => ({ status: 'in_progress' })), { ...tickets, anas: true }),
  addTicketNote: employee(on(({ ticket }) => ticket, () => ({ id: v7(), body: 'Mopped', internal: true })), { ...tickets, anas: true }),
  deleteTicket: admin(on(({ spare }) => spare.ticket()), tickets),
  uploadTicketMoves: queued(async ({ spare }) => ({ ticketId: (await spare.ticket()).id, status: 'in_progress', at: NOW }), { anas: true }),
  uploadTicketReports: queued(({ room }) => ({ roomId: room.id, problem: 'leak', description: 'By the sink', at: NOW })),

  listChannels: employee(none, chat),
  createChannel: employee(sending(({ cleo }) => ({ kind: 'team', title: 'Floor 2', memberIds: [cleo.id] })), chat),
  updateChannel: supervisor(on(({ spare }) => spare.team(), ({ cleo }) => ({ title: 'Floor 3', memberIds: [cleo.id] })), chat),
  listMessages: employee(on(({ channel }) => channel), { ...chat, anas: 'alone' }),
  sendMessage: employee(on(({ channel }) => channel, () => ({ id: v7(), body: 'Hello' })), { ...chat, anas: 'alone' }),
  markChannelRead: employee(on(({ channel }) => channel, () => ({ number: 1 })), { ...chat, anas: 'alone' }),
};
