import { expect, jest, test } from '@jest/globals';
import { HOUR, SECOND } from '@ronde/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../stand-ins/api';
import { renderNight } from './night';
import { aSession } from './records';
import { pass, press } from './render-app';

test('a shift starts in one tap, and a break and its end take two', async () => {
  const { uploaded } = await renderNight('/home', { onShift: false });
  expect(screen.getByText('0 / 3')).toBeVisible();
  await press('Start shift');
  await press('Break');
  await press(/30\smin/);
  expect(screen.getByText('On break until 22:30')).toBeVisible();
  await press('Back to work');
  await press('End shift');
  expect(screen.getByText('3 stops on your route are still pending.')).toBeVisible();
  fireEvent.press(screen.getAllByRole('button', { name: 'End shift' }).at(-1));
  await pass();

  expect(screen.getByText('Off shift')).toBeVisible();
  expect(uploaded('uploadShiftEvents')).toMatchObject([
    { kind: 'start' },
    { kind: 'break_start', minutes: 30 },
    { kind: 'break_end' },
    { kind: 'end' },
  ]);
});

test('at 14 hours the phone sounds for a moment, and offers a new shift', async () => {
  const session = aSession({}, { enabledModules: [] });
  const { client, alarm, uploaded } = await renderNight('/route', { session });
  act(() => {
    client.setForeground(false);
    jest.setSystemTime(Date.now() + 14 * HOUR - SECOND);
    client.setForeground(true);
  });
  await pass(2 * SECOND);
  expect(screen.getByText('Your shift was closed after 14 hours')).toBeVisible();
  expect(alarm.isSounding()).toBe(true);
  await pass(10 * SECOND);
  expect(alarm.isSounding()).toBe(false);

  await press('Start shift');
  expect(screen.queryByText('Your shift was closed after 14 hours')).toBeNull();
  expect(uploaded('uploadShiftEvents')).toMatchObject([{ kind: 'start' }, { kind: 'start' }]);
});

test('a session that runs out on shift keeps End shift and SOS, and offers to sign in', async () => {
  const { api, account, path } = await renderNight('/home');
  api.handlers.getSnapshot = () => Promise.reject(new Refusal('unauthenticated'));
  await act(() => account.refresh());
  expect(screen.getByRole('button', { name: 'End shift' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'SOS' })).toBeVisible();
  await press('Sign in again');
  expect(path()).toBe('/sign-in');
});

test('Route lists the stops under their floors, each with its state, offline too', async () => {
  const { account, network, rooms } = await renderNight('/route');
  act(() => {
    network.setConnected(false);
    account.night.pick(rooms[101].id);
    account.night.pick(rooms[102].id);
  });
  await pass();
  const stop = (number) => screen.getByRole('button', { name: new RegExp(`^${number}`) });
  expect(stop(101)).toHaveTextContent(/Late/);
  expect(stop(102)).toHaveTextContent(/Visited/);
  expect(stop(201)).toHaveTextContent(/Next room.*10\smin.*Pending/);
  expect(stop(203)).toHaveTextContent(/Not in service/);
  expect(screen.getAllByRole('heading', { name: /^Floor/ })).toHaveLength(2);
  expect(screen.getByText('2 / 3')).toBeVisible();
  expect(screen.getByText('Offline – 2 pending')).toBeVisible();

  await press(/^101/);
  await press('Locked');
  expect(stop(101)).toHaveTextContent(/Not cleaned: locked$/);
  expect(screen.getByText('1 / 3')).toBeVisible();
});
