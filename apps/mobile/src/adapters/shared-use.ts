/** Runs `begin` for the first user, and the function that it returns once the last has left. */
export function sharedUse(begin: () => () => void): () => () => void {
  const users = new Set<symbol>();
  let end: (() => void) | undefined;
  return () => {
    const user = Symbol();
    if (users.add(user).size === 1) end = begin();
    return () => {
      if (users.delete(user) && users.size === 0) end?.();
    };
  };
}
