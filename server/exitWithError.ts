/** Ends a command with one line that states the cause. */
export function exitWithError(error: Error): never {
  console.error(`Error: ${error.message}`);
  process.exit(1);
}
