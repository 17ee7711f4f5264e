import type { Api } from '@ronde/client';
import type { Building, Room, Sticker, User } from '@ronde/contract';
import type { Zone } from '@ronde/rules';
import type { DEMO_PEOPLE } from '../demo-people';
import type { DevServer } from '../dev-server';

/** Someone signed in, with the API as they see it. */
export type Actor = User & { token: string; api: Api };

export type DemoRoom = Room & { sticker: Sticker | null };

/** Its rooms are in walking order, from the lowest floor up. */
export type DemoBuilding = Building & { rooms: DemoRoom[] };

export interface Demo {
  server: DevServer;
  /** The present, to which the clock returns after the last step. */
  now: number;
  zone: Zone;
  people: Record<keyof typeof DEMO_PEOPLE, Actor>;
  buildings: Record<'tower' | 'clinic' | 'college', DemoBuilding>;
  /** The admin of the company that has nothing yet. */
  newcomer: Actor;
}

/** Adds one feature's data. It may set `server.clock` back to give that data its age. */
export type DemoStep = (demo: Demo) => Promise<void>;
