import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

export async function dial({ url }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/chat`);
  onTestFinished(() => socket.terminate());
  const heard = [];
  socket.on('message', (data) => {
    const { message } = JSON.parse(data);
    if (message) heard.push(message.body);
  });
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  return {
    closed,
    send: (frame) => socket.send(JSON.stringify(frame)),
    nextFrame: async () => JSON.parse((await once(socket, 'message'))[0]),
    hears: (bodies) => vi.waitFor(() => expect(heard).toEqual(bodies), { timeout: 15_000 }),
  };
}

/** A chat socket on which this person is signed in. */
export async function connect({ token }, server) {
  const socket = await dial(server);
  socket.send({ token });
  expect(await socket.nextFrame()).toEqual({ type: 'ready' });
  return socket;
}
