import { setImmediate as settled } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createPhoneClock } from '../../../../test/stand-ins/phone-clock';
import { createTestStorage } from '../../../../test/stand-ins/storage';
import { createScope } from '../support/scope';
import { cachedShelf, keptShelf } from '../support/shelf';
import { createTime } from '../time';
import { createOutbox, unsettledItems } from './outbox';

const storeAll = (items) => items.map(({ id }) => ({ id, outcome: 'stored' }));

function open(store, judge = storeAll) {
  const uploads = [];
  const upload = async ({ body }) => {
    uploads.push(body.items.map(({ id }) => id).join(''));
    return { results: judge(body.items) };
  };
  const clock = createPhoneClock({ now: () => 0 });
  const outbox = createOutbox({
    api: { uploadScans: upload, uploadShiftEvents: upload },
    clock,
    time: createTime(clock, keptShelf(store, 'phone')),
    scope: createScope(clock),
    storage: keptShelf(store, 'ana'),
    cache: cachedShelf(store, 'ana'),
  });
  const ids = (list) => outbox.state.getState()[list].map(({ item }) => item.id);
  return { outbox, uploads, ids };
}

/** A store as an app that never reached the server left it. */
async function storeWith(calls) {
  const store = createTestStorage();
  const { outbox } = open(store, () => []);
  for (const [id, call] of Object.entries(calls)) outbox.add(call, { id });
  await settled();
  return store;
}

test('neighbours of one call share an upload, and nothing overtakes', async () => {
  const store = await storeWith({
    z: 'uploadShiftEvents',
    y: 'uploadScans',
    x: 'uploadScans',
    w: 'uploadShiftEvents',
    v: 'uploadScans',
  });
  const { outbox, uploads } = open({ ...store, keys: () => store.keys().sort() });
  outbox.flush();
  await settled();
  expect(uploads).toEqual(['z', 'yx', 'w', 'v']);
});

test('an item leaves only on a verdict that names it, and a duplicate stops counting', async () => {
  const store = await storeWith({ a: 'uploadScans', b: 'uploadScans', c: 'uploadScans' });
  const { outbox, ids } = open(store, () => [
    { id: 'c', outcome: 'replayed' },
    { id: 'other', outcome: 'stored' },
    { id: 'a', outcome: 'duplicate' },
  ]);
  outbox.flush();
  await settled();
  expect(ids('pending')).toEqual(['b']);
  expect(outbox.state.getState().stalled).toBe(true);
  expect(unsettledItems(open(store).outbox.state.getState(), 'uploadScans')).toEqual([
    { id: 'c' },
    { id: 'b' },
  ]);
});

test('what the server has lost goes first, and an upload that it overtakes is judged again', async () => {
  const store = await storeWith({ b: 'uploadScans' });
  const { outbox, uploads, ids } = open(store, (items) => {
    if (uploads.length > 1) return storeAll(items);
    outbox.resend([{ call: 'uploadShiftEvents', item: { id: 'a' } }]);
    return [{ id: 'b', outcome: 'refused', reason: 'shift_not_found' }];
  });
  outbox.flush();
  await settled();
  expect(uploads).toEqual(['b', 'a', 'b']);
  expect([ids('sent'), ids('refused')]).toEqual([['a', 'b'], []]);
});

test('what a newer release or a fault left on disk is kept, and holds nothing up', async () => {
  const store = await storeWith({ a: 'uploadScans' });
  const foreign = {
    'kept/ana/outbox/newer': JSON.stringify({
      format: 2,
      order: 0,
      path: '/scans',
      item: { id: 'newer' },
    }),
    'kept/ana/outbox/other': JSON.stringify({
      format: 1,
      order: 0,
      path: '/photos',
      item: { id: 'other' },
    }),
    'kept/ana/outbox/torn': '{"format":1,"ord',
  };
  for (const [key, value] of Object.entries(foreign)) store.set(key, value);
  const { outbox, uploads } = open(store);
  outbox.flush();
  await settled();
  expect(uploads).toEqual(['a']);
  expect(store.keys()).toEqual(expect.arrayContaining(Object.keys(foreign)));
});

test('to make room, a colleague’s cache goes before one’s own, and their outbox never', () => {
  const filler = 'x'.repeat(200);
  const store = createTestStorage({
    'cached/ana/places': filler,
    'cached/ben/places': filler,
    'kept/ben/outbox/b': filler,
  });
  store.capacity = store.used();
  open(store).outbox.add('uploadScans', { id: 'a' });
  expect(store.keys()).toEqual(['cached/ana/places', 'kept/ben/outbox/b', 'kept/ana/outbox/a']);
});
