import { randomUUID } from 'node:crypto';
import { toInstant } from '@ronde/contract';
import { addDays, DAY, localDate, MINUTE, SECOND } from '@ronde/rules';
import type { Actor, Demo, DemoStep } from './demo';

interface Incident {
  person: Actor;
  type: 'sos' | 'inactivity';
  daysAgo: number;
  saidOk?: boolean;
  responder: Actor;
  note: string;
}

async function handle(
  { server: { clock } }: Demo,
  id: string,
  { api }: Actor,
  note: string,
): Promise<void> {
  clock.set(clock.now() + 40 * SECOND);
  await api.acknowledgeAlert({ params: { id } });
  clock.set(clock.now() + 9 * MINUTE);
  await api.resolveAlert({ params: { id }, body: { note } });
}

/** Raises it in a room that the person really was in, on a night they really worked. */
async function relive(
  demo: Demo,
  { person, type, daysAgo, saidOk, responder, note }: Incident,
): Promise<void> {
  const from = addDays(localDate(demo.zone, demo.now), -daysAgo);
  const { items } = await person.api.listScans({
    query: { from, to: addDays(from, 2), limit: 20 },
  });
  const scan = items.findLast(({ kind }) => kind === 'arrive');
  if (!scan) return;
  const at = Date.parse(scan.scannedAt) + 3 * MINUTE;
  const body = {
    id: randomUUID(),
    type,
    raisedAt: toInstant(at),
    lastRoomId: scan.roomId,
    lastRoomAt: scan.scannedAt,
  };
  demo.server.clock.set(at);
  await person.api.raiseAlert({ body });
  if (saidOk) await person.api.raiseAlert({ body: { ...body, okAt: toInstant(at + 25 * SECOND) } });
  await handle(demo, body.id, responder, note);
}

export const recallAlerts: DemoStep = async (demo) => {
  const { helene, marcus, josee, amadou, linh, fabienne } = demo.people;
  demo.server.clock.set(demo.now - 26 * DAY);
  await handle(demo, (await helene.api.startDrill()).id, marcus, 'It woke me. The SMS came too.');

  const incidents: Incident[] = [
    {
      person: linh,
      type: 'inactivity',
      daysAgo: 19,
      responder: josee,
      note: 'Called Linh. The phone had been left on the cart.',
    },
    {
      person: fabienne,
      type: 'inactivity',
      daysAgo: 11,
      saidOk: true,
      responder: marcus,
      note: 'She did not hear the countdown over the floor polisher.',
    },
    {
      person: amadou,
      type: 'sos',
      daysAgo: 4,
      responder: marcus,
      note: 'Slipped on a wet floor and sprained a wrist. Security gave first aid, and he chose to finish the night.',
    },
  ];
  for (const incident of incidents) await relive(demo, incident);
};
