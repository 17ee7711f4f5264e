import type { Me } from '@ronde/contract';
import { countPending } from './outbox/outbox';
import type { ClientServices } from './ports';
import { isUnsent, loadAlerts } from './safety/own-alert';
import { cachedShelf, keptShelf, type Shelf } from './support/shelf';

interface Profile extends Me {
  serverUrl: string;
}

export interface KnownPerson extends Profile {
  /** Their actions that the server doesn't have yet. */
  pending: number;
  /** Their session is still open. If not, what is pending waits for their next sign-in. */
  sending: boolean;
}

/** Who has used this phone, latest first, and their tokens. */
export interface People {
  list(): Omit<KnownPerson, 'sending'>[];
  /** Puts them first. */
  add(profile: Profile): void;
  update(profile: Profile): void;
  /** With everything that the phone holds for them. */
  remove(userId: string): void;
  tokenOf(userId: string): Promise<string | null>;
  setToken(userId: string, token: string | null): Promise<void>;
}

function countUnsent(shelf: Shelf): number {
  return countPending(shelf) + loadAlerts(shelf).filter(isUnsent).length;
}

/** A store that can't be written stops no sign-in: the session then lasts until the app closes. */
export function createPeople({ storage, secrets }: ClientServices, shelf: Shelf): People {
  let profiles = shelf.read<Profile[]>('people') ?? [];
  const others = (userId: string): Profile[] => profiles.filter(({ user }) => user.id !== userId);
  const tokenKey = (userId: string): string => `token.${userId}`;

  function save(changed: Profile[]): void {
    if (JSON.stringify(changed) !== JSON.stringify(profiles)) shelf.tryWrite('people', changed);
    profiles = changed;
  }

  return {
    list: () =>
      profiles.map((profile) => ({
        ...profile,
        pending: countUnsent(keptShelf(storage, profile.user.id)),
      })),
    add: (profile) => save([profile, ...others(profile.user.id)]),
    update: (profile) =>
      save(profiles.map((known) => (known.user.id === profile.user.id ? profile : known))),
    remove(userId) {
      for (const own of [keptShelf(storage, userId), cachedShelf(storage, userId)]) {
        for (const key of own.keys()) own.remove(key);
      }
      save(others(userId));
    },
    tokenOf: (userId) => secrets.get(tokenKey(userId)).catch(() => null),
    setToken: (userId, token) =>
      (token ? secrets.set(tokenKey(userId), token) : secrets.remove(tokenKey(userId))).catch(
        () => undefined,
      ),
  };
}
