/** Joins the messages of `error` and of its chain of causes into one line. */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause === undefined) return error.message;
  return `${error.message.replace(/\.$/, '')}: ${formatError(error.cause)}`;
}

/** Runs the main function of a command. A failure prints one line and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(formatError(error));
    process.exit(1);
  });
}
