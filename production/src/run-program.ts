/** An operator needs the cause of a failure, not its stack. */
export function runProgram(main: () => Promise<void>): void {
  // The database and its backups are for this account's eyes only.
  process.umask(0o077);
  main().catch((error: Error) => {
    console.error(error.message || error);
    process.exit(1);
  });
}
