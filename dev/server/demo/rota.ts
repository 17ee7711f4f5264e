import type { FloorCovering } from '@ronde/rules';
import type { Demo, DemoRoom } from './demo';

type Name = keyof Demo['people'];

export interface Post {
  name: string;
  building: keyof Demo['buildings'];
  covers: (room: DemoRoom) => boolean;
  holder: Name;
  weekdays: number[];
  plannedStart: string;
  hours: number;
  /** How the holder works: time taken against time expected, and the share of stops missed. */
  habits: { pace: number; misses: number };
  /** If the rota has them off when the demo starts, they were called in this many hours ago. */
  calledInHoursAgo?: number;
}

const WEEKNIGHTS = [1, 2, 3, 4, 5];

const MINUTES_BY_COVERING: Record<FloorCovering, number> = {
  carpet: 12,
  tile: 15,
  vinyl: 12,
  concrete: 8,
  wood: 20,
  outdoor: 10,
  other: 10,
};

export function expectedMinutesOf(room: Pick<DemoRoom, 'floorCovering'>): number {
  return MINUTES_BY_COVERING[room.floorCovering];
}

function floors(...names: string[]): Post['covers'] {
  return ({ floor }) => names.includes(floor);
}

function named(pattern: RegExp): Post['covers'] {
  return ({ name, rolloutStatus }) => rolloutStatus === 'active' && pattern.test(name ?? '');
}

function post(
  name: string,
  building: Post['building'],
  covers: Post['covers'],
  holder: Name,
  more: Partial<Post>,
): Post {
  const usual = {
    weekdays: WEEKNIGHTS,
    plannedStart: '22:00',
    hours: 5.5,
    habits: { pace: 0.9, misses: 0.02 },
  };
  return { name, building, covers, holder, ...usual, ...more };
}

/** Added for tonight's weather. Nobody has it yet, which leaves the supervisor something to assign. */
export const STORM_ROUND = post(
  'Viger, salt and mats',
  'tower',
  named(/lobby|entrance|dock/i),
  'danilo',
  {},
);

/** Selam and Danilo have no post: they cover for whoever is away. */
export const POSTS: Post[] = [
  post('Viger, floors 2 and 3', 'tower', floors('2', '3'), 'rosa', {}),
  post('Viger, floors 4 to 6', 'tower', floors('4', '5', '6'), 'amadou', { calledInHoursAgo: 2 }),
  post('Viger, lobby and basement', 'tower', floors('B1', '1'), 'rejean', {
    plannedStart: '19:00',
    hours: 4,
    habits: { pace: 1.1, misses: 0.09 },
  }),
  post('Viger, day porter', 'tower', named(/washroom|Kitchenette|Café/), 'marisol', {
    plannedStart: '10:00',
    hours: 5,
    calledInHoursAgo: 1,
  }),
  post('Clinic, nights', 'clinic', floors('B1', '1', '2', '3'), 'fabienne', {
    weekdays: [...WEEKNIGHTS, 6],
    hours: 8,
    calledInHoursAgo: 3.5,
  }),
  post('Clinic, midday round', 'clinic', named(/washroom|Exam|Waiting|Play/), 'linh', {
    plannedStart: '11:30',
    hours: 3.5,
    habits: { pace: 0.85, misses: 0.01 },
  }),
  post('College, gym and ground floor', 'college', floors('B1', '1'), 'karim', {
    hours: 5,
    calledInHoursAgo: 2.5,
  }),
  post('College, classrooms', 'college', floors('2', '3'), 'oksana', {
    plannedStart: '18:00',
    habits: { pace: 0.97, misses: 0.04 },
    calledInHoursAgo: 1.5,
  }),
  post(
    'College, morning round',
    'college',
    named(/washroom|Changing|Cafeteria|Atrium/),
    'harpreet',
    { plannedStart: '05:00', hours: 3.5 },
  ),
  post('College, weekends', 'college', floors('B1', '1', '2'), 'joao', {
    weekdays: [6, 7],
    plannedStart: '15:00',
    hours: 7,
    habits: { pace: 0.7, misses: 0.07 },
  }),
];
