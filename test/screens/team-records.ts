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
