import { expect, jest, test } from '@jest/globals';
import { MINUTE, SECOND } from '@ronde/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createTestBackground } from '../stand-ins/safety-devices';
import { anAlert, aSession } from './records';
import { pass, press, renderApp } from './render-app';

const button = (name) => screen.getByRole('button', { name });

/** `alert` is what the server answers about any alert. The sensor reports every second. */
async function open(path, { session = aSession({}, { inactivityMinutes: 5 }), services } = {}) {
  const alert = anAlert();
  const handlers = {
    raiseAlert: () => alert,
    sendHeartbeat: () => ({ known: true, watched: true }),
  };
  const app = await renderApp(path, { session, services, handlers });
  setInterval(app.motion.sample, SECOND);
  return { ...app, alert };
}

test('Home shows the true protection state', async () => {
  const { motion, network, account } = await open('/home');
  act(() => network.setConnected(false));
  await press('Start shift');
  expect(screen.getByText('Nobody knows you are here yet: find signal')).toBeVisible();
  act(() => network.setConnected(true));

  for (const [mode, word] of [
    ['moving', 'Moving'],
    ['still', 'Still'],
    ['silent', 'Not monitored'],
  ]) {
    motion.mode = mode;
    await pass(16 * SECOND);
    expect(screen.getByText(word)).toBeVisible();
  }
  expect(screen.queryByText(/Nobody knows/)).toBeNull();

  act(() => account.night.startBreak(15));
  await pass();
  expect(screen.getByText('Watch paused')).toBeVisible();
});

test('the countdown says that the sensor is silent, counts down, and gives way to its alert', async () => {
  const { motion, api } = await open('/home');
  motion.mode = 'silent';
  await press('Start shift');
  await pass(5 * MINUTE);
  expect(screen.getByText(/cannot tell if you are moving/)).toBeVisible();
  await pass(15 * SECOND);
  expect(screen.getByText('45')).toBeVisible();

  await pass(45 * SECOND);
  expect(screen.queryByText('Are you OK?')).toBeNull();
  expect(screen.getByText('Sent')).toBeVisible();
  expect(api.callsTo('raiseAlert')[0].body).toMatchObject({
    type: 'inactivity',
    sensorSilent: true,
  });
});

test('an admin’s SOS comes back from its banner to offer the call, and when it is acknowledged', async () => {
  const session = aSession({ role: 'admin' }, { emergencyNumber: '112' });
  const { dialler, alert } = await open('/settings', { session });
  await press('SOS');
  await press('Back to the app');
  expect(button('SOS alert')).toBeVisible();

  await pass(3 * MINUTE);
  await press('Call emergency services');
  expect(dialler.dialled).toEqual(['112']);

  await press('Back to the app');
  Object.assign(alert, { state: 'acknowledged', handledByName: 'Marcus' });
  await pass(5 * SECOND);
  expect(screen.getByText('Marcus has acknowledged')).toBeVisible();
  expect(screen.queryByRole('button', { name: /SOS alert|Call emergency services/ })).toBeNull();
});

test.each([
  ['a hold', 'longPress'],
  ['a screen reader', 'accessibilityAction'],
])('“I’m OK now” ignores a tap, and takes %s', async (_, event) => {
  const { api } = await open('/home');
  const okAt = () => api.callsTo('raiseAlert').at(-1).body.okAt;
  await press('SOS');
  await press(/I'm OK now/);
  expect(okAt()).toBeUndefined();
  fireEvent(button(/I'm OK now/), event);
  await pass();
  expect(okAt()).toEqual(expect.any(String));
  expect(screen.queryByText('Sent')).toBeNull();
});

test('the first shift asks to run in the background, and a refusal stays on Home', async () => {
  const background = Object.assign(createTestBackground(), { access: 'restricted' });
  const answers = ['restricted', 'allowed'];
  background.requestAccess = async () => void (background.access = answers.shift());
  await open('/home', { services: { background } });
  await press('Start shift');
  await pass();
  expect(answers).toEqual(['allowed']);
  await press('Allow');
  expect(screen.queryByText(/may stop when the screen locks/)).toBeNull();
});

test('the pocket test sounds when it is over, and reports', async () => {
  const { client, alarm } = await open('/settings');
  await press(/Pocket test/);
  await press('Start the test');
  act(() => client.setForeground(false));
  await pass(2 * MINUTE);
  expect(screen.getByText('The watch kept running')).toBeVisible();
  expect(alarm.isSounding()).toBe(true);
  await pass(2 * SECOND);
  expect(alarm.isSounding()).toBe(false);
});

test('an SOS puts the keyboard away, which would cover the buttons under its news', async () => {
  await open('/chat');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('SOS');
  expect(dismiss).toHaveBeenCalled();
});
