import { expect, jest, test } from '@jest/globals';
import { SECOND } from '@ronde/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { anAlert, aSession } from './records';
import { pass, press, renderApp } from './render-app';

test('a list whose end is reached during a refresh still gets its next page', async () => {
  const [ana, ben] = ['Ana', 'Ben'].map((userName) => anAlert({ userName, state: 'resolved' }));
  let nextCursor = null;
  async function listAlerts({ query }) {
    if (query.state) return { items: [], nextCursor: null };
    await new Promise((resolve) => setTimeout(resolve, SECOND));
    return query.cursor ? { items: [ben], nextCursor: null } : { items: [ana], nextCursor };
  }
  const session = aSession({ role: 'supervisor' });
  const { api } = await renderApp('/alerts', { session, handlers: { listAlerts } });
  const reads = () => api.callsTo('listAlerts').filter(({ query }) => !query.state).length;
  await pass(2 * SECOND);
  await pass();

  // The second read says that there is more, and the third is left under way.
  nextCursor = 'older';
  while (reads() < 3) await pass(SECOND / 4);
  expect(screen.queryByText('SOS from Ben')).toBeNull();
  fireEvent(screen.getByText('SOS from Ana'), 'endReached');
  await pass(3 * SECOND);
  await pass();
  expect(screen.getByText('SOS from Ben')).toBeOnTheScreen();
});

test('a list that alone can’t be reached ends on Try again, and stops asking', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { api } = await renderApp('/routes', {
    session: aSession({ role: 'supervisor' }),
    handlers: { listRoutes: () => Promise.reject(new Error('Cut off by a proxy')) },
  });
  // An instant snapshot would end each spell offline before the screen learnt of it.
  api.handlers.getSnapshot = () => new Promise(() => {});
  async function readsAfter(seconds) {
    for (let second = 0; second < seconds; second++) await pass(SECOND);
    return api.callsTo('listRoutes').length;
  }
  expect(await readsAfter(20)).toBe(await readsAfter(12));
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  logged.mockRestore();
});

test('a list loads as soon as the signal returns, however often it failed without one', async () => {
  const { network } = await renderApp('/more', { session: aSession({ role: 'supervisor' }) });
  act(() => network.setConnected(false));
  act(() => router.push('/routes'));
  await pass();
  for (let tries = 0; tries < 3; tries++) {
    await pass(2 * SECOND);
    await press('Try again');
  }
  await pass(2 * SECOND);
  act(() => network.setConnected(true));
  await pass();
  await pass();
  expect(screen.getByText(/^No routes/)).toBeOnTheScreen();
});

test('someone who has not joined is marked, and offered last for a route', async () => {
  const items = [
    aSession({ displayName: 'Ana', joined: false }).user,
    aSession({ displayName: 'Ben' }).user,
  ];
  await renderApp('/schedule', {
    session: aSession({ role: 'supervisor' }),
    handlers: {
      listPeople: () => ({ items, nextCursor: null }),
      getSchedule: () => new Promise(() => {}),
    },
  });
  await press('Assign a route');
  await press(/^Employee/);
  const offered = screen.getAllByRole('radio', { name: /Ana|Ben/ });
  expect(offered[0]).toHaveTextContent(/Ben/);
  expect(offered[1]).toHaveTextContent(/Ana.*Has not joined yet/);
});
