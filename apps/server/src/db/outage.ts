const OUTAGE_CODES = [
  /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN)/,
  // PostgreSQL: a broken connection, a lack of disk or memory, a shutdown, a read-only standby.
  /^(08...|53...|57P..|25006)$/,
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/,
];

// The driver's own errors have no code.
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable|^timeout exceeded when trying/;

/** The database can't serve just now, and the same call may well work later. */
export function isOutage({ code = '', message }: Error & { code?: string }): boolean {
  return OUTAGE_CODES.some((pattern) => pattern.test(code)) || OUTAGE_MESSAGE.test(message);
}
