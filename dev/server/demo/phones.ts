// Stands in for the phones of those who are on shift when the demo starts. Without their heartbeats
// and scans, a demo left open would rightly find them all silent and late.
import { randomUUID } from 'node:crypto';
import { toInstant, type Places } from '@ronde/contract';
import {
  MINUTE,
  ownNight,
  SECOND,
  type OwnNight,
  type OwnShift,
  type ScanKind,
} from '@ronde/rules';
import type { DevServer } from '../dev-server';
import type { Actor } from './demo';
import { expectedMinutesOf } from './rota';
import { luckOf } from './worked-shift';

interface Phone {
  owner: Actor;
  battery: number;
  places?: Places | null;
  placesVersion?: string;
}

function sendHeartbeat(
  { owner, battery }: Phone,
  shiftId: string,
  resting: boolean,
): Promise<unknown> {
  return owner.api.sendHeartbeat({
    body: { shiftId, battery, pending: 0, motion: resting ? 'still' : 'moving' },
  });
}

/** Finishes the open room once its time is up, then goes to the next, and home after the last. */
async function carryOn(
  { owner: { api }, places }: Phone,
  now: number,
  shift: OwnShift,
  next: OwnNight['nextStop'],
): Promise<unknown> {
  const sentAt = toInstant(now);
  const item = { id: randomUUID(), shiftId: shift.id };
  const open = shift.lastScan?.kind === 'arrive' ? shift.lastScan : null;
  const room = places?.rooms.find(({ id }) => id === (open ?? (next?.skip ? null : next))?.roomId);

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
    stickerId: places?.stickers.find(({ roomId }) => roomId === room.id)?.id ?? null,
    scannedAt: sentAt,
  };
  return api.uploadScans({ body: { sentAt, items: [scan] } });
}

async function nightOf(phone: Phone, now: number): Promise<OwnNight> {
  const { work, organisation, places, placesVersion } = await phone.owner.api.getSnapshot({
    query: { placesVersion: phone.placesVersion },
  });
  phone.places = places ?? phone.places;
  phone.placesVersion = placesVersion;
  return ownNight(work, { userId: phone.owner.id, zone: organisation.zone, now });
}

async function liveOneMinute(phone: Phone, shiftId: string, now: number): Promise<void> {
  const { activeShift, currentBreak, nextStop } = await nightOf(phone, now);
  if (activeShift?.id !== shiftId) return;
  if (!currentBreak) await carryOn(phone, now, activeShift, nextStop);
  await sendHeartbeat(phone, shiftId, currentBreak !== null);
}

export async function carryPhones(server: DevServer, owners: Actor[], now: number): Promise<void> {
  const onShift: { phone: Phone; shiftId: string }[] = [];
  for (const owner of owners) {
    const phone = { owner, battery: 15 + 80 * luckOf(owner.displayName) };
    server.clock.set(now - Math.round((2 + 12 * luckOf(owner.employeeCode)) * MINUTE));
    const { activeShift } = await nightOf(phone, now);
    if (!activeShift) continue;
    onShift.push({ phone, shiftId: activeShift.id });
    await sendHeartbeat(phone, activeShift.id, false);
  }

  let lastLivedAt = 0;
  async function live(): Promise<void> {
    if (server.clock.now() - lastLivedAt < MINUTE) return;
    lastLivedAt = server.clock.now();
    // One may have been deactivated by whoever is trying the demo.
    await Promise.allSettled(
      onShift.map(({ phone, shiftId }) => liveOneMinute(phone, shiftId, lastLivedAt)),
    );
  }
  server.clock.set(now);
  await live();
  server.afterSkip.add(live);
  const timer = setInterval(() => void live(), 5 * SECOND);
  server.http.server.once('close', () => clearInterval(timer));
}
