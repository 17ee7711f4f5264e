import { sql } from 'kysely';
import { onPostgres } from './database';

function postgresTriggers(tables) {
  return [
    'create table writes (id serial primary key, line text)',
    `create function note_write() returns trigger language plpgsql as $$ begin
       insert into writes (line) values (concat_ws(' ', tg_table_name, old::text, new::text));
       return null;
     end $$`,
    ...tables.map(
      ({ name }) => `create trigger note after insert or update or delete on "${name}"
        for each row execute function note_write()`,
    ),
  ];
}

function sqliteTriggers(tables) {
  const events = Object.entries({ insert: ['new'], update: ['old', 'new'], delete: ['old'] });
  const trigger = ({ name, columns }, [event, rows]) => {
    const values = rows.flatMap((row) => columns.map((column) => `${row}."${column.name}"`));
    return `create trigger "${name} ${event}" after ${event} on "${name}" begin
      insert into writes (line) values (concat_ws(' ', '${name}', ${values.join()}));
    end`;
  };
  return [
    'create table writes (id integer primary key, line text)',
    ...tables.flatMap((table) => events.map((event) => trigger(table, event))),
  ];
}

/**
 * Has the database itself note each row that is added, changed or deleted; a rollback takes the
 * note along. The function lets due jobs finish, then gives the lines since it was last called.
 */
export async function watchWrites(server, { except }) {
  const { db: reader, write } = server.ctx;
  const tables = (await reader.introspection.getTables()).filter(
    ({ name }) => !except.includes(name),
  );
  await write(async ({ db }) => {
    for (const statement of (onPostgres ? postgresTriggers : sqliteTriggers)(tables)) {
      await sql.raw(statement).execute(db);
    }
  });

  let lastId = 0;
  return async () => {
    await server.runJobs();
    const rows = await reader
      .selectFrom('writes')
      .selectAll()
      .where('id', '>', lastId)
      .orderBy('id')
      .execute();
    lastId = rows.at(-1)?.id ?? lastId;
    return rows.map(({ line }) => line);
  };
}
