import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Refusal } from '../stand-ins/api';
import { createTestAlarm } from '../stand-ins/safety-devices';
import { anAlert, aSession } from './records';
import { press, renderApp } from './render-app';
import { aLateCover } from './team-records';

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

function renderLateStart(path) {
  const late = { type: 'rule', kind: 'late_start', routeName: 'East wing' };
  const alert = anAlert({ ...late, userName: 'Ana', userPhone: '+15145550101' });
  return renderApp(path, {
    session: aSession({ role: 'supervisor' }),
    handlers: {
      getDashboard: () => ({ alerts: [alert], staff: [], expected: [] }),
      listAlerts: ({ query }) => ({ items: query.about ? [] : [alert], nextCursor: null }),
      acknowledgeAlert: () => Object.assign(alert, { state: 'acknowledged', handledByName: 'Sam' }),
    },
  });
}

test('on the dashboard, two taps acknowledge a late start and call', async () => {
  const { alarm, dialler, path } = await renderLateStart('/dashboard');
  expect(alarm.isSounding()).toBe(false);
  await press(/^Acknowledge: Ana/);
  await press('Call Ana');
  expect([path(), dialler.dialled]).toEqual(['/dashboard', ['+15145550101']]);
  await press(/^Resolve: Ana/);
  expect(screen.getByLabelText('Note')).toBeTruthy();
});

test('a late start is acknowledged from the list of alerts', async () => {
  const { path } = await renderLateStart('/alerts');
  await press(/^Actions for Ana/);
  await press('Acknowledge', 'menuitem');
  expect(screen.getByText('Acknowledged by Sam')).toBeTruthy();
  expect(path()).toBe('/alerts');
});

test.each([
  ['20:00', true],
  ['21:50', false],
])('at 22:00, a substitute for 21:00 who was asked at %s is late: %s', async (askedAt, late) => {
  await renderApp('/dashboard', {
    session: aSession({ role: 'supervisor' }),
    handlers: aLateCover(askedAt),
  });
  expect(screen.getAllByText(/^Handed over .* ago/)).toHaveLength(late ? 1 : 2);
  expect(screen.queryByText(/^1\sh late/) !== null).toBe(late);
});
