import { resolve } from 'node:path';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { createClient } from '@ronde/client';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { RuntimeProvider } from '@ronde/mobile/src/runtime';
import { createTestApi } from '../stand-ins/api';
import { createTestServices } from '../stand-ins/services';
import { aSnapshot } from './records';

const ROUTES = resolve(__dirname, '../../apps/mobile/src/app');

/** Monday 22:00 in Toronto. */
const START = new Date('2026-02-02T22:00:00-05:00');

const clients = [];

beforeEach(() => void jest.useFakeTimers({ now: START }));
afterEach(() => {
  cleanup();
  for (const client of clients.splice(0)) client.close();
});

/** The strings outside any Text. A phone can't draw them, but the test renderer doesn't mind. */
function bareStrings(nodes) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return node;
    return node.type.includes('Text') ? [] : bareStrings(node.children);
  });
}

/** Lets this much of Jest's time pass, and the screen catch up. */
export async function pass(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(bareStrings(screen.toJSON())).toEqual([]);
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

/** What the phone has uploaded, as a real snapshot would give it back. */
function uploadedWork(api) {
  const items = (name) => api.callsTo(name).flatMap(({ body }) => body.items);
  const fact = (item) => {
    const at = Date.parse(item.at ?? item.scannedAt);
    return { ...item, at, reportedAt: at, clockSkew: false };
  };
  return {
    events: items('uploadShiftEvents').map((item) => ({ minutes: null, ...fact(item) })),
    scans: items('uploadScans').map((item) => ({
      followUpOf: null,
      inService: true,
      ...fact(item),
    })),
    skips: items('uploadSkips').map(fact),
  };
}

/**
 * The whole app at `path`, as an iPhone draws it, with the real client on stand-in devices and a
 * stand-in server. `session` (see `aSession`) signs someone in, and `snapshot` is for `aSnapshot`.
 */
export async function renderApp(
  path,
  { session, snapshot = {}, handlers, services: replaced } = {},
) {
  const api = createTestApi({
    ...(session && {
      getSnapshot: () =>
        aSnapshot(session, { ...snapshot, work: { ...uploadedWork(api), ...snapshot.work } }),
    }),
    ...handlers,
  });
  const services = createTestServices(api.fetch, replaced);
  // A moment later, because `renderRouter` drops every timer that was set before it.
  const opening = Promise.resolve().then(async () => {
    const client = await createClient(services);
    clients.push(client);
    if (session) await (await client.signIn(async () => session)).refresh();
    return client;
  });

  const router = renderRouter(ROUTES, {
    initialUrl: path,
    wrapper: ({ children }) => (
      <RuntimeProvider services={services} client={opening}>
        {children}
      </RuntimeProvider>
    ),
  });
  await act(() => opening.then(() => undefined));
  await pass();
  await pass();
  const client = await opening;
  const { account } = client.state.getState();
  return { ...services, api, client, account, router, path: () => router.getPathname() };
}
