/** A problem with the developer's machine or arguments. Its message says what to do, so no stack is shown. */
export class SetupError extends Error {
  constructor(message) {
    super(message);
    this.stack = message;
  }
}

/** Runs a script's main function. A failure is printed and sets the exit code. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.stack);
    process.exitCode = 1;
  }
}
