import { randomUUID } from 'node:crypto';
import { hoursInput, toInstant, type TimesheetRow } from '@ronde/contract';
import { addDays, HOUR, localDate, MINUTE, startOfWeek } from '@ronde/rules';
import type { Actor, DemoStep } from './demo';

function minutesAfterEnd({ startAt, endAt }: TimesheetRow, minutes: number): string {
  return toInstant(Date.parse(endAt ?? startAt) + minutes * MINUTE);
}

/** Earlier weeks are approved, and this one has what a pay run usually turns up. */
export const runPayroll: DemoStep = async ({ now, zone, people, server }) => {
  const { marcus, rosa, amadou, linh, karim } = people;
  const today = localDate(zone, now);
  const month = { from: addDays(today, -31), to: today };
  const earlier = { ...month, to: addDays(startOfWeek(today, 1), -1) };

  /** Their latest finished shift up to a date. */
  async function shiftOf({ api }: Actor, to = today): Promise<TimesheetRow> {
    const { items } = await api.listTimesheets({ query: { ...month, to } });
    const shift = items.findLast(
      (row) => row.state === 'ended' && Date.parse(minutesAfterEnd(row, 0)) < now - 12 * HOUR,
    );
    if (!shift) throw new Error('The demo has no finished shift for a pay run.');
    return shift;
  }

  const stayedOn = await shiftOf(rosa, earlier.to);
  const params = { id: stayedOn.shiftId };
  server.clock.set(Date.parse(minutesAfterEnd(stayedOn, 50)));
  await rosa.api.disputeShift({
    params,
    body: { note: 'I pressed End, then stayed 40 minutes for a leak on floor 3.' },
  });
  server.clock.set(Date.parse(minutesAfterEnd(stayedOn, 11 * 60)));
  await marcus.api.correctShift({
    params,
    body: {
      ...hoursInput.parse({
        ...stayedOn,
        reason: 'The security log confirms it. Thank you for staying.',
      }),
      endAt: minutesAfterEnd(stayedOn, 40),
      version: stayedOn.version,
    },
  });

  server.clock.set(now);
  const totals = await marcus.api.getTimesheetTotals({ query: earlier });
  await marcus.api.approveTimesheets({ body: { ...earlier, people: totals.people } });

  await amadou.api.disputeShift({
    params: { id: (await shiftOf(amadou)).shiftId },
    body: { note: 'I was there 20 minutes earlier, waiting for the key at the loading dock.' },
  });

  // A scan that reaches an approved shift sends it back, and one timed after its shift is refused.
  for (const [person, minutes] of [
    [linh, -3],
    [karim, 25],
  ] as const) {
    const shift = await shiftOf(person, earlier.to);
    const { items } = await person.api.listScans({
      query: { from: shift.workDate, to: shift.workDate, limit: 1 },
    });
    const scannedAt = minutesAfterEnd(shift, minutes);
    const late = items.map((scan) => ({ ...scan, id: randomUUID(), kind: 'done', scannedAt }));
    await person.api.uploadScans({ body: { sentAt: toInstant(now), items: late } });
  }
};
