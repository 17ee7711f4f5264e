import { MAX_UPLOAD_ITEMS, toInstant } from '@ronde/contract';
import {
  addDays,
  datesBetween,
  daysBetween,
  groupBy,
  HOUR,
  localDate,
  localInstant,
  localTime,
  SECOND,
  weekdayOf,
} from '@ronde/rules';
import type { Actor, Demo, DemoRoom, DemoStep } from './demo';
import { expectedMinutesOf, POSTS, STORM_ROUND, type Post } from './rota';
import { luckOf, workShift, type Mishap } from './worked-shift';

const PAST_NIGHTS = 30;
const QUARTER_HOUR = HOUR / 4;

/** What went wrong on each of these people's last night but one. */
const MISHAPS: Partial<Record<Post['holder'], Mishap>> = {
  rejean: 'forgot_end',
  oksana: 'long_break',
  joao: 'wrong_clock',
  harpreet: 'swept_route',
};

type Round = Post & { routeId: string; rooms: DemoRoom[] };

interface Night {
  round: Round;
  date: string;
  startAt: number;
  substitute?: Actor;
  mishap?: Mishap;
}

const endOf = ({ round, startAt }: Night): number => startAt + round.hours * HOUR;

function nightOn({ zone }: Demo, round: Round, date: string): Night {
  return { round, date, startAt: localInstant(zone, date, round.plannedStart) };
}

function postingOf(
  { zone, people }: Demo,
  night: Night,
): Record<'routeId' | 'userId' | 'plannedStart' | 'plannedEnd', string> {
  return {
    routeId: night.round.routeId,
    userId: people[night.round.holder].id,
    plannedStart: localTime(zone, night.startAt),
    plannedEnd: localTime(zone, endOf(night)),
  };
}

async function createRound({ buildings, people }: Demo, post: Post): Promise<Round> {
  const rooms = buildings[post.building].rooms.filter(post.covers);
  const stops = rooms.map((room, index) => ({
    roomId: room.id,
    order: index + 1,
    expectedMinutes: expectedMinutesOf(room),
  }));
  const { id } = await people.marcus.api.createRoute({
    body: { name: post.name, weekdays: post.weekdays, stops },
  });
  return {
    ...post,
    routeId: id,
    rooms: rooms.filter(({ rolloutStatus }) => rolloutStatus === 'active'),
  };
}

/** A route's nights up to now. Whatever the hour, several people are in the middle of one. */
function nightsOf(demo: Demo, round: Round): Night[] {
  const { now, zone, people } = demo;
  const today = localDate(zone, now);
  const nights = datesBetween(addDays(today, -PAST_NIGHTS), today)
    .filter((date) => round.weekdays.includes(weekdayOf(date)))
    .map((date) => nightOn(demo, round, date))
    .filter(({ startAt }) => startAt <= now);
  const longOver = nights.filter((night) => endOf(night) < now - 3 * HOUR);

  for (const night of longOver.slice(0, -2)) {
    // One absence a date at most, so that a substitute is never in two places.
    const absent = POSTS[Math.floor(luckOf(night.date) * 2 * POSTS.length)];
    // Fabienne misses no night, so that every whole week shows overtime.
    if (absent?.holder !== round.holder || round.holder === 'fabienne') continue;
    night.substitute = daysBetween(night.date, today) % 2 ? people.selam : people.danilo;
  }
  const unlucky = longOver.at(-2);
  if (unlucky) unlucky.mishap = MISHAPS[round.holder];

  // Rosa's night is left for whoever tries the demo.
  if (round.holder === 'rosa') return [...longOver, nightOn(demo, round, today)];
  const underWay = nights.some(
    (night) => now > night.startAt + QUARTER_HOUR && now < endOf(night) - HOUR,
  );
  if (underWay || round.calledInHoursAgo === undefined) return nights;

  const startAt = Math.floor((now - round.calledInHoursAgo * HOUR) / QUARTER_HOUR) * QUARTER_HOUR;
  const date = localDate(zone, startAt);
  const before = nights.filter((night) => night.date < date && endOf(night) < startAt - HOUR);
  return [...before, { round, date, startAt }];
}

async function cover({ people }: Demo, { round, date, substitute }: Night): Promise<void> {
  if (!substitute) return;
  await people.marcus.api.createReplacement({
    body: {
      routeId: round.routeId,
      date,
      absentUserId: people[round.holder].id,
      substituteUserId: substitute.id,
      reason: luckOf(date + round.name) < 0.6 ? 'Called in sick' : 'Family appointment',
    },
  });
}

async function uploadWork({ now, people, server }: Demo, nights: Night[]): Promise<void> {
  for (const [{ api }, own] of groupBy(
    nights,
    (night) => night.substitute ?? people[night.round.holder],
  )) {
    const shifts = own.map(({ round, date, startAt, mishap }) =>
      workShift({ ...round, seed: round.name + date, plannedStartAt: startAt, mishap }, now),
    );
    const queues = [
      [api.uploadShiftEvents, shifts.flatMap(({ events }) => events)],
      [api.uploadScans, shifts.flatMap(({ scans }) => scans)],
      [api.uploadSkips, shifts.flatMap(({ skips }) => skips)],
    ] as const;
    for (const [upload, waiting] of queues) {
      while (waiting.length > 0) {
        const items = waiting.splice(0, MAX_UPLOAD_ITEMS);
        const { results } = await upload({
          body: { sentAt: toInstant(server.clock.now()), items },
        });
        const lost = results.find(({ outcome }) => outcome !== 'stored');
        if (lost) throw new Error(`A demo item was not stored: ${lost.message ?? lost.outcome}`);
      }
    }
  }
}

export const workNights: DemoStep = async (demo) => {
  const { now, zone, people, server } = demo;
  const { api } = people.marcus;
  const assign = (night: Night): Promise<unknown> =>
    api.createAssignment({ body: { ...postingOf(demo, night), date: night.date } });

  server.clock.set(now);
  const rounds = await Promise.all(POSTS.map((post) => createRound(demo, post)));
  const nights = rounds.flatMap((round) => nightsOf(demo, round));
  const past = nights.filter((night) => endOf(night) <= now);
  await Promise.all(past.map((night) => assign(night).then(() => cover(demo, night))));
  await uploadWork(demo, past);

  // Lets the server's watch make its round now, so that it doesn't find tonight half entered.
  await server.jobs.settle();
  const tonight = nights
    .filter((night) => endOf(night) > now)
    .map((night) =>
      night.round.holder === 'karim' ? { ...night, substitute: people.selam } : night,
    );
  await Promise.all(tonight.map(assign));
  for (const round of rounds) {
    // A date with no clock change, so that the hours come out as the usual local times.
    const usual = postingOf(demo, nightOn(demo, round, '2026-01-05'));
    await api.createPattern({ body: { ...usual, weekdays: round.weekdays } });
  }
  await Promise.all(tonight.map((night) => cover(demo, night)));
  await uploadWork(
    demo,
    tonight.filter(({ round }) => round.holder !== 'rosa'),
  );
  await createRound(demo, { ...STORM_ROUND, weekdays: [weekdayOf(localDate(zone, now))] });

  // A month went up in a few requests, where a phone would have sent each scan as it was made.
  await server.ctx.write((tx) =>
    tx.db
      .updateTable('scans')
      .set((scan) => ({ syncedAt: scan('at', '+', 2 * SECOND) }))
      .execute(),
  );
};
