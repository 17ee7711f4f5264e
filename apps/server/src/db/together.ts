/**
 * `Promise.all` for a transaction's queries, which PostgreSQL then gets in one round trip. A failure
 * waits for the others, so that nothing of theirs runs after the rollback.
 */
export function together<Work extends readonly unknown[] | []>(
  work: Work,
): ReturnType<typeof Promise.all<Work>> {
  return Promise.all(work).catch(async (error: unknown) => {
    await Promise.allSettled(work);
    throw error;
  });
}
