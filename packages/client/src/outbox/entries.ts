import { endpoints, type Endpoint, type EndpointName } from '@ronde/contract';
import type { z } from 'zod';
import type { Shelf } from '../support/shelf';

type Endpoints = typeof endpoints;

/** The endpoints of the contract that take queued items. */
export type QueuedCall = {
  [Name in EndpointName]: Endpoints[Name] extends { item: z.ZodType } ? Name : never;
}[EndpointName];

export type QueuedItem<Call extends QueuedCall> = z.input<Endpoints[Call]['item']>;

export type Action = { [Call in QueuedCall]: { call: Call; item: QueuedItem<Call> } }[QueuedCall];

export type Entry = Action & {
  order: number;
  /** The server seemed to have lost it. If it then stays out of the snapshot, it is let go. */
  resent?: boolean;
  /** Once refused: the server's problem code, and the same in English. */
  reason?: string;
  message?: string;
};

/** What the phone's clock showed when the action was made. */
export function phoneTimeOf({ item }: Action): number {
  return Date.parse('scannedAt' in item ? item.scannedAt : item.at);
}

const FORMAT = 1;

/** It names its call by path, which outlives any renaming in the code. */
type StoredEntry = Omit<Entry, 'call'> & { format: number; path: string };

const callsByPath = new Map(
  Object.entries<Endpoint>(endpoints)
    .filter(([, { item }]) => item)
    .map(([call, { path }]) => [path, call]),
);

export interface EntryFolder {
  /** In order. An entry that this release can't read is left where it is, for one that can. */
  load(): Entry[];
  save(entry: Entry): void;
  trySave(entry: Entry): boolean;
  remove(entry: Entry): void;
}

/** One key for each entry, so that saving the thousandth costs what saving the first did. */
export function entryFolder(shelf: Shelf, name: string): EntryFolder {
  const keyOf = ({ item }: Entry): string => `${name}/${item.id}`;
  const stored = ({ call, ...entry }: Entry): StoredEntry => ({
    format: FORMAT,
    path: endpoints[call].path,
    ...entry,
  });

  function read(key: string): Entry[] {
    const found = shelf.read<StoredEntry>(key);
    if (!found) return [];
    const { format, path, ...entry } = found;
    const call = callsByPath.get(path);
    return format === FORMAT && call ? [{ ...entry, call } as Entry] : [];
  }

  return {
    load: () =>
      shelf
        .keys(`${name}/`)
        .flatMap(read)
        .sort((a, b) => a.order - b.order),
    save: (entry) => shelf.write(keyOf(entry), stored(entry)),
    trySave: (entry) => shelf.tryWrite(keyOf(entry), stored(entry)),
    remove: (entry) => shelf.remove(keyOf(entry)),
  };
}
