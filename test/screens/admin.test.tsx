import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { anAlert, aSession } from './records';
import { press, renderApp } from './render-app';

test('an admin with no supervisor is told that the drill comes to them, and is taken to it', async () => {
  const session = aSession({ role: 'admin' });
  const { id: userId, displayName: name } = session.user;
  const channels = { push: 'ready', mail: 'ready', sms: 'no_address' };
  const drill = anAlert({ userId, drill: true });
  const app = await renderApp('/alert-rules', {
    session,
    handlers: {
      getAlertReadiness: () => ({
        responders: [{ userId, name, role: 'admin', joined: true, channels }],
        lastDrill: null,
        drillPassed: false,
      }),
      startDrill: () => drill,
    },
  });

  await press('Send a drill');
  expect(screen.getByText(/^No supervisor has joined yet/)).toBeOnTheScreen();
  await press('Send');
  expect(app.path()).toBe(`/alerts/${drill.id}`);
});
