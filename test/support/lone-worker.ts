import { createCrew, nightTime } from './night';
import { phoneOf } from './phone';
import { serverForTest } from './vitest-server';

/** Ana and her phone, on a server of their own. Unless `offShift`, she has just scanned room 101. */
export async function loneWorker(time, { inactivityMinutes = 5, offShift = false } = {}) {
  const server = await serverForTest({ now: nightTime(time) });
  const crew = await createCrew(server);
  await crew.admin.api.updateOrganisation({ body: { inactivityMinutes } });
  const phone = await phoneOf(server, crew.ana);
  if (!offShift) {
    await phone.night.startShift();
    await phone.tap(crew.rooms[0]);
  }
  return {
    ...crew,
    server,
    phone,
    until: (later) => phone.travelTo(nightTime(later)),
    monitor: () => phone.account.safety.monitor.getState(),
    isAsked: () => phone.account.safety.monitor.getState().alertAt !== null,
    ownAlerts: () => phone.account.safety.alerts.getState(),
    isAwake: () => phone.client.awake.state.getState(),
    /** As the supervisor sees them. */
    alerts: async () =>
      (await crew.supervisor.api.listAlerts({ query: { about: 'safety' } })).items,
  };
}
