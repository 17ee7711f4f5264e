import fc from 'fast-check';
import { sql } from 'kysely';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { readDatabase } from '../../apps/server/src/db/open';
import { together } from '../../apps/server/src/db/together';
import { onPostgres } from '../support/database';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

const keep = (db, ...names) =>
  db
    .insertInto('secrets')
    .values(names.map((name) => ({ name, value: name })))
    .execute();

async function kept(db, names) {
  const rows = await db.selectFrom('secrets').select('value').where('name', 'in', names).execute();
  return rows.map(({ value }) => value).sort();
}

test('any text stays itself in a list and in a row among several', async () => {
  const piece = fc.constantFrom(...`"\\{},'\n\t é😀`, 'NULL', 'null', '');
  const texts = fc.uniqueArray(fc.string({ unit: piece, maxLength: 3 }), { minLength: 2 });
  const property = fc.asyncProperty(texts, (names) =>
    server.ctx.write(async ({ db }) => {
      await keep(db, ...names);
      expect(await kept(db, names)).toEqual(names.toSorted());
      await db.deleteFrom('secrets').where('name', 'in', names).execute();
    }),
  );
  const plain = [['NULL', 'null', '', '{a,b}', ' é😀 ']];
  await fc.assert(property, { seed: 20270108, numRuns: 40, examples: [plain] });
});

test('when one of several queries fails, its error is told and the others leave nothing', async () => {
  const [twice, ...others] = Array.from({ length: 30 }, () => v7());
  async function oneByOne(db) {
    for (const name of others) await keep(db, name);
  }
  const failing = server.ctx.write(({ db }) =>
    together([oneByOne(db), keep(db, twice), sql`select missing from secrets`.execute(db)]),
  );
  const next = server.ctx.write(async ({ db }) => {
    for (const name of others) await kept(db, [name]);
  });
  await expect(failing).rejects.toThrow(/missing/);
  await next;
  expect(await kept(server.ctx.db, [twice, ...others])).toEqual([]);
});

test.runIf(onPostgres)('a deadlock is tried again, though its neighbours fail sooner', async () => {
  const [first, second, third] = Array.from({ length: 3 }, () => v7());
  const deadlocks = [sql`do $$ begin raise deadlock_detected; end $$`];
  await server.ctx.write(({ db }) =>
    together([
      together([keep(db, first).then(() => keep(db, second)), deadlocks.pop()?.execute(db)]),
      sql`insert into secrets (name, value) values (${third}, ${third})`.execute(db),
    ]),
  );
  expect(await kept(server.ctx.db, [first, second, third])).toHaveLength(3);
});

test('a transaction that has ended takes no more queries', async () => {
  const { db } = await server.ctx.write(async (tx) => tx);
  await expect(keep(db, v7())).rejects.toThrow('The transaction has ended.');
});

test('a task cannot write', async () => {
  await expect(readDatabase(server.database.address, (db) => keep(db, v7()))).rejects.toThrow(
    /read-?only/,
  );
});
