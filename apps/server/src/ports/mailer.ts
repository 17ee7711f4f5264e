export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted it. */
  send(mail: Mail): Promise<void>;
}
