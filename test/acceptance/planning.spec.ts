import { button, press } from '../support/gestures';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { DESK, expect, expectAccessible, PHONE, test } from './fixtures';

const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });
const text = (page, words) => page.getByText(words).filter({ visible: true });

async function pick(page, field, option) {
  await page.getByRole('button', { name: `${field}: ` }).click();
  await page
    .getByRole('dialog', { name: field, exact: true })
    .getByRole('radio', { name: option })
    .click();
}

test('acceptance check 11: the substitute’s Route shows the absent person’s route', async ({
  server,
  open,
}) => {
  const { supervisor, ana, ben, assign } = await createCrew(server);
  await assign(ana);

  const desk = await open(supervisor, '/replacements', { viewport: DESK });
  await press(desk, 'Record a replacement');
  await pick(desk, 'Date', 'Monday, February 2, 2026');
  await pick(desk, 'Absent employee', 'Ana');
  await expect(button(desk, 'Route: East wing')).toBeVisible();
  await pick(desk, 'Substitute', 'Ana');
  await press(desk, 'Save');
  await expect(text(desk, 'The substitute must be someone other')).toBeVisible();
  await pick(desk, 'Substitute', 'Ben');
  await textbox(desk, 'Reason').fill('Migraine');
  await press(desk, 'Save');
  await desk.getByRole('radio', { name: 'By date' }).click();
  await expect(desk.getByRole('row', { name: 'East wing Ana Migraine Ben' })).toBeVisible();
  await expectAccessible(desk);

  const phone = await open(ben, '/route', { viewport: PHONE });
  await expect(text(phone, 'East wing').first()).toBeVisible();
  await expect(text(phone, /^10\d$/)).toHaveText(['101', '102', '103', '104']);
  await expect(phone.getByText('Migraine')).toHaveCount(0);
});

test('a sick call takes four taps, warns of a busy substitute, and can be undone', async ({
  server,
  open,
}) => {
  const { supervisor, ana, ben, route, assign } = await createCrew(server);
  const lobby = await supervisor.api.createRoute({ body: { name: 'Lobby', stops: route.stops } });
  const night = await assign(ana);
  await assign(ben, { routeId: lobby.id });
  const holder = async () => (await supervisor.api.getAssignment({ params: night })).userName;

  const page = await open(supervisor, '/replacements', { viewport: PHONE });
  await press(page, 'Replace Ana on East wing');
  await pick(page, 'Substitute', 'Ben Already has Lobby');
  await expect(text(page, 'Ben already has a route on this date')).toBeVisible();
  await expectAccessible(page);
  expect(await holder()).toBe('Ana');
  await press(page, 'Save anyway');
  await expect.poll(holder).toBe('Ben');

  await press(page, 'Undo');
  await expect(button(page, 'Replace Ana on East wing')).toBeVisible();
  expect((await supervisor.api.listReplacements({ query: { date: MONDAY } })).items).toEqual([]);
});

for (const viewport of [PHONE, DESK])
  test(`SOS stays in its place, one tap away, over a form at ${viewport.width} px`, async ({
    company,
    open,
  }) => {
    const page = await open(await company.addPerson('supervisor'), '/replacements', { viewport });
    const place = await button(page, 'SOS').boundingBox();
    await press(page, 'Record a replacement');
    const overTheForm = button(page.getByRole('dialog'), 'SOS');
    expect(await overTheForm.boundingBox()).toEqual(place);

    await overTheForm.click();
    await expect
      .poll(async () => (await company.admin.api.listAlerts({ query: {} })).items)
      .toMatchObject([{ type: 'sos' }]);
  });

test('a supervisor makes a route and plans a week of it', async ({ company, open }) => {
  const [supervisor] = await Promise.all([
    company.addPerson('supervisor'),
    company.addPerson('employee', { displayName: 'Ana' }),
    company.addPerson('employee', { displayName: 'Ben' }),
    company.addRooms('110', '102'),
    company.addRoom('B7', { floor: 'B1', name: 'Boiler room', noSignal: true }),
  ]);
  const page = await open(supervisor, '/routes', { viewport: DESK });

  await test.step('the route', async () => {
    await press(page, 'New route');
    await textbox(page, 'Name').fill('East wing');
    await press(page, 'Save');
    await expect(text(page, 'A route needs at least one stop.')).toBeVisible();
    await press(page, 'Add a floor');
    await press(page, 'Floor 1 2 rooms');
    await press(page, 'Add rooms');
    await page.getByRole('searchbox').fill('boiler');
    await page.getByRole('checkbox', { name: 'Boiler room' }).click();
    await press(page, 'Add 1 room');

    await textbox(page, 'Minutes for stop 3').fill('55');
    await expect(text(page, 'An accident could go unnoticed for 1 h 5 min')).toBeVisible();
    await expect(text(page, '1 h 15 min')).toBeVisible();
    await press(page.getByRole('group', { name: 'Stop 3, room B7' }), 'Move up');
    await expectAccessible(page);
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await press(page, 'Save');

    await expect(page.getByRole('row', { name: 'East wing' })).toBeVisible();
    const [route] = (await supervisor.api.listRoutes({ query: {} })).items;
    const { stops } = await supervisor.api.getRoute({ params: route });
    expect(stops.map(({ room, expectedMinutes }) => [room.roomNumber, expectedMinutes])).toEqual([
      ['102', 10],
      ['B7', 55],
      ['110', 10],
    ]);
  });

  await test.step('weeknights by a pattern, and Saturday by itself', async () => {
    await page.getByRole('link', { name: 'Schedule' }).click();
    await press(page, 'Next week');
    await expect(text(page, '7 nights uncovered')).toBeVisible();
    await press(page, 'East wing, Mon, Feb 9, Uncovered');
    await pick(page, 'Employee', 'Ana');
    await page.getByRole('radio', { name: 'Every week' }).click();
    await textbox(page, 'Planned start').fill('22h');
    await press(page, 'Assign');
    await expect(text(page, 'Give both a planned start and a planned end')).toBeVisible();
    await textbox(page, 'Planned end').fill('600');
    await press(page, 'Assign');
    await expect(text(page, '2 nights uncovered')).toBeVisible();

    await press(page, 'East wing, Sat, Feb 14, Uncovered');
    await pick(page, 'Employee', 'Ben');
    await press(page, 'Assign');
    await expect(text(page, '22:00–06:00')).toHaveCount(6);
    await expectAccessible(page);
  });

  await test.step('one night changed, one removed, and the pattern handed on', async () => {
    await press(page, 'East wing, Tue, Feb 10, Ana, Expected');
    await press(page, 'Change this night');
    await textbox(page, 'Planned start').fill('11 pm');
    await press(page, 'Save');
    await expect(text(page, '23:00–06:00')).toBeVisible();

    await press(page, 'East wing, Sat, Feb 14, Ben, Expected');
    await press(page, 'Remove this night');
    await press(page, 'Remove');
    await expect(button(page, 'East wing, Sat, Feb 14, Uncovered')).toBeVisible();

    await press(page, 'East wing, Mon, Feb 9, Ana, Expected');
    await press(page, 'Change the weekly pattern');
    await pick(page, 'Employee', 'Ben');
    await press(page, 'Save');
    await expect(page.getByRole('button', { name: 'Ben, Expected' })).toHaveCount(4);
    await expect(button(page, 'East wing, Tue, Feb 10, Ana, Expected')).toBeVisible();
  });
});

test('the sidebar asks before it leaves an unsaved route', async ({ server, open }) => {
  const { supervisor, route } = await createCrew(server);
  const page = await open(supervisor, `/routes/${route.id}`, { viewport: DESK });
  await textbox(page, 'Name').fill('West wing');
  await page.getByRole('link', { name: 'Dashboard' }).click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  expect(page.url()).toContain(route.id);
  await press(page, 'Keep editing');
  await expect(textbox(page, 'Name')).toHaveValue('West wing');

  await page.getByRole('link', { name: 'Dashboard' }).click();
  await press(page, 'Discard');
  await expect(page).toHaveURL(/dashboard$/);
  await page.getByRole('link', { name: 'Routes' }).click();
  await page.getByRole('row', { name: 'East wing' }).click();
  await expect(textbox(page, 'Name')).toHaveValue('East wing');
});

test('a route is archived from the list, and restored from its editor', async ({
  server,
  open,
}) => {
  const { supervisor } = await createCrew(server);
  const page = await open(supervisor, '/routes', { viewport: DESK });
  const row = page.getByRole('row', { name: 'East wing' });
  await row.getByRole('button').click();
  await page.getByRole('menuitem', { name: 'Archive' }).click();
  await press(page, 'Archive');
  await expect(text(page, 'No routes yet')).toBeVisible();

  await page.getByRole('radio', { name: 'Archived' }).click();
  await row.click();
  await press(page, 'Restore');
  await expect(button(page, 'Archive')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, 'No archived routes')).toBeVisible();
  await page.getByRole('radio', { name: 'In use' }).click();
  await expect(row).toBeVisible();
});

test('the dashboard takes a sick call before the shift, and another in the middle of it', async ({
  server,
  open,
}) => {
  server.clock.set(nightTime('21:00'));
  const { supervisor, ana, ben, rooms, assign } = await createCrew(server);
  const night = await assign(ana);
  const page = await open(supervisor, '/dashboard', { viewport: DESK });
  async function handTo(userName) {
    await pick(page, 'Substitute', userName);
    await press(page, 'Save');
    await expect
      .poll(() => supervisor.api.getAssignment({ params: night }))
      .toMatchObject({ userName });
  }

  await press(page, 'Replace Ana on East wing');
  await handTo('Ben');

  const shift = shiftOf(server, ben);
  await shift.start('20:50');
  await shift.sendScans(shift.arrive(rooms[0], '20:55'));
  await page.getByRole('button', { name: /^101 Ben/ }).click();
  await expect(page.getByRole('dialog', { name: 'Ben' })).toContainText('Arrived 20:55');
  await press(page, 'Record a replacement');
  await handTo('The supervisor');

  await page.getByRole('link', { name: 'Schedule' }).click();
  await page.getByRole('button', { name: 'East wing, Mon, Feb 2, The supervisor' }).click();
  await press(page, 'See the stops');
  await expect(page.getByRole('dialog')).toContainText(/101.*Ben.*Visited.*102.*Not visited yet/);
});
