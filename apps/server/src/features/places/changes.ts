import type { Tx } from '../../context';
import { newId } from '../../ids';
import { setPlacesVersion } from './queries';

/**
 * Opens every change to a place. It tells phones to fetch places again, and by writing the
 * organisation's row it makes such changes take turns.
 */
export function beginPlacesChange(tx: Tx, orgId: string): Promise<void> {
  return setPlacesVersion(tx.db, orgId, newId());
}
