// Writes this release's stored data. Once a release is out, its folder is never written again.
import manifest from '../../package.json' with { type: 'json' };
import { createTestDatabase } from '../support/database';
import { startServer } from '../support/server';
import { liveTwoNights } from './company';
import { countRows, readAnswers } from './contents';
import { store } from './files';

const WEEK = 'from=2026-02-02&to=2026-02-08';

/** They hold rows only while an import runs. */
const PASSING_TABLES = ['stagedRooms', 'stagedStickers'];

async function pathsToEverything({ api }) {
  const each = async (list, pathOf) => (await list).items.map(({ id }) => pathOf(id));
  const week = Object.fromEntries(new URLSearchParams(WEEK));
  return [
    ...['/me', '/admin/users', '/admin/alert-rules', '/admin/pay-rules', '/buildings', '/rooms'],
    ...['/patterns', '/alerts', '/refusals', '/review', '/events'],
    ...['/shifts', '/scans', '/reports', '/timesheets', '/schedule', '/replacements'].map(
      (path) => `${path}?${WEEK}`,
    ),
    ...(await each(api.listRoutes({ query: {} }), (id) => `/routes/${id}`)),
    ...(await each(api.listTickets({ query: {} }), (id) => `/tickets/${id}`)),
    ...(await each(api.listChannels({ query: {} }), (id) => `/channels/${id}/messages`)),
    ...(await each(api.listShifts({ query: week }), (id) => `/shifts/${id}/hours`)),
  ];
}

async function write(database) {
  const server = await startServer({ database });
  try {
    const { admin, phone } = await liveTwoNights(server);
    const answers = await readAnswers(server, admin.token, await pathsToEverything(admin));
    const rows = await countRows(server.ctx.db);
    const empty = Object.keys(rows).filter((name) => !rows[name] && !PASSING_TABLES.includes(name));
    if (empty.length > 0) throw new Error(`test/stored/company.ts makes no ${empty.join(', ')}.`);
    await store(manifest.version, database.address, {
      now: server.clock.now(),
      admin: { email: admin.email, token: admin.token },
      rows,
      answers,
      phone: {
        serverUrl: server.url,
        storage: phone.storage.keys().map((key) => [key, phone.storage.get(key)]),
        secrets: [...phone.secrets.values],
        pending: phone.outbox.pending.map(({ item }) => item.id),
        alertId: phone.account.safety.alerts.getState().alerts[0].body.id,
      },
    });
  } finally {
    await server.stop();
    await database.drop();
  }
}

if (!process.env.TEST_DATABASE_URL)
  throw new Error('Set TEST_DATABASE_URL: both kinds are stored.');
for (const postgres of [false, true]) await write(await createTestDatabase(postgres));
console.log(`Wrote test/stored/${manifest.version}.`);
