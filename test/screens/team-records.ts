import { v7 as newId } from 'uuid';

export function aTicket(assignee, room, fields = {}) {
  const now = new Date().toISOString();
  return {
    id: newId(),
    orgId: assignee.orgId,
    roomId: room.id,
    room,
    title: 'Stained carpet',
    description: 'By the window',
    problem: null,
    status: 'assigned',
    assigneeId: assignee.id,
    assigneeName: assignee.displayName,
    createdBy: newId(),
    createdByName: 'Sam Roy',
    createdAt: now,
    updatedAt: now,
    notes: [],
    history: [],
    ...fields,
  };
}

/** The whole team's channel, with the API handlers that serve it. `add` stores a message. */
export function aTeamChannel({ orgId }) {
  const id = newId();
  const messages = [];
  const page = (items) => ({ items, nextCursor: null });
  const fixed = { id, orgId, kind: 'team', name: `org:${orgId}:team`, everyone: true };
  const unnamed = { title: null, otherName: null, memberIds: [] };
  let seen = 0;
  return {
    id,
    add(body, fields) {
      const sender = { senderId: newId(), senderName: 'Sam Roy', sentAt: new Date().toISOString() };
      messages.unshift({
        id: newId(),
        channelId: id,
        number: messages.length + 1,
        body,
        ...sender,
        ...fields,
      });
      return messages[0];
    },
    handlers: {
      listChannels() {
        const latest = { lastNumber: messages.length, lastMessage: messages[0] ?? null };
        return page([{ ...fixed, ...unnamed, ...latest, unread: messages.length - seen }]);
      },
      listMessages: () => page(messages),
      markChannelRead({ body }) {
        seen = body.number;
        return {};
      },
    },
  };
}

/** The API handlers for a Monday on which Ben replaces Ana from 21:00, and has not started. */
export function aLateCover(askedAt) {
  const date = '2026-02-02';
  const at = (time) => new Date(`${date}T${time}-05:00`).toISOString();
  const [id, assignmentId, userId] = [newId(), newId(), newId()];
  const route = { routeId: newId(), routeName: 'East wing' };
  const holder = { id: assignmentId, userId, userName: 'Ben', patternId: null, replacementId: id };
  const plan = { plannedStart: '21:00', plannedEnd: '05:00', planned: 4, visited: 0 };
  const night = { date, uncovered: false, assignments: [{ ...holder, ...plan, state: 'awaited' }] };
  const due = { assignmentId, plannedStartAt: at('21:00'), awaited: true };
  const absent = { absentUserId: newId(), absentName: 'Ana' };
  const substitute = { substituteUserId: userId, substituteName: 'Ben' };
  const made = { createdBy: newId(), createdAt: at(askedAt), undoneAt: null, canUndo: true };
  return {
    getDashboard: () => ({
      alerts: [],
      staff: [],
      expected: [{ userId, name: 'Ben', phone: null, ...route, ...due }],
    }),
    getSchedule: () => ({ routes: [{ ...route, nights: [night] }] }),
    listReplacements: () => ({
      items: [{ id, assignmentId, date, ...route, ...absent, ...substitute, ...made }],
      nextCursor: null,
    }),
  };
}
