/** An operator needs the cause of a failure, not its stack. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message || error);
    process.exit(1);
  });
}
