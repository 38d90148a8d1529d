import { isPassingTrouble } from './models/database'
import { reportFailure } from './setupError'

/** Runs what `start` gives until SIGTERM or Ctrl-C. */
export const runUntilStopped = async (start: () => Promise<{ stop(): Promise<void> }>): Promise<void> => {
  // The queue does not await the statement that ends a job. If that is cut off, the job is released and run again.
  process.on('unhandledRejection', (error) => {
    if (!isPassingTrouble(error)) {
      throw error
    }
  })
  try {
    const running = await start()
    await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
    await running.stop()
  } catch (error) {
    reportFailure(error)
  }
}
