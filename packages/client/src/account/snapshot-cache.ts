import { endpoints, type Places, type Snapshot } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import { send, type Connection } from '../api/transport';
import type { Shelf } from '../support/shelf';
import { indexPlaces, type PlaceIndex } from './places';

/** Raise it when a cached snapshot of an earlier release would no longer do. */
const FORMAT = 2;

/** A large organisation's places take longer than other calls are given. */
const TIMEOUT = MINUTE;

type HeldSnapshot = Omit<Snapshot, 'places'>;

export interface Holdings {
  /** Null until the first download. */
  snapshot: HeldSnapshot | null;
  places: PlaceIndex;
}

interface Versioned<T> {
  format: number;
  version: string | null;
  value: T;
}

export interface SnapshotCache {
  held(): Holdings;
  /** Asks the server for what has changed. Throws when it can't. */
  download(): Promise<void>;
  /** Says whether the disk now has the snapshot that is held. */
  save(): boolean;
}

/** Places are stored apart: they are large and seldom change, and the rest changes at every scan. */
export function createSnapshotCache(connection: Connection, cache: Shelf): SnapshotCache {
  function load<T>(key: string): Versioned<T> | undefined {
    const found = cache.read<Versioned<T>>(key);
    return found?.format === FORMAT ? found : undefined;
  }

  let snapshot = load<HeldSnapshot>('snapshot');
  let places = load<Places>('places');
  let index = indexPlaces(places?.value);
  const written = new Map<string, unknown>(Object.entries({ snapshot, places }));

  function keep(key: string, part: unknown): boolean {
    // What was written may since have given way to the outbox.
    if (written.get(key) === part && cache.keys(key).length > 0) return true;
    if (!cache.tryWrite(key, part)) return false;
    written.set(key, part);
    return true;
  }

  async function receive(response: Response): Promise<void> {
    if (!response.ok) return;
    const { places: changed, ...value } = (await response.json()) as Snapshot;
    snapshot = { format: FORMAT, version: response.headers.get('etag'), value };
    if (!changed) return;
    places = { format: FORMAT, version: value.placesVersion, value: changed };
    index = indexPlaces(changed);
  }

  return {
    held: () => ({ snapshot: snapshot?.value ?? null, places: index }),
    download() {
      const placesVersion = places?.version ?? undefined;
      const etag = snapshot?.value.placesVersion === placesVersion ? snapshot?.version : null;
      return send(connection, endpoints.getSnapshot, { query: { placesVersion } }, receive, {
        headers: etag ? { 'if-none-match': etag } : {},
        timeoutMs: TIMEOUT,
      });
    },
    save() {
      const changed = written.get('snapshot') !== snapshot;
      const saved = keep('snapshot', snapshot);
      // Places that are too large for the store are costly to offer it again at every refresh.
      if (changed) keep('places', places);
      return saved;
    },
  };
}
