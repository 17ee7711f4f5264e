// An upload costs nearly the same few queries whatever its size. So while its transactions run,
// an organisation's further uploads gather, and share the next. A lone upload never waits.
import { setImmediate } from 'node:timers/promises';
import type { Upload, Verdict } from '@ronde/contract';
import type { Caller, Context } from '../../context';
import { receiveTogether, type Arrival, type Item, type Queue, type Senders } from './pipeline';

/** These keep a shared transaction short: an SOS may be next in line. */
const MAX_UPLOADS = 40;
const MAX_ITEMS = 250;

/** Transactions at once, so that this process works on one while PostgreSQL works on another. */
const LANES = 3;

interface Waiting extends Arrival {
  resolve: (answer: { results: Verdict[] }) => void;
  reject: (error: unknown) => void;
}

interface Line {
  waiting: Waiting[];
  lanes: number;
}

type Group = [Waiting, ...Waiting[]];
type Receive = (ctx: Context, caller: Caller, upload: Upload) => Promise<{ results: Verdict[] }>;

function takeGroup(line: Waiting[]): Group {
  let items = 0;
  const firstLeft = line.findIndex(({ upload }, index) => {
    items += upload.items.length;
    return index === MAX_UPLOADS || (index > 0 && items > MAX_ITEMS);
  });
  return line.splice(0, firstLeft === -1 ? line.length : firstLeft) as Group;
}

/** Makes the function that receives one upload of a busy queue. */
export function pooled<I extends Item>(queue: Queue<I, Senders>): Receive {
  const linesByServer = new WeakMap<Context, Map<string, Line>>();

  async function answer(ctx: Context, group: Group): Promise<void> {
    try {
      const verdicts = await ctx.write((tx) => receiveTogether(tx, group, queue));
      verdicts.forEach((results, index) => group[index]?.resolve({ results }));
    } catch (error) {
      if (group.length === 1) return group[0].reject(error);
      // Nothing was stored. Tried apart, only the upload that is at fault fails.
      await Promise.all(group.map((waiting) => answer(ctx, [waiting])));
    }
  }

  async function serve(ctx: Context, line: Line): Promise<void> {
    line.lanes += 1;
    while (line.waiting.length > 0) {
      // Lets the requests that have already come in join the line.
      await setImmediate();
      if (line.waiting.length > 0) await answer(ctx, takeGroup(line.waiting));
    }
    line.lanes -= 1;
  }

  return (ctx, caller, upload) =>
    new Promise((resolve, reject) => {
      const lines = linesByServer.get(ctx) ?? new Map<string, Line>();
      const line = lines.get(caller.orgId) ?? { waiting: [], lanes: 0 };
      linesByServer.set(ctx, lines.set(caller.orgId, line));
      line.waiting.push({ caller, upload, resolve, reject });
      if (line.lanes < (ctx.queriesBlock ? 1 : LANES)) void serve(ctx, line);
    });
}
