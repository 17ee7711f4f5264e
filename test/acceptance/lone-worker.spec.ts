import { MINUTE, SECOND } from '@ronde/rules';
import { button } from '../support/gestures';
import { expect, expectAccessible, setOnline, test } from './fixtures';

const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });
const question = (page) => page.getByRole('heading', { name: 'Are you OK?' });
const setMotion = (page, mode) =>
  page.evaluate((mode) => globalThis.standIns.motion.mode.setState(mode), mode);
const alertsOf = async ({ admin }) => (await admin.api.listAlerts({ query: {} })).items;

async function startShift(company, open) {
  await company.admin.api.updateOrganisation({ body: { inactivityMinutes: 5 } });
  const page = await open(await company.addPerson('employee', { displayName: 'Ana' }), '/home');
  await button(page, 'Start shift').click();
  await expect(button(page, 'End shift')).toBeVisible();
  return page;
}

test('acceptance check 6: an ignored countdown reaches a supervisor, with the last room', async ({
  company,
  open,
  advance,
}) => {
  const { sticker } = await company.addRoom('304');
  const desk = await open(await company.addPerson('supervisor'), '/dashboard');
  const phone = await startShift(company, open);
  await setMotion(phone, 'still');
  await button(phone, 'Scan').click();
  await expect(phone.getByRole('heading', { name: 'Scan', level: 1 })).toBeVisible();
  await phone.evaluate((uid) => globalThis.standIns.nfc.tap(uid), sticker.tagUid);
  await expect(text(phone, '304')).toBeVisible();

  await advance(4 * MINUTE, MINUTE);
  await expect(question(phone)).toBeHidden();
  await advance(MINUTE);
  await expect(question(phone)).toBeVisible();
  expect(await alertsOf(company)).toEqual([]);
  await advance(MINUTE, 5 * SECOND);

  await expect(text(phone, 'Sent')).toBeVisible();
  await expect(desk.getByRole('dialog')).toContainText('Ana');
  await expect(desk.getByRole('dialog')).toContainText('304');
  expect(await alertsOf(company)).toMatchObject([{ type: 'inactivity', sensorSilent: false }]);
  await button(desk.getByRole('dialog'), 'Acknowledge').click();
  await expect(text(phone, 'The supervisor has acknowledged')).toBeVisible();
});

test('acceptance check 7: I’m OK stops the countdown, and no alert is created', async ({
  company,
  open,
  advance,
}) => {
  const phone = await startShift(company, open);
  await setMotion(phone, 'still');
  await advance(5 * MINUTE + 10 * SECOND);
  await expect(question(phone)).toBeVisible();
  await expectAccessible(phone);

  await phone.keyboard.press('Escape');
  await phone.reload();
  await button(phone, "I'm OK").click();
  await expect(question(phone)).toBeHidden();
  await advance(2 * MINUTE, 30 * SECOND);
  await expect(text(phone, 'Moving')).toBeVisible();
  expect(await alertsOf(company)).toEqual([]);
});

test('an SOS with no signal offers the emergency call, and only a hold withdraws it', async ({
  company,
  open,
  advance,
}) => {
  const phone = await open(await company.addPerson(), '/home');
  await setOnline(phone, false);
  await button(phone, 'SOS').click();
  await expect(text(phone, 'Not sent')).toBeVisible();
  await expect(button(phone, 'Call emergency services')).toBeHidden();
  await advance(3 * MINUTE);
  await expect(button(phone, 'Call emergency services')).toBeVisible();
  await expectAccessible(phone);

  const okNow = phone.getByRole('button', { name: "I'm OK now" });
  await okNow.click();
  await expect(okNow).toContainText('Hold until the bar is full');
  await setOnline(phone, true);
  await expect(text(phone, 'Sent')).toBeVisible();
  expect(await alertsOf(company)).toMatchObject([{ type: 'sos', okAt: null }]);

  const withdrawn = { state: 'open', okAt: expect.any(String) };
  await okNow.hover();
  await phone.mouse.down();
  await expect.poll(() => alertsOf(company)).toMatchObject([withdrawn]);
  await phone.mouse.up();

  await button(phone, 'SOS').press('Enter');
  await okNow.press('Enter');
  await expect.poll(() => alertsOf(company)).toMatchObject([withdrawn, withdrawn]);
});

test('SOS is one tap over a sheet and over a question', async ({ company, open }) => {
  const phone = await startShift(company, open);
  for (const [index, opener] of ['Break', 'End shift'].entries()) {
    await button(phone, opener).click();
    await button(phone.getByRole('dialog'), 'SOS').click();
    await expect(text(phone, 'Sent')).toBeVisible();
    expect(await alertsOf(company)).toHaveLength(index + 1);
    await phone.getByRole('button', { name: "I'm OK now" }).press('Enter');
    await phone.reload();
  }
});

test('a browser says that it is not monitoring until its own sensor reports', async ({
  company,
  open,
  advance,
}) => {
  const phone = await startShift(company, open);
  await setMotion(phone, 'real');
  await advance(15 * SECOND);
  await expect(text(phone, 'Not monitored')).toBeVisible();

  await phone.evaluate(() => {
    // In m/s²: 0.3 would be motion if it were taken for g.
    let x = 0.3;
    setInterval(() => {
      const accelerationIncludingGravity = { x: (x = -x), y: 0, z: 9.8 };
      dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }));
    }, 100);
  });
  await advance(10 * SECOND, SECOND / 2);
  await expect(text(phone, 'Still')).toBeVisible();
});
