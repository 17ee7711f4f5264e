/** Tells the requests that are being held open to answer now. */
export interface Shutdown {
  readonly begun: boolean;
  begin(): void;
  /** Returns the way to stop listening. */
  listen(listener: () => void): () => void;
}

export function createShutdown(): Shutdown {
  // An AbortSignal walks its listeners to add or remove one, and every waiting phone has one here.
  const listeners = new Set<() => void>();
  let begun = false;
  return {
    get begun() {
      return begun;
    },
    begin() {
      begun = true;
      listeners.forEach((listener) => listener());
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
