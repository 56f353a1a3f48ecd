/** Runs the body of a command-line script. A failure prints its message and exits with status 1. */
export function runCommand(runBody: () => Promise<void>): void {
  runBody().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
