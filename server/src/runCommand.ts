/** Runs an entry point. A failure prints its chain of messages and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(formatErrorChain(error));
    process.exit(1);
  }
}

export function formatErrorChain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A failed connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(formatErrorChain).join('; ');
  return error.message + (error.cause ? `\nCause: ${formatErrorChain(error.cause)}` : '');
}
