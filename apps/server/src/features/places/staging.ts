// Guarantees: however many places are saved, either all appear or none does, and the one writer that
// SQLite has is never held for long. Rows first go to staging tables, a small batch per transaction,
// so other writes pass between them. One last transaction then copies them inside the database.
import { HOUR } from '@ronde/rules';
import type { Context, Tx } from '../../context';
import type { BuildingRow } from '../../db/tables/places';
import { newId } from '../../ids';
import type { JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { lockOrganisation } from '../organisations/service';
import { unpackBatch } from './batches';
import { beginPlacesChange } from './changes';
import { saveBuildings } from './queries';
import { copyStaged, stageBatch } from './staging-queries';

const MANY_ROWS = 1000;

export const discardStaged: JobKind<{ importId: string; batches: number }> = {
  name: 'discard-staged',
};

export interface PlacesPlan {
  orgId: string;
  /** The version of the places that the plan was made from. */
  placesVersion: string;
  buildings: BuildingRow[];
  batches: Uint8Array[];
  rowCount: number;
}

class Overtaken extends Error {}

async function publish(tx: Tx, importId: string, plan: PlacesPlan): Promise<void> {
  const { placesVersion } = await lockOrganisation(tx, plan.orgId);
  if (placesVersion !== plan.placesVersion) throw new Overtaken();
  await beginPlacesChange(tx, plan.orgId);
  await saveBuildings(tx.db, plan.buildings);
  if ((await copyStaged(tx.db, importId)) !== plan.rowCount) {
    throw new Error('Staged rows were discarded before they were published.');
  }
  if (plan.rowCount > MANY_ROWS) {
    for (const table of ['buildings', 'rooms', 'stickers'] as const) await tx.remeasure(table);
  }
}

/**
 * False, with nothing saved, when a place has changed since the plan was made.
 * `alongside` runs in the transaction that makes the places appear.
 */
export async function savePlaces(
  ctx: Context,
  plan: PlacesPlan,
  alongside: (tx: Tx) => Promise<void>,
): Promise<boolean> {
  if (plan.rowCount + plan.buildings.length === 0) return true;
  const importId = newId();
  const discardIn = (delay: number): Promise<void> =>
    ctx.prepare((tx) =>
      schedule(
        tx,
        discardStaged,
        { importId, batches: plan.batches.length },
        { key: importId, dueAt: tx.now + delay },
      ),
    );

  // In case this server dies halfway.
  await discardIn(HOUR);
  try {
    for (const [batch, rows] of plan.batches.entries()) {
      await ctx.prepare(({ db }) => stageBatch(db, { importId, batch }, unpackBatch(rows)));
    }
    await ctx.write(async (tx) => {
      await publish(tx, importId, plan);
      await alongside(tx);
    });
    return true;
  } catch (error) {
    if (error instanceof Overtaken) return false;
    throw error;
  } finally {
    await discardIn(0);
  }
}
