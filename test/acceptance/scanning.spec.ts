import { MINUTE, SECOND } from '@ronde/rules';
import { createCrew } from '../support/night';
import { button, roomCard, shown, tapTag } from './cleaner';
import { DESK, expect, expectAccessible, setOnline, test } from './fixtures';

const around = { query: { from: '2026-02-01', to: '2026-02-04' } };
const scansOf = async ({ api }) => (await api.listScans(around)).items;
const shiftsOf = async ({ api }) => (await api.listShifts(around)).items;

async function openScanOnShift(open, cleaner, options?) {
  const page = await open(cleaner, '/home', options);
  await button(page, 'Start shift').click();
  await expect.poll(() => shiftsOf(cleaner)).toMatchObject([{ state: 'active' }]);
  await button(page, 'Scan').click();
  return page;
}

test('acceptance check 2: a scan shows the room card, and is stored with the employee’s code', async ({
  company,
  open,
}) => {
  const room = await company.addRoom('304', { floor: '3', floorCovering: 'carpet' });
  const cleaner = await company.addPerson('employee', { employeeCode: 'ANA001' });
  const page = await openScanOnShift(open, cleaner);
  await tapTag(page, room.sticker.tagUid);

  for (const fact of ['Main Hall', 'Floor 3', '304', 'Carpet'])
    await expect(roomCard(page)).toContainText(fact);
  await expect(page.getByRole('radio', { name: 'Arrive' })).toBeChecked();
  await expect
    .poll(() => scansOf(company.admin))
    .toMatchObject([{ employeeCode: 'ANA001', stickerId: room.sticker.id, kind: 'arrive' }]);
  await expectAccessible(page);
});

test('acceptance check 3: with no shift, a scan says to start one and stores nothing', async ({
  company,
  open,
}) => {
  const [early, later] = await company.addRooms('101', '102');
  const cleaner = await company.addPerson();
  const page = await open(cleaner, '/home');
  await button(page, 'Scan').click();
  await tapTag(page, early.sticker.tagUid);
  await expect(shown(page, 'Start shift first.')).toBeVisible();

  // Uploads keep their order, so once a later scan is in, the first would have been too.
  await button(page, 'Start shift').click();
  await expect(shown(page, 'Hold the phone to the sticker')).toBeVisible();
  await tapTag(page, later.sticker.tagUid);
  await expect.poll(() => scansOf(cleaner)).toMatchObject([{ roomId: later.id }]);
});

test('acceptance check 4: an unknown tag is not registered', async ({ company, open }) => {
  await company.addRoom('101');
  const cleaner = await company.addPerson();
  const page = await openScanOnShift(open, cleaner, { panel: 'open', viewport: DESK });
  await button(page, 'Unknown tag').click();
  await expect(shown(page, 'Sticker not registered.')).toBeVisible();
  await button(page, 'Failed read').click();
  await expect(shown(page, 'Could not read, try again')).toBeVisible();
  expect(await scansOf(cleaner)).toEqual([]);
});

test('acceptance check 5: three scans in airplane mode arrive with their original times', async ({
  company,
  open,
  advance,
}) => {
  const rooms = await company.addRooms('101', '102', '103');
  const cleaner = await company.addPerson();
  const page = await openScanOnShift(open, cleaner);
  await expect(shown(page, 'Hold the phone to the sticker')).toBeVisible();
  await page.context().setOffline(true);
  const times = [];
  for (const { sticker, roomNumber } of rooms) {
    await tapTag(page, sticker.tagUid);
    times.push(await page.evaluate(() => Date.now()));
    await expect(roomCard(page)).toContainText(roomNumber);
    await advance(3 * MINUTE);
  }
  await expect(shown(page, 'Offline – 3 pending')).toBeVisible();
  expect(await scansOf(cleaner)).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, 'Online – 0 pending')).toBeVisible();
  const scans = await scansOf(cleaner);
  expect(scans.map(({ roomId }) => roomId)).toEqual(rooms.map(({ id }) => id));
  for (const [index, { scannedAt }] of scans.entries()) {
    expect(Math.abs(Date.parse(scannedAt) - times[index])).toBeLessThan(10 * SECOND);
  }
});

test('a route is worked offline, without NFC, and outlives a reload', async ({ server, open }) => {
  const { ana, rooms, assign } = await createCrew(server);
  // Planned so widely that it holds a shift started at any hour of the test's day.
  const assignment = await assign(ana, { plannedStart: '03:00', plannedEnd: '02:00' });
  const page = await openScanOnShift(open, ana);
  await setOnline(page, false);
  await tapTag(page, rooms[0].sticker.tagUid);
  await page.getByRole('radio', { name: 'Task done' }).click();
  await button(page, "Can't clean").click();
  await button(page, 'Locked').click();

  await page.evaluate(() => globalThis.standIns.nfc.reader.setState({ status: 'off' }));
  await expect(button(page, /NFC is off.*Open settings/)).toBeVisible();
  await button(page, 'Pick a room').click();
  await page.getByRole('radio', { name: '103' }).click();
  await expect(roomCard(page)).toContainText('Manual scan');

  await button(page, 'Back').click();
  await expect(shown(page, '2 / 4')).toBeVisible();
  await button(page, 'Break').click();
  await button(page, '15 min').click();
  await expect(shown(page, '15 min left')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'End shift').click();
  await button(page.getByRole('dialog').or(page.getByRole('alertdialog')), 'End shift').click();
  await button(page, 'Offline – 6 pending').click();
  await expect(shown(page, 'End of shift')).toBeVisible();
  await expectAccessible(page);

  await page.goto('./route');
  await expect(shown(page, 'Not cleaned: locked')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => shiftsOf(ana)).toMatchObject([{ state: 'ended' }]);
  expect(await ana.api.getAssignment({ params: assignment })).toMatchObject({
    progress: { visited: 2, verified: 1, percent: 50 },
    stops: [{}, { skip: { reason: 'locked' } }, {}, {}],
  });
});
