type Failure = Error & { code?: string };

// PostgreSQL's are a full disk, and a standby that is read-only.
const UNWRITABLE = /^(SQLITE_(FULL|IOERR)|53100|25006)/;

const OUTAGE_CODES = [
  UNWRITABLE,
  /^SQLITE_(BUSY|CANTOPEN)/,
  // PostgreSQL: a broken connection, a lack of resources, a shutdown.
  /^(08...|53...|57P..)$/,
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/,
];

// The driver's own errors have no code.
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable|^timeout exceeded when trying/;

/** The database can't serve just now, and the same call may well work later. */
export function isOutage({ code = '', message }: Failure): boolean {
  return OUTAGE_CODES.some((pattern) => pattern.test(code)) || OUTAGE_MESSAGE.test(message);
}

/** An outage that no read would show. */
export function isUnwritable({ code = '' }: Failure): boolean {
  return UNWRITABLE.test(code);
}
