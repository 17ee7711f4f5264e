import { press } from '../support/gestures';
import { shiftOf } from '../support/night';
import { alertNow, heartbeat } from '../support/safety';
import { expect, expectAccessible, PHONE, setOnline, test } from './fixtures';

const takeoverOf = (page) => page.getByRole('dialog', { name: 'Safety alert' });

/** Ana is on shift in room 304, and Sam supervises. */
async function night(server, company) {
  const supervisor = await company.addPerson('supervisor', { displayName: 'Sam' });
  const ana = await company.addPerson('employee', { displayName: 'Ana', phone: '+15145550101' });
  const room = await company.addRoom('304');
  const shift = shiftOf(server, ana);
  const now = new Date(server.clock.now()).toISOString();
  await shift.start(now);
  await shift.sendScans(shift.arrive(room, now));
  return { supervisor, ana, shift };
}

/** Answers with a way to ask whether the page is playing its alarm. */
async function listenTo(page) {
  await page.evaluate(() => {
    const { prototype } = globalThis.HTMLMediaElement;
    const { play } = prototype;
    prototype.play = function () {
      globalThis.played = this;
      return play.call(this);
    };
  });
  return () => page.evaluate(() => globalThis.played?.paused === false);
}

test('an SOS takes over any screen, sounds until acknowledged, and is resolved with a note', async ({
  server,
  company,
  open,
}) => {
  const { supervisor, ana } = await night(server, company);
  const desk = await open(supervisor, '/settings');
  const isSounding = await listenTo(desk);
  const phone = await open(ana, '/home');
  await press(phone, 'SOS');

  const takeover = takeoverOf(desk);
  await expect(takeover).toContainText(/SOS from Ana.*304.*1 King St/);
  await expect.poll(isSounding).toBe(true);
  await expectAccessible(desk);
  await press(takeover, 'Acknowledge');
  await expect(takeover).toContainText('You have acknowledged');
  await expect(takeover.getByRole('button', { name: 'Call Ana' })).toBeFocused();
  await expect.poll(isSounding).toBe(false);

  await press(takeover, 'Open the alert');
  await expect(desk.getByRole('table', { name: 'Who was told' })).toContainText(
    /Sam.*Sent.*No number/,
  );
  await press(desk, 'Resolve');
  await desk.getByLabel('Note').fill('Sprained ankle');
  await press(desk.getByRole('dialog'), 'Resolve');
  await expect(desk.getByRole('main')).toContainText(/Sam resolved it.*Sprained ankle/);
  await expectAccessible(desk);
});

test('alerts wait their turn, and one that a colleague takes leaves the screen', async ({
  server,
  company,
  open,
}) => {
  const { supervisor, ana } = await night(server, company);
  await ana.api.raiseAlert({ body: alertNow(server) });
  const { id } = await ana.api.raiseAlert({ body: alertNow(server, { type: 'inactivity' }) });
  const takeover = takeoverOf(await open(supervisor, '/dashboard', { viewport: PHONE }));

  await expect(takeover).toContainText(/SOS from Ana.*1 more alert is waiting/);
  await press(takeover, 'Acknowledge');
  await press(takeover, 'Close');
  await expect(takeover).toContainText('Ana is not responding');
  await company.admin.api.acknowledgeAlert({ params: { id } });
  await expect(takeover).toBeHidden();
});

test('with no connection nobody shows as safe, and a silenced alert comes back', async ({
  server,
  company,
  open,
}) => {
  const { supervisor, ana, shift } = await night(server, company);
  await heartbeat(ana, shift, { battery: 64 });
  const desk = await open(supervisor, '/dashboard');
  const row = desk.getByRole('listitem').filter({ hasText: 'Ana' });
  await expect(row).toContainText(/304.*Moving.*64%/);
  await expectAccessible(desk);

  await setOnline(desk, false);
  await expect(desk.getByRole('alert')).toContainText('Connection lost');
  await expect(desk.getByText('0 pending')).toBeHidden();
  await expect(row).toContainText('Unknown');
  await expect(desk.getByRole('group', { name: 'In danger' })).toContainText('Unknown');

  await ana.api.raiseAlert({ body: alertNow(server) });
  await setOnline(desk, true);
  const takeover = takeoverOf(desk);
  await expect(takeover).toBeVisible();
  await setOnline(desk, false);
  await press(takeover, 'Acknowledge');
  await press(takeover, 'Silence for now');
  await expect(takeover).toBeHidden();
  await setOnline(desk, true);
  await expect(takeover).toBeVisible();
});

test('an admin changes a rule, then proves with a drill that a supervisor is reached', async ({
  company,
  open,
}) => {
  const supervisor = await company.addPerson('supervisor', { displayName: 'Sam' });
  const takeover = takeoverOf(await open(supervisor, '/dashboard', { viewport: PHONE }));
  const desk = await open(company.admin, '/alert-rules');

  await desk.getByRole('button', { name: /^Inactivity/ }).click();
  await desk.getByLabel('Time without motion').fill('4');
  await press(desk, 'Save');
  await expect(desk.getByLabel('Time without motion')).toHaveAttribute('aria-invalid', 'true');
  await desk.getByLabel('Time without motion').fill('5');
  await press(desk, 'Save');
  await expect(desk.getByText('After 5 min without motion')).toBeVisible();

  await press(desk, 'Send a drill');
  await press(desk, 'Send');
  await expect(takeover).toContainText(/Drill sent by Ada Admin.*Nobody is in danger/);
  await press(takeover, 'Acknowledge');
  await expect(desk.getByText('Drill sent by Ada Admin')).toBeVisible();
  await press(desk, 'Back');
  await expect(desk.getByText(/Sam acknowledged it in/)).toBeVisible();
  await expectAccessible(desk);
});

test('a browser that refuses the sound says so, and one click lets it ring', async ({
  server,
  company,
  open,
}) => {
  const { supervisor, ana } = await night(server, company);
  const desk = await open(supervisor, '/dashboard');
  const isSounding = await listenTo(desk);
  await desk.getByRole('heading', { level: 1 }).click();
  await desk.evaluate(() => {
    const { prototype } = globalThis.HTMLMediaElement;
    const { play } = prototype;
    prototype.play = () => {
      prototype.play = play;
      return Promise.reject(new DOMException('No gesture', 'NotAllowedError'));
    };
  });
  await ana.api.raiseAlert({ body: alertNow(server) });

  const warning = takeoverOf(desk).getByText(/sound/i);
  await expect(warning).toBeVisible();
  expect(await isSounding()).toBe(false);
  await warning.click();
  await expect.poll(isSounding).toBe(true);
  await expect(warning).toBeHidden();
});

test('an employee who is told of an alert sees where to go, and can’t acknowledge it', async ({
  server,
  company,
  open,
}) => {
  const { ana } = await night(server, company);
  const colleague = await company.addPerson('employee');
  await company.admin.api.setAlertRule({
    params: { type: 'inactivity' },
    body: { threshold: 15, enabled: true, notifyRoles: ['employee', 'supervisor'] },
  });
  const { id } = await ana.api.raiseAlert({ body: alertNow(server, { type: 'inactivity' }) });
  const phone = await open(colleague, `/alerts/${id}`);
  await expect(phone.getByRole('main')).toContainText(/Ana is not responding.*304.*1 King St/);
  await expectAccessible(phone);
  await expect(phone.getByRole('button', { name: 'Call Ana' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Acknowledge' })).toBeHidden();
});
