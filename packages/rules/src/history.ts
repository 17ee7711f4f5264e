/** The values that something has had, oldest first. */
export type History<Value> = ({ since: number } & Value)[];

/** The first value also covers earlier times, since a fact can be older than what it names. */
export function asItStoodAt<Entry extends { since: number }>(
  history: readonly Entry[] | null,
  at: number,
): Entry | undefined {
  return history?.filter(({ since }) => since <= at).pop() ?? history?.[0];
}

/** For a history that stays null until the value first changes. */
export function withChange<Value extends Record<string, string>>(
  history: History<Value> | null,
  before: Value,
  after: Value,
  now: number,
): History<Value> | null {
  if (Object.keys(after).every((key) => after[key] === before[key])) return history;
  return [...(history ?? [{ since: 0, ...before }]), { since: now, ...after }];
}
