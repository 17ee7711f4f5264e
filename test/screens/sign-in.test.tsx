import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { Refusal } from '../stand-ins/api';
import { aSession } from './records';
import { press, renderApp, type } from './render-app';

test('a new phone asks for its server, and takes it from a pasted link', async () => {
  const { api, network } = await renderApp('/', {
    services: { defaultServerUrl: null },
    handlers: {
      getHealth: () => Promise.reject(new Refusal('unavailable')),
      login: () => Promise.reject(new Refusal('not_linked')),
    },
  });
  network.connected = false;
  type('Server address', 'https://Boreal.test/app/invite?token=abc');
  await press('Continue');
  expect(screen.getByText(/does not answer at this address/)).toBeVisible();

  network.connected = true;
  await press('Continue');
  type('E-mail', 'rosa@example.com');
  type('Password', 'mop and bucket');
  await press('Sign in');
  expect(api.callsTo('login')).toMatchObject([{ origin: 'https://boreal.test' }]);
  expect(screen.getByText('Account not linked to an organisation.')).toBeVisible();
});

test('an invitation’s server is shown, and kept only once it has signed the person in', async () => {
  const session = aSession();
  const { client, path } = await renderApp('/invite?token=abc&server=https://boreal.test', {
    handlers: {
      checkLink: () => ({ ...session.user, organisationName: 'Boreal Cleaning' }),
      acceptInvite: () => session,
    },
  });
  expect(await screen.findByText('Server: https://boreal.test')).toBeVisible();
  expect(client.state.getState().serverUrl).toBe('https://ronde.test');

  type('New password', 'mop and bucket');
  await press('Save and sign in');
  expect(client.state.getState().account.serverUrl).toBe('https://boreal.test');
  expect(path()).toBe('/home');
});

test('a French phone starts in French', async () => {
  await renderApp('/', { services: { deviceLanguage: () => 'fr' } });
  expect(screen.getByRole('button', { name: 'Se connecter' })).toBeVisible();
});

test('signing out offline ends the shift, and a shared phone says whose items wait', async () => {
  const session = aSession({ email: null });
  const { account, network } = await renderApp('/settings', { session });
  act(() => {
    network.setConnected(false);
    account.night.startShift();
  });
  await press('Sign out');
  await press('End shift and sign out');

  expect(screen.getByText('Rosa Quispe has 2 items waiting')).toBeVisible();
  await press('Rosa Quispe', 'radio');
  expect(screen.getByLabelText('Organisation')).toHaveDisplayValue('boreal-cleaning');
  expect(screen.getByLabelText('Employee code')).toHaveDisplayValue('RQ2345');
  expect(screen.queryByText('Remove from the list')).toBeNull();
});

test('signing in again mid-shift returns to the one app that was open', async () => {
  const session = aSession();
  const { account, api, path, router } = await renderApp('/home', {
    session,
    handlers: { login: () => session },
  });
  await press('Start shift');
  const { getSnapshot } = api.handlers;
  api.handlers.getSnapshot = () => Promise.reject(new Refusal('unauthenticated'));
  await act(() => account.refresh());
  api.handlers.getSnapshot = getSnapshot;

  await press('Sign in again');
  await press('Rosa Quispe', 'radio');
  type('Password', 'mop and bucket');
  await press('Sign in');
  expect(path()).toBe('/home');
  const [root] = router.getRouterState().routes;
  expect(root.state.routes.map(({ name }) => name)).toEqual(['(signed-in)']);
});

test.each([
  ['employee', '/employees', '/home'],
  ['employee', '/dashboard', '/home'],
  ['supervisor', '/modules', '/dashboard'],
  ['admin', '/modules', '/modules'],
])('the %s who opens %s is at %s', async (role, asked, reached) => {
  const { path, api } = await renderApp(asked, { session: aSession({ role }) });
  expect(path()).toBe(reached);
  expect(api.callsTo('listUsers')).toEqual([]);
});

test('an empty sign-in with no e-mail puts the focus on its first field', async () => {
  await renderApp('/');
  await press('Without e-mail', 'radio');
  await press('Sign in');
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toMatch(
    /^Organisation/,
  );
});
