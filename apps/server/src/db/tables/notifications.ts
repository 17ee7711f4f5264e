import type { EventSubject, Volume } from '@ronde/contract';

/** A phone's push address. It goes when its session does. */
export interface DeviceRow {
  token: string;
  sessionId: string;
  registeredAt: number;
}

/** The position of a user's latest event. */
export interface EventCounterRow {
  userId: string;
  position: number;
}

export interface EventRow extends EventCounterRow {
  subject: EventSubject;
  title: string;
  body: string;
  volume: Volume;
  sentAt: number;
}
