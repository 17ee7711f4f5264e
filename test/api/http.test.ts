import { endpoints } from '@ronde/contract';
import { expect, test } from 'vitest';
import { createCompany } from '../support/company';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const { admin, addRoom } = await createCompany(server);

const call = (path, { headers, ...request } = {}) =>
  fetch(server.url + path, {
    ...request,
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });

test('the OpenAPI document has every endpoint of the contract', async () => {
  const { paths } = await (await call('/openapi.json')).json();
  const operations = Object.values(paths).flatMap((path) => Object.values(path));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );
  expect((await call('/docs')).status).toBe(200);
});

test('a call with no session is 401 before its input is checked', async () => {
  const response = await call('/admin/rooms', {
    method: 'POST',
    body: '{',
    headers: { authorization: '' },
  });
  expect([response.status, (await response.json()).code]).toEqual([401, 'unauthenticated']);
});

test.each([
  ['broken JSON', '{', 400],
  ['no body', '', 400],
  ['a NUL', '{"name":"a\\u0000b"}', 400],
  ['half an emoji', '{"name":"\\ud83e"}', 400],
  ['120 emoji', JSON.stringify({ name: '🧹'.repeat(120) }), 200],
  ['121 letters', JSON.stringify({ name: 'é'.repeat(121) }), 400],
])('a body with %s is answered with its status', async (_, body, status) => {
  expect((await call('/admin/buildings', { method: 'POST', body })).status).toBe(status);
});

test('a made-up cursor is refused', async () => {
  await expect(admin.api.listRooms({ query: { cursor: 'WzFd' } })).rejects.toMatchObject({
    code: 'bad_cursor',
  });
});

test('a snapshot is sent again only when it has changed', async () => {
  const headers = { 'if-none-match': (await call('/snapshot')).headers.get('etag') };
  expect((await call('/snapshot', { headers })).status).toBe(304);
  const room = await addRoom('101');
  const { places, placesVersion } = await (await call('/snapshot', { headers })).json();
  expect(places.stickers).toMatchObject([{ roomId: room.id }]);
  expect(await admin.api.getSnapshot({ query: { placesVersion } })).toMatchObject({ places: null });
});
