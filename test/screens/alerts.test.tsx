import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Refusal } from '../stand-ins/api';
import { createTestAlarm } from '../stand-ins/safety-devices';
import { anAlert, aSession } from './records';
import { press, renderApp } from './render-app';

/** A supervisor is in Settings while Ana's SOS is open. */
function renderDuringSos({ takenBy, services } = {}) {
  const open = [anAlert({ userName: 'Ana', userPhone: '+15145550101' })];
  return renderApp('/settings', {
    session: aSession({ role: 'supervisor' }),
    services,
    handlers: {
      listAlerts: () => ({ items: open, nextCursor: null }),
      acknowledgeAlert() {
        const alert = open.pop();
        if (takenBy) throw new Refusal('alert_acknowledged', { name: takenBy });
        return { ...alert, state: 'acknowledged' };
      },
    },
  });
}

test('two taps acknowledge an alert and call its person', async () => {
  const { alarm, dialler } = await renderDuringSos();
  expect(alarm.isSounding()).toBe(true);
  await press('Acknowledge');
  await press('Call Ana');
  expect([alarm.isSounding(), dialler.dialled]).toEqual([false, ['+15145550101']]);
});

test('whoever acknowledges second is told who was first', async () => {
  const { alarm } = await renderDuringSos({ takenBy: 'Josée' });
  await press('Acknowledge');
  expect(screen.getByText('Josée has already acknowledged this alert.')).toBeTruthy();
  expect(alarm.isSounding()).toBe(false);
});

test('blocked sound shows both on the screen and on the alert that covers it', async () => {
  await renderDuringSos({ services: { alarm: { ...createTestAlarm(), isBlocked: () => true } } });
  expect(screen.getAllByText(/^Sound is blocked/, { includeHiddenElements: true })).toHaveLength(2);
});
