import { codeIn } from './smtp'

/** Does what is due and queued, and tries again what has failed. */
export const runJobs = (world, minutesLater = 0) => world.setClock(world.runtime.clock() + minutesLater * 60_000)

const ASK = {
  confirm: (user) => user.call('requestEmailCode'),
  reset: ({ call, email }) => call('requestPasswordCode', { body: { email } }),
  delete: ({ call, email }) => call('requestDeletionCode', { body: new URLSearchParams({ email }) }),
}

/** Asks for a code and reads it from the mail. */
export const mailedCode = async (world, user, purpose, inbox = world.outbox) => {
  await ASK[purpose](user)
  await runJobs(world)
  return codeIn(inbox.findLast((mail) => mail.to === user.email))
}

export const otherThan = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`
