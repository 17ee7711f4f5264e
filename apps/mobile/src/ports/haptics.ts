export type Buzz = 'saved' | 'duplicate' | 'failed';

/** Tells how a scan went to someone who is not looking at the screen. */
export interface Haptics {
  buzz(kind: Buzz): void;
}
