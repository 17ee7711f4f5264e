export type ActionFailure =
  'no_shift' | 'session_expired' | 'unknown_tag' | 'unreadable' | 'not_saved';

/** The phone itself turned an action down, and recorded nothing. */
export class ActionError extends Error {
  readonly reason: ActionFailure;

  constructor(reason: ActionFailure, cause?: unknown) {
    super(`The action was not recorded: ${reason}.`, { cause });
    this.reason = reason;
  }
}
