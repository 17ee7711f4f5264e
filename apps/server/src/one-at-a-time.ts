/** Runs never overlap, and callers share the one that has yet to begin. None of them rejects. */
export function oneAtATime(
  work: () => Promise<void>,
  onError: (error: unknown) => void,
): { run: () => void; latest: () => Promise<void> } {
  let latest = Promise.resolve();
  let waiting = false;

  function begin(): Promise<void> {
    waiting = false;
    return work();
  }

  return {
    run() {
      if (!waiting) latest = latest.then(begin).catch(onError);
      waiting = true;
    },
    latest: () => latest,
  };
}
