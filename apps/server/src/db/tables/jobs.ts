/** Work due at a time. One with a recipient is a delivery, and stays as the record of it. */
export interface JobRow {
  id: string;
  kind: string;
  payload: object;
  urgent: boolean;
  /** What it is about, such as `account-token:ID`. */
  cause: string | null;
  recipientId: string | null;
  state: 'pending' | 'done' | 'failed';
  dueAt: number;
  giveUpAt: number | null;
  leaseId: string | null;
  leasedUntil: number;
  failures: number;
  lastError: string | null;
  createdAt: number;
  finishedAt: number | null;
}
