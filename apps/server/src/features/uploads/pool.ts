// An upload costs nearly the same few queries whatever its size. So while its transactions run,
// an organisation's further uploads gather, and share the next. A lone upload never waits.
import { setImmediate } from 'node:timers/promises';
import type { Upload, Verdict } from '@ronde/contract';
import type { Caller, Context } from '../../context';
import { receiveTogether, type Arrival, type Item, type Queue, type Senders } from './pipeline';

/** These keep a shared transaction short: an SOS may be next in line. */
const MAX_UPLOADS = 40;
const MAX_ITEMS = { blocking: 250, remote: 500 };

/** Transactions at once, so that this process works on one while PostgreSQL works on another. */
const LANES = 3;

/** A transaction costs as much as several uploads, so fewer than this wait for the one under way. */
const UPLOADS_FOR_A_LANE = 8;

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

function sizeOfNextGroup({ waiting }: Line, { queriesBlock }: Context): number {
  const maxItems = queriesBlock ? MAX_ITEMS.blocking : MAX_ITEMS.remote;
  let items = 0;
  const firstLeft = waiting.findIndex(({ upload }, index) => {
    items += upload.items.length;
    return index === MAX_UPLOADS || (index > 0 && items > maxItems);
  });
  return firstLeft === -1 ? waiting.length : firstLeft;
}

function needsALane(line: Line, ctx: Context): boolean {
  const size = sizeOfNextGroup(line, ctx);
  if (line.lanes === 0) return size > 0;
  const isWorthIt = size >= UPLOADS_FOR_A_LANE || size < line.waiting.length;
  return isWorthIt && !ctx.queriesBlock && line.lanes < LANES;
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
    while (needsALane(line, ctx)) {
      line.lanes += 1;
      // Lets the requests that have already come in join the line.
      await setImmediate();
      await ctx.rightOfWay.give();
      const [first, ...others] = line.waiting.splice(0, sizeOfNextGroup(line, ctx));
      if (first) await answer(ctx, [first, ...others]);
      line.lanes -= 1;
    }
  }

  return (ctx, caller, upload) =>
    new Promise((resolve, reject) => {
      const lines = linesByServer.get(ctx) ?? new Map<string, Line>();
      const line = lines.get(caller.orgId) ?? { waiting: [], lanes: 0 };
      linesByServer.set(ctx, lines.set(caller.orgId, line));
      line.waiting.push({ caller, upload, resolve, reject });
      void serve(ctx, line);
    });
}
