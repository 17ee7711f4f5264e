import { HOUR, MINUTE, SECOND } from '@ronde/rules';
import { describe, expect, it } from 'vitest';
import { loneWorker } from '../support/lone-worker';
import { nightTime } from '../support/night';
import { phoneOf } from '../support/phone';

async function stillFrom(time, options) {
  const worker = await loneWorker(time, options);
  worker.phone.motion.mode = 'still';
  return worker;
}

describe('the countdown, set to 5 minutes and still from 01:00', () => {
  it('begins at 01:05:00, and a tap at 01:05:59 raises nothing', async () => {
    const { phone, until, isAsked, monitor, alerts } = await stillFrom('01:00');
    await until('01:04:59');
    expect([monitor().protection, isAsked()]).toEqual(['still', false]);
    await until('01:05:00');
    expect(isAsked()).toBe(true);
    await until('01:05:59');
    phone.account.safety.confirmOk();
    await until('01:10:58');
    expect([isAsked(), await alerts()]).toEqual([false, []]);
    await until('01:10:59');
    expect(isAsked()).toBe(true);
  });

  it('raises an alert with the last room at 01:06:00, and still one at 02:00', async () => {
    const { phone, rooms, until, isAsked, alerts } = await stillFrom('01:00');
    await until('01:05:59');
    expect(await alerts()).toEqual([]);
    await until('01:06:00');
    const alert = {
      type: 'inactivity',
      raisedAt: nightTime('01:06:00'),
      lastRoomId: rooms[0].id,
      lastRoomAt: nightTime('01:00'),
      sensorSilent: false,
    };
    expect(await alerts()).toMatchObject([alert]);
    await phone.restart();
    await until('02:00');
    expect([isAsked(), await alerts()]).toMatchObject([false, [alert]]);
  });

  it('is stopped by no motion, touch, scan or break', async () => {
    const { phone, rooms, until, monitor, alerts } = await stillFrom('01:00');
    await until('01:05:10');
    phone.motion.mode = 'moving';
    phone.account.safety.touch();
    await phone.tap(rooms[1]);
    phone.night.startBreak(15);
    await until('01:05:50');
    expect(monitor().protection).toBe('still');
    await until('01:06');
    expect(await alerts()).toHaveLength(1);
  });

  it('does not take its own vibration for the end of the spell', async () => {
    const { phone, until, alerts } = await stillFrom('01:00');
    await until('01:05');
    phone.motion.mode = 'moving';
    await until('01:06');
    phone.motion.mode = 'still';
    await until('01:15');
    expect(await alerts()).toHaveLength(1);
  });

  it('raises a second alert for a second spell', async () => {
    const { phone, until, alerts } = await stillFrom('01:00');
    await until('01:07');
    phone.motion.mode = 'moving';
    await until('01:08');
    phone.motion.mode = 'still';
    await until('01:15');
    expect(await alerts()).toHaveLength(2);
  });

  it('keeps both deadlines through restarts', async () => {
    const { phone, until, isAsked, alerts } = await stillFrom('01:00');
    await until('01:03');
    await phone.restart();
    await until('01:05:30');
    await phone.restart();
    expect(isAsked()).toBe(true);
    await until('01:06');
    expect(await alerts()).toMatchObject([{ raisedAt: nightTime('01:06') }]);
  });

  it.each([
    ['asks first if it died before the countdown', '01:04', { asked: true, alerts: 0 }],
    ['alerts at once if it died during the countdown', '01:05:30', { asked: false, alerts: 1 }],
  ])('when the app is back at 01:10, %s', async (_, diesAt, expected) => {
    const { server, phone, until, isAsked, alerts } = await stillFrom('01:00');
    await until(diesAt);
    phone.kill();
    await server.travelTo(nightTime('01:10'));
    await phone.restart();
    expect({ asked: isAsked(), alerts: (await alerts()).length }).toEqual(expected);
  });

  it.each([
    ['forward', 2 * HOUR, true],
    ['back', -2 * HOUR, true],
    ['forward with no signal', 2 * HOUR, false],
    ['back with no signal', -2 * HOUR, false],
  ])('is neither fired nor delayed by a clock set %s', async (_, error, online) => {
    const { phone, until, isAsked, ownAlerts, alerts } = await stillFrom('01:00');
    await phone.setOnline(online);
    await until('01:02:10');
    phone.clock.setError(error);
    await until('01:04:59');
    expect(isAsked()).toBe(false);
    await until('01:05:20');
    phone.clock.setError(2 * error);
    await until('01:05:59');
    expect([isAsked(), ownAlerts().alerts]).toEqual([true, []]);
    await until('01:06');
    await phone.setOnline(true);
    expect(await alerts()).toMatchObject([{ raisedAt: nightTime('01:06') }]);
  });

  it('gives way to an SOS', async () => {
    const { phone, until, isAsked, alerts } = await stillFrom('01:00');
    await until('01:05:10');
    phone.account.safety.raiseSos();
    await until('01:07');
    expect([isAsked(), await alerts()]).toMatchObject([false, [{ type: 'sos' }]]);
  });
});

describe('the inactivity clock', () => {
  it.each([
    ['a touch', ({ phone }) => phone.account.safety.touch()],
    ['a scan', ({ phone, rooms }) => phone.tap(rooms[1])],
  ])('is restarted by %s', async (_, act) => {
    const worker = await stillFrom('01:00');
    await worker.until('01:04');
    await act(worker);
    expect(worker.monitor().askAt).toBe(Date.parse(nightTime('01:09')));
  });

  it('runs on with no samples, and the alert says that the sensor was silent', async () => {
    const { phone, until, monitor, alerts } = await loneWorker('00:50');
    await until('01:00');
    expect(monitor().protection).toBe('moving');
    phone.motion.mode = 'silent';
    await until('01:00:15');
    expect(monitor().protection).toBe('not_monitored');
    expect(phone.network.requests.at(-1).body).toMatchObject({ motion: 'not_monitored' });
    await until('01:06');
    expect(await alerts()).toMatchObject([{ type: 'inactivity', sensorSilent: true }]);
  });

  it('is paused by a 30 minute break from 02:00 until 02:30, and no longer', async () => {
    const { phone, until, isAsked, alerts } = await stillFrom('02:00', { inactivityMinutes: 15 });
    phone.night.startBreak(30);
    await until('02:16');
    expect([isAsked(), await alerts()]).toEqual([false, []]);
    await until('02:29:59');
    expect(isAsked()).toBe(false);
    await until('02:30');
    expect(isAsked()).toBe(true);
    await until('02:31');
    expect(await alerts()).toMatchObject([{ raisedAt: nightTime('02:31') }]);
  });

  it('asks nothing while the inactivity rule is switched off', async () => {
    const { phone, admin, until, isAsked } = await stillFrom('01:00');
    const body = { threshold: 5, notifyRoles: ['supervisor'], enabled: false };
    await admin.api.setAlertRule({ params: { type: 'inactivity' }, body });
    await phone.account.refresh();
    await until('01:05:30');
    expect([phone.motion.isSampled(), isAsked()]).toEqual([false, false]);
  });

  it('samples only on shift, with the module on', async () => {
    const { phone, admin, until, isAsked } = await stillFrom('01:00', { offShift: true });
    const switchTo = async (enabledModules) => {
      await admin.api.updateOrganisation({ body: { enabledModules } });
      await phone.account.refresh();
    };
    expect(phone.motion.isSampled()).toBe(false);
    await phone.night.startShift();
    expect(phone.motion.isSampled()).toBe(true);
    await switchTo([]);
    await until('01:10');
    expect([phone.motion.isSampled(), isAsked()]).toEqual([false, false]);
    await switchTo(['inactivity']);
    expect([phone.motion.isSampled(), isAsked()]).toEqual([true, false]);
    phone.night.endShift();
    expect(phone.motion.isSampled()).toBe(false);
  });

  it('stops on a device opened mid-shift, while the one that is carried moves', async () => {
    const { server, ana, until, alerts } = await loneWorker('01:00');
    await until('01:02');
    const desk = await phoneOf(server, ana);
    desk.motion.mode = 'silent';
    await until('01:12');
    expect([await alerts(), desk.account.safety.duty.getState().elsewhere]).toEqual([[], true]);
  });

  it('stops on a browser that starts the shift and a break, while the phone moves', async () => {
    const { server, ana, phone, until } = await loneWorker('01:00', { offShift: true });
    const desk = await phoneOf(server, ana);
    async function watchersAt(time) {
      await until(time);
      await desk.settle();
      await phone.account.refresh();
      return [desk, phone].map(({ account }) => account.safety.monitor.getState().askAt !== null);
    }
    await desk.night.startShift();
    await watchersAt('01:00');
    expect(await watchersAt('01:02')).toEqual([false, true]);
    phone.motion.mode = 'still';
    await until('01:02:30');
    desk.night.startBreak(15);
    expect(await watchersAt('01:02:30')).toEqual([false, true]);
  });

  it('goes on, across a restart, on the phone that scanned, however another device moves', async () => {
    const { server, ana, phone, until, alerts } = await stillFrom('01:00');
    await phoneOf(server, ana);
    await until('01:02');
    await phone.restart();
    await until('01:06');
    expect(await alerts()).toMatchObject([{ type: 'inactivity' }]);
  });

  it('stops on a device left at the desk once another scans, until it is carried', async () => {
    const { server, ana, rooms, phone: desk, until, monitor, alerts } = await stillFrom('01:00');
    const carried = await phoneOf(server, ana);
    await until('01:01:30');
    await carried.tap(rooms[1]);
    await until('01:03');
    desk.network.requests.length = 0;
    await desk.restart();
    await until('01:12');
    expect(await alerts()).toEqual([]);
    expect(desk.network.requests.map(({ path }) => path)).not.toContain('/heartbeats');

    desk.motion.mode = 'moving';
    await until('01:13');
    expect(monitor()).toMatchObject({ protection: 'moving', askAt: expect.any(Number) });
  });
});

describe('the pocket test', () => {
  it.each([
    ['passed', { locked: true, silentFor: 0 }],
    ['passed', { locked: true, silentFor: 4 * SECOND }],
    ['interrupted', { locked: true, silentFor: 30 * SECOND }],
    ['silent', { locked: true, silentFor: 2 * MINUTE }],
    ['not_locked', { locked: false, silentFor: 0 }],
  ])('says %s for %o', async (verdict, { locked, silentFor }) => {
    const { phone, isAwake } = await loneWorker('21:00', { offShift: true });
    const reports = [];
    phone.client.startPocketTest((report) => reports.push(report));
    expect(isAwake()).toBe(true);
    phone.client.setForeground(!locked);
    await phone.advance(2 * MINUTE - silentFor);
    phone.motion.mode = 'silent';
    await phone.advance(silentFor);
    expect(reports).toMatchObject([{ verdict }]);
    expect([isAwake(), phone.motion.isSampled()]).toEqual([false, false]);
  });
});
