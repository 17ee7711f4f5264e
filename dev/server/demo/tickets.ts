import { toInstant } from '@ronde/contract';
import { HOUR, MINUTE, type RoomProblem, type TicketStatus } from '@ronde/rules';
import { v7 } from 'uuid';
import type { Actor, Demo, DemoStep } from './demo';

type Person = keyof Demo['people'];
type Action = { assign: Person } | { status: TicketStatus } | { note: string };

interface Story {
  hoursAgo: number;
  room: [building: keyof Demo['buildings'], roomNumber: string];
  by: Person;
  about: { title: string } | { problem: RoomProblem };
  description?: string;
  then?: [Person, Action][];
}

const STORIES: Story[] = [
  {
    hoursAgo: 168,
    room: ['college', 'A-105'],
    by: 'marcus',
    about: { title: 'Extra clean after the concert' },
    then: [
      ['marcus', { assign: 'oksana' }],
      ['helene', { note: 'The college has moved the concert to the spring.' }],
      ['helene', { status: 'cancelled' }],
    ],
  },
  {
    hoursAgo: 96,
    room: ['tower', '209'],
    by: 'rosa',
    about: { problem: 'supplies' },
    description: 'No paper towels left on this floor.',
    then: [
      ['marcus', { assign: 'rosa' }],
      ['rosa', { status: 'in_progress' }],
      ['rosa', { status: 'done' }],
    ],
  },
  { hoursAgo: 49, room: ['clinic', '106'], by: 'fabienne', about: { problem: 'sticker_missing' } },
  {
    hoursAgo: 27,
    room: ['tower', '102'],
    by: 'josee',
    about: { title: 'Traces de calcium dans le hall' },
    description: 'Passer le neutralisant entre les portes et les ascenseurs.',
    then: [
      ['josee', { assign: 'amadou' }],
      ['amadou', { status: 'in_progress' }],
      ['amadou', { note: 'La moitié est faite. Je termine au prochain quart.' }],
    ],
  },
  {
    hoursAgo: 24,
    room: ['tower', '307'],
    by: 'rosa',
    about: { problem: 'leak' },
    description: 'Water under the sink. I put a bucket there.',
    then: [['marcus', { note: 'Thank you. I have asked the building manager for a plumber.' }]],
  },
  {
    hoursAgo: 5,
    room: ['tower', '203'],
    by: 'marcus',
    about: { title: 'Coffee stain on the carpet' },
    description: 'By the window, at the head of the table. The tenant has a board meeting next.',
    then: [
      ['marcus', { assign: 'rosa' }],
      ['marcus', { note: 'The spot extractor is in the locker room on B1.' }],
    ],
  },
  {
    hoursAgo: 1,
    room: ['college', 'G-003'],
    by: 'harpreet',
    about: { problem: 'damage' },
    description: 'The soap dispenser has come off the wall.',
  },
];

async function raise({ api }: Actor, roomId: string, story: Story, at: string): Promise<string> {
  const { about, description = '' } = story;
  if ('title' in about)
    return (await api.createTicket({ body: { ...about, roomId, description } })).id;
  const report = { ...about, id: v7(), roomId, description, at };
  await api.uploadTicketReports({ body: { sentAt: at, items: [report] } });
  return report.id;
}

function act({ people }: Demo, id: string, [person, action]: [Person, Action]): Promise<unknown> {
  const { api } = people[person];
  const params = { id };
  if ('note' in action)
    return api.addTicketNote({ params, body: { body: action.note, internal: true } });
  const body = 'assign' in action ? { assigneeId: people[action.assign].id } : action;
  return api.updateTicket({ params, body });
}

export const raiseTickets: DemoStep = async (demo) => {
  const { clock } = demo.server;
  for (const story of STORIES) {
    const [building, number] = story.room;
    const room = demo.buildings[building].rooms.find(({ roomNumber }) => roomNumber === number);
    if (!room) throw new Error(`The demo has no room ${number}.`);
    clock.set(demo.now - story.hoursAgo * HOUR);
    const id = await raise(demo.people[story.by], room.id, story, toInstant(clock.now()));
    for (const step of story.then ?? []) {
      clock.set(clock.now() + 13 * MINUTE);
      await act(demo, id, step);
    }
  }
};
