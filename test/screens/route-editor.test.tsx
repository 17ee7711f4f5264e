import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { v7 as newId } from 'uuid';
import { aRoom, aSession } from './records';
import { pass, renderApp } from './render-app';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
  await pass();
}

async function openEditor() {
  const session = aSession({ role: 'supervisor' });
  const stops = [aRoom('101'), aRoom('102')].map((room, order) => ({
    room,
    roomId: room.id,
    order,
    expectedMinutes: 10,
    inService: true,
    noSignal: false,
  }));
  const route = {
    id: newId(),
    orgId: session.user.orgId,
    name: 'East wing',
    weekdays: [1],
    archived: false,
    stopCount: 2,
    expectedMinutes: 20,
    buildingNames: [],
    stops,
  };
  const app = await renderApp(`/routes/${route.id}`, {
    session,
    handlers: {
      getRoute: () => route,
      createRoute: () => route,
      updateRoute: () => route,
      listRoutes: () => ({ items: [route], nextCursor: null }),
      findTypicalTimes: () => ({
        items: [{ roomId: stops[1].roomId, minutes: 25, visits: 9 }],
        nextCursor: null,
      }),
    },
  });
  await pass();
  return { ...app, roomIds: stops.map(({ roomId }) => roomId) };
}

test('measured times are offered, and follow a stop that is moved', async () => {
  const { api, roomIds, path } = await openEditor();
  expect(screen.getByText('Usually 25 min')).toBeVisible();
  await press('Use the measured times');
  expect(screen.getByText('35 min')).toBeVisible();
  await press('Actions for Stop 2, room 102');
  await press('Move to a position', 'menuitem');
  fireEvent.changeText(screen.getByLabelText('Position'), '1');
  await press('Move');
  await press('Save');

  expect(api.callsTo('updateRoute')[0].body.stops).toEqual([
    { roomId: roomIds[1], order: 1, expectedMinutes: 25 },
    { roomId: roomIds[0], order: 2, expectedMinutes: 10 },
  ]);
  expect(path()).toBe('/routes');
});

test('a duplicate is saved as a new route', async () => {
  const { api } = await openEditor();
  await press('More actions');
  await press('Duplicate', 'menuitem');
  await press('Save');

  expect(api.callsTo('createRoute')).toMatchObject([
    { body: { name: 'East wing (copy)', stops: [{ order: 1 }, { order: 2 }] } },
  ]);
  expect(api.callsTo('updateRoute')).toEqual([]);
});

test('leaving with unsaved changes asks once', async () => {
  const { path } = await openEditor();
  await press('Use the measured times');
  await press('Back');
  await press('Discard');

  expect(path()).toBe('/routes');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('with no route to assign, the schedule’s main action makes one', async () => {
  const { path } = await renderApp('/schedule', {
    session: aSession({ role: 'supervisor' }),
    handlers: { getSchedule: () => ({ routes: [] }) },
  });
  expect(screen.queryByText('Assign a route')).toBeNull();
  await press('New route');
  expect(path()).toBe('/routes/new');
});
