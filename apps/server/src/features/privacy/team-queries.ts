// Records that a person shares with colleagues. Only their own part of each is read.
import { expressionBuilder, type AliasedExpression } from 'kysely';
import type { Tables } from '../../db/tables';
import type { ReadSheet } from './sheet';

/** A team's title, or the name of the other person in a direct channel. */
function conversation(userId: string): AliasedExpression<string | null, 'conversation'> {
  const eb = expressionBuilder<Tables, 'channels'>();
  const otherName = eb
    .selectFrom('channelMembers as other')
    .innerJoin('users', 'users.id', 'other.userId')
    .select('displayName')
    .whereRef('other.channelId', '=', 'channels.id')
    .where('channels.kind', '=', 'direct')
    .where('other.userId', '!=', userId);
  return eb.fn.coalesce('title', otherName).as('conversation');
}

export const teamSheets = {
  alerts: (db, { orgId, userId }) =>
    db
      .selectFrom('alerts')
      .leftJoin('rooms', 'rooms.id', 'alerts.lastRoomId')
      .leftJoin('users', 'users.id', 'alerts.handledBy')
      .select(['raisedAt as at', 'kind', 'drill', 'state', 'roomNumber', 'sensorSilent', 'okAt'])
      .select(['acknowledgedAt', 'displayName as by', 'resolvedAt', 'note'])
      .where((eb) => eb.and({ 'alerts.orgId': orgId, userId }))
      .orderBy('raisedAt')
      .execute(),

  /** Colleagues' alerts: when they were told and what they did, but not who it was about. */
  async alertRecipients(db, { orgId, userId }) {
    const alerts = await db
      .selectFrom('alerts')
      .leftJoin('alertRecipients as told', (join) =>
        join.onRef('told.alertId', '=', 'alerts.id').on('told.userId', '=', userId),
      )
      .select(['toldAt as at', 'kind', 'acknowledgedAt', 'resolvedAt', 'handledBy', 'resolvedBy'])
      .where('orgId', '=', orgId)
      .where((eb) => eb.or({ 'told.userId': userId, handledBy: userId, resolvedBy: userId }))
      .orderBy('receivedAt')
      .execute();
    return alerts.map(({ handledBy, resolvedBy, ...alert }) => ({
      ...alert,
      acknowledgedAt: handledBy === userId ? alert.acknowledgedAt : null,
      resolvedAt: resolvedBy === userId ? alert.resolvedAt : null,
    }));
  },

  tickets: (db, { orgId, userId }) =>
    db
      .selectFrom('tickets')
      .innerJoin('rooms', 'rooms.id', 'tickets.roomId')
      .select(['createdAt', 'roomNumber', 'title', 'description', 'status', 'updatedAt'])
      .where('tickets.orgId', '=', orgId)
      .where((eb) => eb.or({ assigneeId: userId, createdBy: userId }))
      .orderBy('createdAt')
      .execute(),

  ticketNotes: (db, { userId }) =>
    db
      .selectFrom('ticketNotes')
      .innerJoin('tickets', 'tickets.id', 'ticketNotes.ticketId')
      .innerJoin('rooms', 'rooms.id', 'tickets.roomId')
      .select(['ticketNotes.createdAt as at', 'roomNumber', 'body'])
      .where('authorId', '=', userId)
      .orderBy('ticketNotes.createdAt')
      .execute(),

  ticketChanges: (db, { userId }) =>
    db
      .selectFrom('ticketChanges')
      .innerJoin('tickets', 'tickets.id', 'ticketChanges.ticketId')
      .innerJoin('rooms', 'rooms.id', 'tickets.roomId')
      .select(['at', 'roomNumber', 'kind', 'ticketChanges.status'])
      .where('actorId', '=', userId)
      .orderBy('at')
      .execute(),

  ticketMoves: (db, owner) =>
    db
      .selectFrom('ticketMoves')
      .select(['at', 'status', 'reportedAt', 'syncedAt'])
      .where((eb) => eb.and(owner))
      .orderBy('at')
      .execute(),

  ticketReports: (db, { orgId, userId }) =>
    db
      .selectFrom('ticketReports')
      .innerJoin('rooms', 'rooms.id', 'ticketReports.roomId')
      .select(['at', 'roomNumber', 'problem', 'description', 'reportedAt', 'syncedAt'])
      .where((eb) => eb.and({ 'ticketReports.orgId': orgId, userId }))
      .orderBy('at')
      .execute(),

  channelMembers: (db, { userId }) =>
    db
      .selectFrom('channelMembers')
      .innerJoin('channels', 'channels.id', 'channelMembers.channelId')
      .select(['kind', conversation(userId), 'seen'])
      .where('userId', '=', userId)
      .orderBy('channels.id')
      .execute(),

  messages: (db, { userId }) =>
    db
      .selectFrom('messages')
      .innerJoin('channels', 'channels.id', 'messages.channelId')
      .select(['sentAt as at', 'kind', conversation(userId), 'body'])
      .where('senderId', '=', userId)
      .orderBy('sentAt')
      .orderBy('number')
      .execute(),

  /** Without their text, which can say that a colleague was late or in danger. */
  async events(db, { userId }) {
    const events = await db
      .selectFrom('events')
      .select(['sentAt', 'subject'])
      .where('userId', '=', userId)
      .orderBy('position')
      .execute();
    return events.map(({ sentAt, subject }) => ({ at: sentAt, kind: subject.type }));
  },

  auditEntries: (db, { orgId, userId }) =>
    db
      .selectFrom('auditEntries')
      .select(['at', 'action'])
      .where((eb) => eb.and({ orgId, actorId: userId }))
      .orderBy('at')
      .execute(),

  auditMentions: (db, owner) =>
    db
      .selectFrom('auditEntries')
      .innerJoin('auditMentions', 'auditMentions.entryId', 'auditEntries.id')
      .select(['at', 'action', 'actorName as by'])
      .where((eb) => eb.and(owner))
      .orderBy('at')
      .execute(),
} satisfies Record<string, ReadSheet>;
