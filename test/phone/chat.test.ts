// The real client's chat against the real server.
import { socketOpener } from '@ronde/client';
import { SECOND } from '@ronde/rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createCrew } from '../support/night';
import { phoneOf } from '../support/phone';
import { directChannel, say, switchOff, teamChannelOf } from '../support/tickets';
import { serverForTest } from '../support/vitest-server';

const eventually = (check) => vi.waitFor(check, { timeout: 10_000, interval: 10 });

/** Ben has the team channel open. His socket loses the frames that `line.loses` picks. */
async function chatting() {
  const server = await serverForTest();
  const crew = await createCrew(server);
  const team = await teamChannelOf(crew.ana);
  const line = { loses: () => false };
  const openSocket = (url, handlers) =>
    socketOpener(WebSocket)(url, {
      ...handlers,
      onText: (text) => line.loses(text) || handlers.onText(text),
    });
  const phone = await phoneOf(server, crew.ben, { openSocket });
  onTestFinished(() => phone.kill());
  const { chat } = phone.account;
  chat.connect();
  chat.watch(team.id);
  const reaches = (phase) => eventually(() => expect(chat.link.getState().phase).toBe(phase));
  const shown = () => chat.state.getState().threads[team.id]?.messages.map(({ body }) => body);
  const shows = (bodies) => eventually(() => expect(shown()).toEqual(bodies));
  await reaches('live');
  await phone.settle();
  return { ...crew, server, team, phone, chat, line, reaches, shows };
}

test('across a server restart, a thread has no gap and no repeat', async () => {
  const { server, ana, team, phone, chat, reaches, shows } = await chatting();
  await say(ana, team, 'one');
  chat.send(team.id, 'two');
  await shows(['one', 'two']);

  await server.shutDown();
  await reaches('waiting');
  await server.boot();
  await say(ana, team, 'three');
  await phone.advance(2 * SECOND);
  await say(ana, team, 'four');
  await reaches('live');
  await say(ana, team, 'five');
  await shows(['one', 'two', 'three', 'four', 'five']);
  expect(chat.unsent.getState()).toEqual([]);
});

test('a frame that goes missing is read from history', async () => {
  const { ana, team, line, shows } = await chatting();
  line.loses = (text) => text.includes('"two"');
  for (const body of ['one', 'two', 'three']) await say(ana, team, body);
  await shows(['one', 'two', 'three']);
});

test('a silent socket is given up, and history stands in for it', async () => {
  const { ana, team, phone, chat, line, shows } = await chatting();
  line.loses = () => true;
  await say(ana, team, 'one');
  await phone.advance(34 * SECOND);
  expect(chat.link.getState().phase).toBe('live');
  await phone.advance(7 * SECOND);
  expect(chat.link.getState().failures).toBe(1);
  await shows(['one']);
});

test('after a long absence the latest page shows, and earlier pages join on to it', async () => {
  const { ana, team, phone, chat, shows } = await chatting();
  const bodies = Array.from({ length: 60 }, (_, index) => `m${index}`);
  await say(ana, team, bodies[0]);
  await shows([bodies[0]]);
  await phone.setOnline(false);
  for (const body of bodies.slice(1)) await say(ana, team, body);
  await phone.setOnline(true);
  await shows(bodies.slice(-50));
  await Promise.all([chat.loadEarlier(team.id), chat.loadEarlier(team.id)]);
  await shows(bodies);
});

test('a failed message outlives a restart, and its retry is stored once', async () => {
  const { ana, team, phone, chat, line } = await chatting();
  line.loses = () => true;
  phone.network.intercept = (_request, pass) =>
    pass().then(() => Promise.reject(new Error('Lost')));
  chat.send(team.id, 'Out of bags');
  expect(chat.unsent.getState()).toMatchObject([{ failed: false }]);
  await phone.settle();
  expect(chat.unsent.getState()).toMatchObject([{ failed: true }]);

  phone.network.intercept = null;
  await phone.restart();
  const { unsent, retry } = phone.account.chat;
  retry(unsent.getState()[0].id);
  await phone.settle();
  expect(unsent.getState()).toEqual([]);
  expect(await teamChannelOf(ana)).toMatchObject({
    lastNumber: 1,
    lastMessage: { body: 'Out of bags' },
  });
});

test('a new direct channel appears with its unread count, and reading clears it', async () => {
  const { ana, ben, phone, chat } = await chatting();
  const direct = await directChannel(ana, ben);
  await say(ana, direct, 'Hello');
  const shown = () => chat.state.getState().channels.find(({ id }) => id === direct.id);
  await eventually(() => expect(shown()?.unread).toBe(1));
  chat.markRead(direct.id, 1);
  await phone.settle();
  expect([shown().unread, (await directChannel(ben, ana)).unread]).toEqual([0, 0]);
});

test('a connected phone learns at once that chat was switched off', async () => {
  const { admin, phone, reaches } = await chatting();
  await switchOff(admin, 'chat');
  await reaches('idle');
  expect(phone.account.state.getState().organisation.enabledModules).not.toContain('chat');
});

test('a read that can’t be reported, in a channel since left, holds nothing up', async () => {
  const { supervisor, ana, ben, phone, chat, line } = await chatting();
  const crew = await supervisor.api.createChannel({ body: { kind: 'team', memberIds: [ben.id] } });
  await eventually(() => expect(chat.state.getState().channels).toHaveLength(2));
  line.loses = () => true;
  const body = { title: 'Tower', memberIds: [ana.id] };
  await supervisor.api.updateChannel({ params: crew, body });
  chat.markRead(crew.id, 0);
  chat.catchUp();
  await phone.settle();
  expect(chat.state.getState()).toMatchObject({ channels: [{ everyone: true }], error: null });
});
