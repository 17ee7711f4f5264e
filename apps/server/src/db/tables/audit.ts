import type { AuditedCall, AuditEntry } from '@ronde/contract';

export interface AuditEntryRow extends Omit<AuditEntry, 'at' | 'action' | 'summary'> {
  orgId: string;
  at: number;
  action: AuditedCall;
  searchKey: string;
}

/** Whom an entry is about, so that their own export can list it. */
export interface AuditMentionRow {
  entryId: string;
  userId: string;
}
