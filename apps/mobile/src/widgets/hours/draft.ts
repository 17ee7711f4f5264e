// A correction as it is typed: clock times, from which the dates follow.
import {
  date,
  hoursInput,
  id,
  timeOfDay,
  toInstant,
  type HoursInput,
  type ShiftHours,
} from '@ronde/contract';
import {
  BREAK_MINUTES,
  instantInShift,
  instantNear,
  localInstant,
  typedTimeOf,
  type ShiftCorrection,
  type TypedTime,
  type Zone,
} from '@ronde/rules';
import { z } from 'zod';

const typedTime = z.object({ time: timeOfDay, repeated: z.boolean() });
const span = z.object({ start: typedTime, end: typedTime });
const breakLength = z.literal(BREAK_MINUTES);

export const draftSchema = span.extend({
  userId: id,
  date,
  breaks: z.array(span.extend({ minutes: breakLength })),
  reason: hoursInput.shape.reason,
});
export type Draft = z.output<typeof draftSchema>;

export const BLANK: TypedTime = { time: '', repeated: false };

export function draftOf(zone: Zone, shift: ShiftHours): Omit<Draft, 'reason'> {
  const typed = (at: string): TypedTime => typedTimeOf(zone, Date.parse(at));
  return {
    userId: shift.userId,
    date: shift.workDate,
    start: typed(shift.startAt),
    end: shift.state === 'ended' && shift.endAt ? typed(shift.endAt) : BLANK,
    breaks: shift.breaks
      .filter(({ startAt, endAt }) => startAt < endAt)
      .map(({ startAt, endAt, minutes }) => ({
        start: typed(startAt),
        end: typed(endAt),
        minutes: breakLength.parse(minutes),
      })),
  };
}

/** Undefined for a time that is not fully typed yet. */
export interface Instants {
  startAt: number | undefined;
  endAt: number | undefined;
}

type Reading = Instants & { breaks: (Instants & { minutes: number })[] };

/** The instants that a draft stands for. A time left as the phone had it keeps its seconds. */
export function readDraft(zone: Zone, draft: Draft, shift?: ShiftHours): Reading {
  const isTyped = (time: TypedTime): boolean => typedTime.safeParse(time).success;
  const exact = (instants: (string | null | undefined)[]): number[] =>
    instants.flatMap((at) => (at ? Date.parse(at) : []));

  const began = exact([shift?.startAt]);
  const startAt =
    draft.date && isTyped(draft.start)
      ? instantNear(
          zone,
          draft.start,
          began[0] ?? localInstant(zone, draft.date, draft.start.time),
          began,
        )
      : undefined;
  const later = (time: TypedTime, kept: (string | null | undefined)[] = []): number | undefined =>
    startAt !== undefined && isTyped(time)
      ? instantInShift(zone, time, startAt, [...exact(kept), startAt])
      : undefined;

  return {
    startAt,
    endAt: later(draft.end, [shift?.endAt, shift?.endPressedAt, shift?.lastScanAt]),
    breaks: draft.breaks.map(({ start, end, minutes }) => ({
      startAt: later(
        start,
        shift?.breaks.map((taken) => taken.startAt),
      ),
      endAt: later(
        end,
        shift?.breaks.map((taken) => taken.endAt),
      ),
      minutes,
    })),
  };
}

export function isComplete(reading: Reading): reading is ShiftCorrection {
  return [reading, ...reading.breaks].every(
    ({ startAt, endAt }) => startAt !== undefined && endAt !== undefined,
  );
}

export function toHoursInput({ breaks, ...shift }: Reading, reason: string): HoursInput {
  const spell = ({ startAt, endAt }: Instants): object => ({
    startAt: toInstant(startAt ?? null),
    endAt: toInstant(endAt ?? null),
  });
  return hoursInput.parse({
    ...spell(shift),
    breaks: breaks.map((taken) => ({ ...taken, ...spell(taken) })),
    reason,
  });
}
