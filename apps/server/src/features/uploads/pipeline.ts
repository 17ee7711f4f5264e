// Every queued call comes through here. Guarantees: each item gets one verdict, in order; a bad
// item holds up no other, and is kept; an item sent again is stored once and has no second effect.
import { problemMessage, type ProblemCode, type Upload, type Verdict } from '@ronde/contract';
import { correctTime, isInFuture } from '@ronde/rules';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { compiled } from '../../compiled';
import type { Caller, Tx } from '../../context';
import type { QueuedRow, RefusalRow } from '../../db/tables/facts';
import { together } from '../../db/together';
import { fingerprint, newId } from '../../ids';
import { found } from '../../problem';
import { lockWithCrews } from '../figures/service';
import { flagRefusals } from '../review/service';
import { noteContact } from '../watch/service';
import { insertRefusals } from './queries';

const KEPT_CHARACTERS = 2000;

export interface Item {
  id: string;
  clockOffsetMs?: number | null;
  /** An item is timed by one of these two. */
  at?: string;
  scannedAt?: string;
}

/** A valid item, as a row: its own fields, whose it is, and its time before and after correction. */
type Received<I extends Item> = Omit<I, keyof Item> & QueuedRow;

interface Batch<Row> {
  /** The rows that are already stored under the items' ids, whoever sent them. */
  known: Row[];
  /** Called in order, for each item that is new and not in the future. A problem refuses it. */
  judge(item: Row): Judgement | Promise<Judgement>;
  /** Called once at the end, if any item was judged `stored`. */
  save(items: Row[]): Promise<void>;
}

type Judgement = 'stored' | 'duplicate' | ProblemCode;

/** `From` is one caller, or several of one organisation if the queue's uploads are pooled. */
export interface Queue<I extends Item, From = Caller> {
  endpoint: { path: string; item: z.ZodType<I> };
  /** Reads all that judging the items takes, in a few queries. The senders' rows are locked. */
  open(tx: Tx, from: From, items: Received<I>[]): Promise<Batch<Received<I>>>;
}

export interface Senders {
  organisation: Caller['organisation'];
  users: Caller['user'][];
}

export interface Arrival {
  caller: Caller;
  upload: Upload;
}

type Ruling = Omit<Verdict, 'id'>;

function refused(reason: ProblemCode, message = problemMessage(reason)): Ruling {
  return { outcome: 'refused', reason, message };
}

function idOf(sent: unknown): string | null {
  const id = (sent as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : null;
}

function read<I extends Item>(
  sent: unknown,
  schema: z.ZodType<I>,
  uploadOffsetMs: number,
  origin: Pick<QueuedRow, 'orgId' | 'userId' | 'syncedAt'>,
): { item: Received<I> } | Ruling {
  const { data, error } = compiled(schema).safeParse(sent);
  if (error) {
    const [issue] = error.issues;
    return refused('bad_input', `${issue?.path.join('.') || 'item'}: ${issue?.message}`);
  }
  const { id, clockOffsetMs, at, scannedAt, ...fields } = data;
  const reportedAt = Date.parse(at ?? scannedAt ?? '');
  const time = correctTime(reportedAt, clockOffsetMs ?? uploadOffsetMs);
  return time.at >= 0
    ? { item: { id, reportedAt, ...fields, ...time, ...origin } }
    : refused('bad_year');
}

/** The correction is left out, since it can depend on when the item happened to be sent. */
function isSameItem<Row extends QueuedRow>(item: Row, stored: Row): boolean {
  const { at, clockSkew, syncedAt, ...content } = item;
  return Object.entries(content).every(([key, value]) => stored[key as keyof Row] === value);
}

async function applyInOrder<Row extends QueuedRow>(
  items: Row[],
  batch: Batch<Row>,
  now: number,
): Promise<Ruling[]> {
  const known = new Map(batch.known.map((row) => [row.id, row]));
  const stored: Row[] = [];

  async function rule(item: Row): Promise<Ruling> {
    const earlier = known.get(item.id);
    if (earlier) return isSameItem(item, earlier) ? { outcome: 'replayed' } : refused('id_reused');
    if (isInFuture(item.at, now)) return refused('in_future');
    const outcome = await batch.judge(item);
    if (outcome === 'duplicate') return { outcome };
    if (outcome !== 'stored') return refused(outcome);
    known.set(item.id, item);
    stored.push(item);
    return { outcome };
  }

  const rulings: Ruling[] = [];
  for (const item of items) rulings.push(await rule(item));
  if (stored.length > 0) await batch.save(stored);
  return rulings;
}

function refusalOf(
  sent: unknown,
  { id, reason, message }: Verdict,
  upload: Pick<RefusalRow, 'orgId' | 'userId' | 'call' | 'refusedAt'>,
): RefusalRow[] {
  if (!reason || !message) return [];
  // JSON can be nested more deeply than it can be written out again.
  const item = attempt(() => JSON.stringify(sent))[1] ?? 'null';
  return [
    {
      ...upload,
      id: newId(),
      itemId: id && /^[\w-]{1,64}$/.test(id) ? id : null,
      item: item.slice(0, KEPT_CHARACTERS),
      fingerprint: fingerprint(upload.call + item),
      reason,
      message,
    },
  ];
}

/** Takes uploads from one organisation, and answers with the verdicts for each. */
export async function receiveTogether<I extends Item>(
  tx: Tx,
  arrivals: [Arrival, ...Arrival[]],
  queue: Queue<I, Senders>,
): Promise<Verdict[][]> {
  const { now } = tx;
  const { orgId, organisation } = arrivals[0].caller;
  const uploads = arrivals.map(({ caller: { userId }, upload }) => {
    const offsetMs = now - Date.parse(upload.sentAt);
    const origin = { orgId, userId, syncedAt: now };
    const readings = upload.items.map((sent) => read(sent, queue.endpoint.item, offsetMs, origin));
    const valid = readings.flatMap((reading) => ('item' in reading ? [reading.item] : []));
    return { userId, sent: upload.items, readings, valid, at: valid[0]?.at ?? now };
  });

  // One person's uploads take turns, so a retry that overtakes its first try finds it stored.
  await lockWithCrews(tx, organisation, uploads);
  const userIds = uploads.map(({ userId }) => userId);
  const items = uploads.flatMap(({ valid }) => valid);
  const senders = { organisation, users: arrivals.map(({ caller }) => caller.user) };
  const [batch] = await together([
    items.length > 0 ? queue.open(tx, senders, items) : null,
    noteContact(tx.db, orgId, userIds, now),
  ]);
  const rulings = batch ? await applyInOrder(items, batch, now) : [];

  const refusals: RefusalRow[] = [];
  const verdicts = uploads.map(({ userId, sent, readings }) =>
    readings.map((reading, index) => {
      const ruling = 'item' in reading ? found(rulings.shift()) : reading;
      const verdict = { id: idOf(sent[index]), ...ruling };
      const source = { orgId, userId, call: queue.endpoint.path, refusedAt: now };
      refusals.push(...refusalOf(sent[index], verdict, source));
      return verdict;
    }),
  );
  await insertRefusals(tx.db, refusals);
  await flagRefusals(tx, refusals);
  return verdicts;
}
