/** Runs a command-line script, and reports a failure without a stack trace. */
export const runScript = (script: () => Promise<void>): void => {
  script().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
};
