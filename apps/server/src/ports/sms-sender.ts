export interface Sms {
  /** E.164 */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the carrier has accepted it. Anything but a `PermanentFailure` is retried. */
  send(sms: Sms): Promise<void>;
}
