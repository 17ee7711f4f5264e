export interface Alarm {
  /** Sounds and vibrates until every caller has called the function that it was given. */
  start: () => () => void;
  /** A browser plays nothing until its page has been clicked. Any click lifts the block. */
  isBlocked: () => boolean;
  onBlockedChange: (listener: () => void) => () => void;
}
