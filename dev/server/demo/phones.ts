// Stands in for the phones of those who are on shift when the demo starts. Without their heartbeats
// and scans, a demo left open would rightly find them all silent and late.
import { randomUUID } from 'node:crypto';
import { toInstant } from '@ronde/contract';
import {
  MINUTE,
  ownNight,
  SECOND,
  type OwnNight,
  type OwnShift,
  type ScanKind,
} from '@ronde/rules';
import type { Actor, Demo, DemoStep } from './demo';
import { expectedMinutesOf } from './rota';
import { luckOf } from './worked-shift';

interface Phone {
  owner: Actor;
  shiftId: string;
  battery: number;
  placesVersion?: string;
}

function sendHeartbeat({ owner, shiftId, battery }: Phone, resting: boolean): Promise<unknown> {
  return owner.api.sendHeartbeat({
    body: { shiftId, battery, pending: 0, motion: resting ? 'still' : 'moving' },
  });
}

/** Finishes the open room once its time is up, then goes to the next, and home after the last. */
async function carryOn(
  demo: Demo,
  { api }: Actor,
  shift: OwnShift,
  next: OwnNight['nextStop'],
): Promise<unknown> {
  const now = demo.server.clock.now();
  const sentAt = toInstant(now);
  const item = { id: randomUUID(), shiftId: shift.id };
  const open = shift.lastScan?.kind === 'arrive' ? shift.lastScan : null;
  const rooms = Object.values(demo.buildings).flatMap((building) => building.rooms);
  const room = rooms.find(({ id }) => id === (open ?? (next?.skip ? null : next))?.roomId);

  if (!room)
    return api.uploadShiftEvents({
      body: { sentAt, items: [{ ...item, kind: 'end', at: sentAt }] },
    });
  if (open && now < open.at + expectedMinutesOf(room) * MINUTE) return;
  const kind: ScanKind = open ? 'done' : 'arrive';
  const scan = {
    ...item,
    kind,
    roomId: room.id,
    stickerId: room.sticker?.id ?? null,
    scannedAt: sentAt,
  };
  return api.uploadScans({ body: { sentAt, items: [scan] } });
}

async function liveOneMinute(demo: Demo, phone: Phone): Promise<void> {
  const { owner, shiftId } = phone;
  const { work, placesVersion } = await owner.api.getSnapshot({
    query: { placesVersion: phone.placesVersion },
  });
  phone.placesVersion = placesVersion;
  const { activeShift, currentBreak, nextStop } = ownNight(work, {
    userId: owner.id,
    zone: demo.zone,
    now: demo.server.clock.now(),
  });
  if (activeShift?.id !== shiftId) return;
  if (!currentBreak) await carryOn(demo, owner, activeShift, nextStop);
  await sendHeartbeat(phone, currentBreak !== null);
}

export const carryPhones: DemoStep = async (demo) => {
  const { server, people, now } = demo;
  const { staff } = await people.marcus.api.getDashboard();
  const phones = Object.values(people).flatMap((owner) =>
    staff
      .filter(({ userId }) => userId === owner.id)
      .map(({ shiftId }) => ({ owner, shiftId, battery: 15 + 80 * luckOf(owner.displayName) })),
  );
  for (const phone of phones) {
    server.clock.set(now - Math.round((2 + 12 * luckOf(phone.owner.employeeCode)) * MINUTE));
    await sendHeartbeat(phone, false);
  }

  let lastLivedAt = 0;
  async function live(): Promise<void> {
    if (server.clock.now() - lastLivedAt < MINUTE) return;
    lastLivedAt = server.clock.now();
    // One may have been deactivated by whoever is trying the demo.
    await Promise.allSettled(phones.map((phone) => liveOneMinute(demo, phone)));
  }
  server.clock.set(now);
  await live();
  server.afterSkip.add(live);
  const timer = setInterval(() => void live(), 5 * SECOND);
  server.http.server.once('close', () => clearInterval(timer));
};
