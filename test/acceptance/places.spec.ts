import { readFile } from 'node:fs/promises';
import { uniqueTagUid } from '../support/company';
import { filesOf } from '../support/spreadsheets';
import { button, shown, tapTag } from './cleaner';
import { DESK, expect, expectAccessible, PHONE, setOnline, test } from './fixtures';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance check 1: a new room lists the blank tag scanned into it', async ({
  company,
  open,
}) => {
  const page = await open(company.admin, '/buildings', { viewport: PHONE });
  await expect(shown(page, 'No buildings yet')).toBeVisible();
  await button(page, 'Add a building').click();
  await field(page, 'Name').fill('City Hall');
  await button(page, 'Save').click();

  await button(page, 'Add a room').click();
  await field(page, 'Room number').fill('304');
  await field(page, 'Floor').fill('3');
  await page.getByRole('radio', { name: 'Carpet' }).click();
  await button(page, 'Save').click();

  await tapTag(page, '08:11:22:33');
  await expect(shown(page, 'a new random UID at every tap')).toBeVisible();
  await tapTag(page, '04:a1:b2:c3:d4:e5:80');
  await expect(shown(page, '04A1B2C3D4E580')).toBeVisible();
  await expectAccessible(page);
  expect(await filesOf(company.admin).allRooms()).toMatchObject([
    {
      buildingName: 'City Hall',
      floor: '3',
      roomNumber: '304',
      floorCovering: 'carpet',
      stickers: [{ tagUid: '04A1B2C3D4E580' }],
    },
  ]);
});

test('a floor is tagged with no tap on the screen, then activated in three', async ({
  company,
  open,
}) => {
  const { importRooms, allRooms } = filesOf(company.admin);
  await importRooms('Floor,Room\n2,9\n2,10\n2,11\n3,1', {
    building: 'Annex',
    rolloutStatus: 'planned',
  });
  const [first, second] = [uniqueTagUid(), uniqueTagUid()];
  const page = await open(company.admin, '/walk-and-tag', { viewport: PHONE });
  const next = (number) =>
    expect(
      page.getByRole('region', { name: 'Next room' }).getByText(number, { exact: true }),
    ).toBeVisible();
  await page.getByRole('button', { name: 'Floor 2' }).click();

  await next('9');
  await tapTag(page, first);
  await next('10');
  await tapTag(page, first);
  await expect(shown(page, 'already registered to room 9')).toBeVisible();
  await setOnline(page, false);
  await tapTag(page, second);
  await expect(shown(page, 'already registered')).toBeHidden();
  await expect(shown(page, 'Nothing was registered')).toBeVisible();
  await setOnline(page, true);
  await tapTag(page, second);
  await next('11');
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await next('10');
  await button(page, 'Skip this room').click();
  await next('11');
  await tapTag(page, second);
  await expect(shown(page, '1 room still has no sticker.')).toBeVisible();
  await button(page, 'Activate 2 tagged rooms').click();
  await expect(shown(page, '2 rooms activated')).toBeVisible();

  const desk = await open(company.admin, '/buildings', { viewport: DESK });
  await shown(desk, 'Annex').click();
  await desk.getByRole('radio', { name: 'Floor 2' }).click();
  await button(desk, 'Activate floor').click();
  await expect(shown(desk, '1 room activated')).toBeVisible();
  await expectAccessible(desk);
  expect((await allRooms()).map((room) => [room.stickers[0]?.tagUid, room.rolloutStatus])).toEqual([
    [first, 'active'],
    [undefined, 'active'],
    [second, 'active'],
    [undefined, 'planned'],
  ]);
});

test('a file from Excel is put right, previewed, imported and exported', async ({
  company,
  open,
}) => {
  const { allRooms } = filesOf(company.admin);
  const page = await open(company.admin, '/buildings', { viewport: DESK });
  // Loaded afresh, so that the form is asked for before the router is ready.
  await page.goto('./buildings?add=1');
  await field(page, 'Name').fill('Musée');
  await button(page, 'Save').click();
  await expect(shown(page, 'Add them one by one')).toBeVisible();
  await button(page, 'Import rooms').click();
  await expect(button(page, 'Import staff')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import rooms').click();
  const buffer = Buffer.from(
    'Étage;Repère;Nom\r\n1;007;Café\r\n1;007;Café\r\n2;12;Entrée\r\n',
    'latin1',
  );
  await (await chooser).setFiles({ name: 'salles.csv', mimeType: 'text/csv', buffer });

  await expect(shown(page, 'This file is not UTF-8 text.')).toBeVisible();
  await page.getByRole('radio', { name: 'Windows-1252' }).click();
  await expect(field(page, 'Building for every row')).toHaveValue('Musée');
  await field(page, 'Building for every row').clear();
  await button(page, 'Preview').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await field(page, 'Building for every row').fill('Musée');
  await page.getByRole('button', { name: 'Room number' }).click();
  await page.getByRole('radio', { name: 'Repère' }).click();
  await button(page, 'Preview').click();

  await expect(page.getByRole('radio', { name: '2 new' })).toBeVisible();
  await expect(shown(page, 'This repeats row 2.')).toBeVisible();
  await expectAccessible(page);
  expect(await allRooms()).toEqual([]);
  await button(page, 'Confirm import').click();
  await expect(shown(page, 'Import finished')).toBeVisible();

  await button(page, 'Back').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV: Rooms').click();
  expect((await download).suggestedFilename()).toBe('rooms.csv');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Musée,1,007,Café,Other,,,Planned',
  );
});

test('a covered list draws no more rows, and comes back where it was', async ({
  company,
  open,
}) => {
  const rooms = Array.from({ length: 100 }, (_, index) => `1,${100 + index}`);
  await filesOf(company.admin).importRooms(`Floor,Room\n${rooms.join('\n')}`, {
    building: 'Annex',
  });
  const page = await open(company.admin, '/buildings');
  await shown(page, 'Annex').click();
  await page.getByRole('row', { name: 'Room 100' }).hover();
  await page.mouse.wheel(0, 10_000);
  const lastRoom = page.getByRole('row', { name: 'Room 199' });
  await lastRoom.click();

  await expect(page.getByRole('heading', { name: 'Room 199' })).toBeVisible();
  expect(await page.getByRole('row', { includeHidden: true }).count()).toBeLessThan(50);
  await button(page, 'Back').click();
  await expect(lastRoom).toBeInViewport();
});
