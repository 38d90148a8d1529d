import { createHmac } from 'node:crypto'
import { Semaphore } from 'async-mutex'
import bcrypt from 'bcrypt'
import type { Visit } from '../../call'

// bcrypt reads only 72 bytes, so it gets a digest of the whole password.
const digest = (password: string): string =>
  createHmac('sha256', 'baylet password').update(password.normalize('NFC')).digest('base64')

/** Node has four threads for such work. A rush of sign-ins must leave one for gzip and files. */
const hashers = new Semaphore(3)

export const hashPassword = ({ settings }: Pick<Visit, 'settings'>, password: string): Promise<string> =>
  hashers.runExclusive(() => bcrypt.hash(digest(password), settings.PASSWORD_COST))

/**
 * Failures count against their source (a network, or a signed-in device) and against the account from that source,
 * never against the account alone: a stranger must not be able to lock its owner out.
 */
export const checkPassword = async (
  visit: Visit,
  attempt: { source: string; email: string; password: string },
  hash: string | undefined,
): Promise<boolean> => {
  const count = (step: 'check' | 'spend'): Promise<unknown> =>
    Promise.all([
      visit.limits[step]('wrongPasswords', `${attempt.source} ${attempt.email}`),
      visit.limits[step]('failuresByNetwork', attempt.source),
    ])

  await count('check')
  // An unknown address takes as long as a known one.
  const right = hash
    ? await hashers.runExclusive(() => bcrypt.compare(digest(attempt.password), hash))
    : !(await hashPassword(visit, attempt.password))
  // Checked again, or of many guesses sent at once the right one would still get through.
  await count(right ? 'check' : 'spend')
  return right
}
