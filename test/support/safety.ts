import { v7 } from 'uuid';
import { eventsOf } from './notifications';

/** An alert's body, as a phone with a right clock sends it now. */
export function alertNow(server, fields) {
  return { id: v7(), type: 'sos', raisedAt: new Date(server.clock.now()).toISOString(), ...fields };
}

export function heartbeat(person, shift, fields) {
  return person.api.sendHeartbeat({
    body: { shiftId: shift.id, motion: 'moving', pending: 0, ...fields },
  });
}

export async function alertsSeenBy(supervisor, about) {
  return (await supervisor.api.listAlerts({ query: { about } })).items;
}

/** The ids of the alerts that this person was notified of. */
export async function alertsToldTo(person) {
  return (await eventsOf(person))
    .filter(({ type }) => type === 'alert')
    .map(({ alertId }) => alertId);
}
