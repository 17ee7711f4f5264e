import { toInstant, type Scan } from '@ronde/contract';
import type { ScanRow } from '../../db/tables/facts';

export function toScan(row: ScanRow & { workDate: string }): Scan {
  const { orgId, buildingId, floor, reportedAt, at, clockSkew, syncedAt, ...scan } = row;
  return {
    ...scan,
    scannedAt: toInstant(reportedAt),
    correctedAt: toInstant(at),
    syncedAt: toInstant(syncedAt),
    manual: scan.stickerId === null,
    flags: clockSkew ? ['clock_skew'] : [],
  };
}
