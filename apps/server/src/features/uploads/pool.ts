// An upload costs nearly the same few queries whatever its size. So while one transaction runs,
// an organisation's further uploads gather, and share the next. A lone upload never waits.
import { setImmediate } from 'node:timers/promises';
import { MAX_UPLOAD_ITEMS, type Upload, type Verdict } from '@ronde/contract';
import type { Caller, Context } from '../../context';
import { receiveTogether, type Arrival, type Item, type Queue, type Senders } from './pipeline';

/** With the limit on items, it keeps a transaction short: an SOS may be next in line. */
const MAX_UPLOADS = 50;

interface Waiting extends Arrival {
  resolve: (answer: { results: Verdict[] }) => void;
  reject: (error: unknown) => void;
}

type Group = [Waiting, ...Waiting[]];
type Receive = (ctx: Context, caller: Caller, upload: Upload) => Promise<{ results: Verdict[] }>;

function takeGroup(line: Waiting[]): Group {
  let items = 0;
  const firstLeft = line.findIndex(({ upload }, index) => {
    items += upload.items.length;
    return index === MAX_UPLOADS || (index > 0 && items > MAX_UPLOAD_ITEMS);
  });
  return line.splice(0, firstLeft === -1 ? line.length : firstLeft) as Group;
}

/** Makes the function that receives one upload of a busy queue. */
export function pooled<I extends Item>(queue: Queue<I, Senders>): Receive {
  const linesByServer = new WeakMap<Context, Map<string, Waiting[]>>();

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

  async function serve(ctx: Context, line: Waiting[], close: () => void): Promise<void> {
    while (line.length > 0) {
      // Lets the requests that have already come in join the line.
      await setImmediate();
      await answer(ctx, takeGroup(line));
    }
    close();
  }

  return (ctx, caller, upload) =>
    new Promise((resolve, reject) => {
      const lines = linesByServer.get(ctx) ?? new Map<string, Waiting[]>();
      const line = lines.get(caller.orgId) ?? [];
      line.push({ caller, upload, resolve, reject });
      if (lines.has(caller.orgId)) return;
      linesByServer.set(ctx, lines.set(caller.orgId, line));
      void serve(ctx, line, () => lines.delete(caller.orgId));
    });
}
