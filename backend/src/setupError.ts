/** A fault that the operator can mend. Its message is all that they need to see. */
export class SetupError extends Error {}

export const reportFailure = (error: unknown): void => {
  console.error(error instanceof SetupError ? error.message : error)
  process.exitCode = 1
}
