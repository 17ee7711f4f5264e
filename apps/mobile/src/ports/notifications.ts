import type { EventSubject, Volume } from '@ronde/contract';

/** `unasked` means that asking would show the system's prompt. */
export type NotificationPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

export interface LocalNotification {
  /** A later one with the same id replaces it. */
  id?: string;
  title: string;
  body: string;
  volume: Volume;
  /** What a tap opens. Without it, a tap only brings the app forward. */
  subject?: EventSubject;
}

export interface Notifications {
  /** Android lists each volume in its settings under this name. Call it before anything else. */
  nameChannels(names: Record<Volume, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Missing where an app can't open them, as in a browser. */
  openSettings?: () => Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** A phone shows it even if the app has been ended by then; a browser only with the tab open. */
  schedule(notification: LocalNotification & { id: string }, inMs: number): Promise<void>;
  /** Takes it away, whether it is scheduled or showing. */
  cancel(id: string): Promise<void>;
  /** The first listener also gets the tap that started the app. Returns the way to stop. */
  onTap(listener: (subject: EventSubject) => void): () => void;
}
