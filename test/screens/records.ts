import { DAY, MODULES } from '@ronde/rules';
import { v7 as newId } from 'uuid';

const orgId = newId();
const building = { id: newId(), orgId, name: 'Main Hall', address: '1 King St' };

function aUser(fields = {}) {
  return {
    id: newId(),
    orgId,
    displayName: 'Rosa Quispe',
    role: 'employee',
    active: true,
    email: 'rosa@example.com',
    phone: null,
    employeeCode: 'RQ2345',
    language: 'en',
    joined: true,
    noticeSeenAt: '2026-01-05T03:00:00.000Z',
    ...fields,
  };
}

/** What sign-in answers. */
export function aSession(user = {}, organisation = {}) {
  return {
    token: newId(),
    sessionExpiresAt: new Date(Date.now() + 30 * DAY).toISOString(),
    user: aUser(user),
    organisation: {
      id: orgId,
      name: 'Boreal Cleaning',
      slug: 'boreal-cleaning',
      timezone: 'America/Toronto',
      zone: [[0, -300]],
      enabledModules: [...MODULES],
      inactivityMinutes: 15,
      retention: {
        work: null,
        alerts: null,
        tickets: null,
        messages: null,
        notifications: null,
        audit: null,
      },
      watchesInactivity: true,
      emergencyNumber: '911',
      targets: { compliance: 95, onTime: 85, verified: 90, timeTolerance: 20 },
      payRules: { overtimeAfterHours: 40, firstWeekday: 1, paidBreakMinutes: [15] },
      ...organisation,
    },
  };
}

/** An active room in Main Hall, with one `sticker`. */
export function aRoom(roomNumber, fields = {}) {
  const id = newId();
  const tagUid = `04${id.slice(-12).toUpperCase()}`;
  return {
    id,
    buildingId: building.id,
    buildingName: building.name,
    floor: '1',
    roomNumber,
    name: null,
    floorCovering: 'tile',
    indoor: true,
    rolloutStatus: 'active',
    instructions: null,
    noSignal: false,
    archived: false,
    sticker: { id: newId(), roomId: id, tagUid, mountedOn: 'door', label: '' },
    ...fields,
  };
}

export function aSnapshot(session, { rooms = [], work, ...fields } = {}) {
  return {
    ...session,
    tickets: [],
    placesVersion: '1',
    places: { buildings: [building], rooms, stickers: rooms.map(({ sticker }) => sticker) },
    work: {
      events: [],
      scans: [],
      skips: [],
      corrections: [],
      assignments: [],
      colleagueShifts: [],
      ...work,
    },
    ...fields,
  };
}

/** An open SOS, raised just now. */
export function anAlert(fields = {}) {
  const now = new Date().toISOString();
  return {
    id: newId(),
    userId: newId(),
    userName: 'Rosa Quispe',
    type: 'sos',
    kind: 'sos',
    state: 'open',
    raisedAt: now,
    receivedAt: now,
    drill: false,
    sensorSilent: false,
    note: '',
    userPhone: null,
    ruleId: null,
    ruleType: null,
    lastRoomId: null,
    lastRoom: null,
    lastRoomAt: null,
    nextRoom: null,
    routeName: null,
    silentSince: null,
    contactRenewedAt: null,
    okAt: null,
    handledBy: null,
    handledByName: null,
    acknowledgedAt: null,
    resolvedByName: null,
    resolvedAt: null,
    ...fields,
  };
}
