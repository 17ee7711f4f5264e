import { allPages } from '@ronde/client';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { connect, dial } from '../support/chat-socket';
import { actorOf, createCompany } from '../support/company';
import { onPostgres } from '../support/database';
import { createCrew, shiftOf } from '../support/night';
import { eventsOf } from '../support/notifications';
import { directChannel, say, switchOff, teamChannelOf } from '../support/tickets';
import { serverForFile, serverForTest } from '../support/vitest-server';

const server = await serverForFile();

test('an organisation starts with a team channel, and two people share one direct channel', async () => {
  const { orgId, admin, supervisor, ana, ben } = await createCrew(server);
  expect(await teamChannelOf(ana)).toMatchObject({
    kind: 'team',
    name: `org:${orgId}:team`,
    memberIds: [admin, supervisor, ana, ben].map(({ id }) => id).sort(),
  });
  const [hers, his] = await Promise.all([directChannel(ana, ben), directChannel(ben, ana)]);
  expect(hers).toMatchObject({ id: his.id, name: `dm:${[ana.id, ben.id].sort().join(':')}` });
  expect([hers.otherName, his.otherName]).toEqual(['Ben', 'Ana']);
  await expect(directChannel(ana, ana)).rejects.toMatchObject({ status: 400 });
  const stranger = (await createCompany(server)).admin;
  await expect(directChannel(ana, stranger)).rejects.toMatchObject({ status: 404 });
});

test('a channel is for its members only, admins excluded, over HTTP and the socket', async () => {
  const { admin, supervisor, ana, ben } = await createCrew(server);
  const stranger = (await createCompany(server)).admin;
  const [toAdmin, toBen] = [await connect(admin, server), await connect(ben, server)];
  const joined = toBen.nextFrame();
  const direct = await directChannel(ana, ben);
  await joined;
  const crew = await supervisor.api.createChannel({ body: { kind: 'team', memberIds: [ana.id] } });
  const team = await teamChannelOf(ana);
  await say(ana, direct, 'Private');
  await toBen.hears(['Private']);
  await say(ana, crew, 'Crew');
  await say(ana, team, 'Public');

  await toBen.hears(['Private', 'Public']);
  await toAdmin.hears(['Public']);
  expect((await admin.api.listChannels({ query: {} })).items).toHaveLength(1);
  for (const [person, channel] of [
    [admin, direct],
    [ben, crew],
    [stranger, team],
  ]) {
    const history = person.api.listMessages({ params: channel, query: {} });
    await expect(history).rejects.toMatchObject({ status: 404 });
    await expect(say(person, channel, 'Hello')).rejects.toMatchObject({ status: 404 });
  }
});

test('a team channel follows a change of members at once, and no other channel takes one', async () => {
  const { admin, supervisor, ana, ben } = await createCrew(server);
  const crew = await supervisor.api.createChannel({ body: { kind: 'team', memberIds: [ana.id] } });
  const team = await teamChannelOf(ana);
  const [toAna, toBen] = [await connect(ana, server), await connect(ben, server)];
  const handTo = (member, params = crew, by = supervisor) =>
    by.api.updateChannel({ params, body: { title: 'Tower', memberIds: [member.id] } });
  const [, , changed] = await Promise.all([toAna.nextFrame(), toBen.nextFrame(), handTo(ben)]);
  expect(changed).toMatchObject({ title: 'Tower', memberIds: [supervisor.id, ben.id].sort() });

  await say(supervisor, crew, 'Crew');
  await toBen.hears(['Crew']);
  await say(supervisor, team, 'Public');
  await toAna.hears(['Public']);
  await expect(say(ana, crew, 'Hello')).rejects.toMatchObject({ status: 404 });
  await expect(handTo(admin, crew, admin)).rejects.toMatchObject({ status: 404 });
  await expect(handTo((await createCompany(server)).admin)).rejects.toMatchObject({ status: 404 });
  for (const fixed of [team, await directChannel(supervisor, ana)])
    await expect(handTo(ben, fixed)).rejects.toMatchObject({ code: 'channel_fixed' });
});

test('messages sent at once are numbered with no hole, and come in that order', async () => {
  const { ana, ben } = await createCrew(server);
  const team = await teamChannelOf(ana);
  const socket = await connect(ben, server);
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);
  await Promise.all(numbers.map((index) => say(index % 2 ? ana : ben, team, `m${index}`)));
  const history = await allPages(({ cursor }) =>
    ben.api.listMessages({ params: team, query: { cursor, limit: 7 } }),
  );
  expect(history.map(({ number }) => number)).toEqual(numbers);
  await socket.hears(history.map(({ body }) => body));
});

test('a message is stored once for its id, as text, and up to 1,000 characters', async () => {
  const { ana, ben } = await createCrew(server);
  const team = await teamChannelOf(ana);
  const [id, body] = [v7(), `<b>é</b>${'🧹'.repeat(992)}`];
  const [first, again] = await Promise.all([say(ana, team, body, id), say(ana, team, body, id)]);
  expect([first.body, again]).toEqual([body, first]);
  await expect(say(ben, team, body, id)).rejects.toMatchObject({ status: 409 });
  await expect(say(ana, team, `${body}!`)).rejects.toMatchObject({ status: 400 });
  await expect(say(ana, team, ' ')).rejects.toMatchObject({ status: 400 });
  expect(await teamChannelOf(ben)).toMatchObject({ lastNumber: 1, lastMessage: first });
});

test('unread counts leave out one’s own messages, and a late read undoes nothing', async () => {
  const { ana, ben } = await createCrew(server);
  const team = await teamChannelOf(ana);
  const unread = async (person) => (await teamChannelOf(person)).unread;
  for (const person of [ana, ana, ben]) await say(person, team, 'Hello');
  expect([await unread(ana), await unread(ben)]).toEqual([1, 2]);
  for (const number of [99, 1]) await ben.api.markChannelRead({ params: team, body: { number } });
  await say(ana, team, 'Again');
  expect(await unread(ben)).toBe(1);
});

test('someone on shift is told of a direct message, without its text', async () => {
  const { ana, ben } = await createCrew(server);
  const direct = await directChannel(ana, ben);
  await say(ana, direct, 'Before the shift');
  await shiftOf(server, ben).start('20:00');
  await say(ana, await teamChannelOf(ana), 'To all');
  const { id } = await say(ana, direct, 'The code is 4412');
  await say(ana, direct, 'The code is 4412', id);
  expect(await eventsOf(ben)).toMatchObject([
    { type: 'message', channelId: direct.id, title: 'New message', body: 'Ana wrote to you.' },
  ]);
});

test.each([
  ['a wrong token', 4401, () => [{ token: 'wrong' }]],
  ['no token', 4401, () => [{ type: 'ping' }]],
  ['an unknown frame', 4400, (token) => [{ token }, 'hello']],
  ['an oversized frame', 1009, (token) => [{ token }, 'x'.repeat(5000)]],
  ['a flood', 4429, (token) => [{ token }, ...Array(100).fill({ type: 'ping' })]],
])('a socket that sends %s is closed, and disturbs nobody', async (_name, code, framesOf) => {
  const { ana, ben } = await createCrew(server);
  const [faulty, bystander] = [await dial(server), await connect(ben, server)];
  framesOf(ana.token).forEach(faulty.send);
  expect(await faulty.closed).toBe(code);
  await say(ana, await teamChannelOf(ana), 'Still here');
  await bystander.hears(['Still here']);
  bystander.send({ type: 'ping' });
  expect(await bystander.nextFrame()).toEqual({ type: 'pong' });
});

test.each([
  ['sign-out', 4401, ({ ana }) => ana.api.logout()],
  [
    'deactivation',
    4403,
    ({ admin, ana }) => admin.api.updateUser({ params: ana, body: { active: false } }),
  ],
  ['switching chat off', 4409, ({ admin }) => switchOff(admin, 'chat')],
])('%s closes the socket, and keeps it closed', async (_name, code, act) => {
  const crew = await createCrew(server);
  const socket = await connect(crew.ana, server);
  await act(crew);
  const next = await dial(server);
  next.send({ token: crew.ana.token });
  expect([await socket.closed, await next.closed]).toEqual([code, code]);
});

test.runIf(onPostgres)(
  'messages, events and sign-outs cross from one server to another',
  async () => {
    const second = await serverForTest({ database: server.database, clock: server.clock });
    const { ana, ben } = await createCrew(server);
    await shiftOf(server, ben).start('20:00');
    const direct = await directChannel(ana, ben);
    const socket = await connect(ben, second);
    const { api } = actorOf(second, { user: ben, token: ben.token });
    const events = api.listEvents({ query: { wait: 9 } });
    await say(ana, direct, 'Across');
    await socket.hears(['Across']);
    expect((await events).items).toMatchObject([{ type: 'message' }]);
    await ben.api.logout();
    expect(await socket.closed).toBe(4401);
  },
);
