export interface Clipboard {
  /** Rejects when the system refuses. */
  copy(text: string): Promise<void>;
}
