import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = 5432;

/** A loopback way to the service at `targetUrl`, which can fail while the service itself stays up. */
export async function proxyTo(targetUrl) {
  const target = new URL(targetUrl);
  const links = new Set();
  let mode = 'working';

  const server = createServer((near) => {
    if (mode === 'down') return near.resetAndDestroy();
    const far = connect(Number(target.port || POSTGRES_PORT), target.hostname);
    const link = {
      sent: '',
      /** Nothing passes, and neither end is told. */
      silent: mode === 'silent',
      drop: () => [near, far].forEach((socket) => socket.destroy()),
    };
    near.on('data', (data) => {
      link.sent += data;
      if (!link.silent) far.write(data);
    });
    far.on('data', (data) => link.silent || near.write(data));
    for (const socket of [near, far])
      socket.setNoDelay().on('error', link.drop).on('close', link.drop);
    near.on('close', () => links.delete(link));
    links.add(link);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: Object.assign(new URL(target), { hostname: '127.0.0.1', port: server.address().port })
      .href,
    links: () => [...links],
    /** As in a restart: every connection ends, and new ones are turned away. */
    goDown() {
      mode = 'down';
      links.forEach((link) => link.drop());
    },
    goSilent() {
      mode = 'silent';
      links.forEach((link) => (link.silent = true));
    },
    /** New connections work. Those that fell silent stay so. */
    comeBack: () => void (mode = 'working'),
  };
  onTestFinished(() => {
    proxy.goDown();
    server.close();
  });
  return proxy;
}
