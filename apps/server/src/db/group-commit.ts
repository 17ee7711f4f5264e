// Guarantees: units of work run one at a time, each is all or nothing, and none is answered before
// it is on disk. Those that wait together share one commit, since the flush is most of the cost.
import { setImmediate } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { noop } from 'es-toolkit';

/** A group takes no further work after this long, so that other requests get their turn. */
const GROUP_MS = 15;

interface Waiting {
  /** Does the work, and returns how to answer once it is committed. */
  run: () => Promise<() => void>;
  reject: (error: unknown) => void;
}

interface GroupCommit {
  run: <T>(work: () => Promise<T>) => Promise<T>;
  idle: () => Promise<void>;
}

export function createGroupCommit(connection: Sqlite.Database): GroupCommit {
  const queue: Waiting[] = [];
  let draining: Promise<void> | undefined;

  async function attempt({ run, reject }: Waiting): Promise<() => void> {
    connection.exec('savepoint unit');
    try {
      const answer = await run();
      connection.exec('release unit');
      return answer;
    } catch (error) {
      // A full disk ends the whole transaction, and so fails the whole group.
      if (!connection.inTransaction) throw error;
      connection.exec('rollback to unit; release unit');
      return () => reject(error);
    }
  }

  async function commitGroup(): Promise<void> {
    const group = queue.splice(0, 1);
    const answers: (() => void)[] = [];
    const closesAt = performance.now() + GROUP_MS;
    try {
      connection.exec('begin immediate');
      for (const waiting of group) {
        answers.push(await attempt(waiting));
        if (performance.now() < closesAt) group.push(...queue.splice(0, 1));
      }
      connection.exec('commit');
      answers.forEach((answer) => answer());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
      if (connection.inTransaction) connection.exec('rollback');
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      await setImmediate();
      // Only a rollback can throw here. The next group finds its transaction open, and tries again.
      await commitGroup().catch(noop);
    }
    draining = undefined;
  }

  return {
    run: (work) =>
      new Promise((resolve, reject) => {
        queue.push({ run: () => work().then((result) => () => resolve(result)), reject });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
