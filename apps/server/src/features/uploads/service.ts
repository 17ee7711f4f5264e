import type { Upload, Verdict } from '@ronde/contract';
import type { Caller, Tx } from '../../context';
import { receiveTogether, type Item, type Queue } from './pipeline';

export type { Queue, Senders } from './pipeline';
export { pooled } from './pool';

export async function receiveUpload<I extends Item>(
  tx: Tx,
  caller: Caller,
  upload: Upload,
  queue: Queue<I>,
): Promise<{ results: Verdict[] }> {
  const [results = []] = await receiveTogether<I>(tx, [{ caller, upload }], {
    endpoint: queue.endpoint,
    open: (_tx, _senders, items) => queue.open(tx, caller, items),
  });
  return { results };
}
