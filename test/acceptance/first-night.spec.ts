import { PASSWORD, uniqueTagUid } from '../support/company';
import { fill } from '../support/gestures';
import { button, roomCard, shown, tapTag } from './cleaner';
import { expect, PHONE, setOnline, test } from './fixtures';

test('from an empty organisation to a cleaner on the dashboard, by the screens alone', async ({
  server,
  company,
  open,
}) => {
  test.slow();
  const rooms = ['301', '302', '303'].map((number) => ({ number, tagUid: uniqueTagUid() }));

  await test.step('the admin adds a building, tags its rooms and invites a cleaner', async () => {
    const page = await open(company.admin, '/setup', { viewport: PHONE });
    await button(page, 'Add a building').click();
    await fill(page, 'Name', 'City Hall');
    await button(page, 'Save').click();
    await button(page, 'Add a room').click();
    await fill(page, 'Floor', '3');
    await page.getByRole('radio', { name: 'Carpet' }).click();
    for (const [index, { number, tagUid }] of rooms.entries()) {
      if (index > 0) await button(page, 'Add another room').click();
      await fill(page, 'Room number', number);
      await button(page, 'Save').click();
      await tapTag(page, tagUid);
      await expect(shown(page, tagUid)).toBeVisible();
    }
    await page.goto('./employees');
    await button(page, 'Invite').click();
    await fill(page, 'Name', 'Rosa Quispe');
    await fill(page, 'E-mail', 'rosa@example.com');
    await button(page, 'Send invitation').click();
    await expect.poll(() => server.mailer.sentTo('rosa@example.com')).toHaveLength(1);
  });

  const dashboard = await open(await company.addPerson('supervisor'), '/dashboard');
  await expect(shown(dashboard, 'Nobody is on shift')).toBeVisible();

  await test.step('the cleaner joins by the mailed link, and scans with no signal', async () => {
    const [invitation] = server.mailer.sentTo('rosa@example.com');
    const page = await open(null, /\/app(\/\S+)/.exec(invitation.text)[1]);
    await fill(page, 'New password', PASSWORD);
    await button(page, 'Save and sign in').click();
    await button(page, 'Start shift').click();
    await button(page, 'I understand, start shift').click();
    await expect(shown(dashboard, 'Rosa Quispe')).toBeVisible();

    await setOnline(page, false);
    await button(page, 'Scan').click();
    for (const { number, tagUid } of rooms) {
      await tapTag(page, tagUid);
      await expect(roomCard(page)).toContainText(number);
    }
    await expect(shown(page, 'Offline – 3 pending')).toBeVisible();
    await expect(shown(dashboard, 'No scan yet')).toBeVisible();
    await setOnline(page, true);
  });

  await expect(shown(dashboard, /^303$/)).toBeVisible();
  await expect(dashboard.getByRole('heading', { name: 'City Hall' })).toBeVisible();
});
