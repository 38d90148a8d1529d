import { createHmac } from 'node:crypto'
import { MAILED_CODE_MINUTES, MINUTE, toIso } from '@baylet/rules'
import { MAILED_CODE_LENGTH } from '@baylet/types'
import { customAlphabet } from 'nanoid'
import type { Visit } from '../../call'
import { translate } from '../../lang/i18n'
import * as MailedCode from '../../models/account/MailedCode'
import type { CodePurpose } from '../../models/tables/accounts'
import { Refusal } from '../../refusal'
import type { Runtime } from '../../runtime'

/** Per network and in all, so that one stranger's guesses cannot use up the owner's. */
const TRIES = { maxEach: 5, maxInAll: 10 }

const randomCode = customAlphabet('0123456789', MAILED_CODE_LENGTH)

const keyedHash = ({ settings }: Runtime, salt: string, text: string): string =>
  createHmac('sha256', settings.BAYLET_SECRET).update(`code ${salt} ${text}`).digest('hex')

/** Answers alike whether or not the address has an account. */
export const requestCode = async (
  { db, limits }: Visit,
  network: string,
  email: string,
  purpose: CodePurpose,
): Promise<void> => {
  await limits.spend('codesByNetwork', network)
  await limits.spend('codes', `${network} ${purpose} ${email}`)
  await limits.spend('codesByAddress', `${purpose} ${email}`)
  await MailedCode.request(db, { email, purpose })
}

export const mailCode = async (runtime: Runtime, id: string): Promise<void> => {
  const code = randomCode()
  const expiresAt = toIso(runtime.clock() + MAILED_CODE_MINUTES * MINUTE)
  const armed = await MailedCode.arm(runtime.db, { id, codeHash: keyedHash(runtime, id, code), expiresAt })
  if (armed) {
    const subject = translate(armed.language, `codeSubject.${armed.purpose}`)
    const text = translate(armed.language, 'mail.code', { subject, code, minutes: MAILED_CODE_MINUTES })
    await runtime.mailer.send({ to: armed.email, subject, text })
  }
}

interface CodeAttempt {
  network: string
  email: string
  code: string
}

const wrongCode = (): Refusal => new Refusal('wrong_code', { field: 'code' })

/** Costs a try, and leaves a right code in force. */
export const checkCode = async (
  visit: Visit,
  purpose: CodePurpose,
  { network, email, code }: CodeAttempt,
): Promise<{ id: string; userId: string }> => {
  const source = keyedHash(visit, email, network)
  const sent = await MailedCode.spendTry(visit.db, { email, purpose, source, ...TRIES, now: toIso(visit.now) })
  if (!sent || sent.codeHash !== keyedHash(visit, sent.id, code)) {
    throw wrongCode()
  }
  return sent
}

/** Uses the code up, and gives the id of the user it was sent to. */
export const redeemCode = async (visit: Visit, purpose: CodePurpose, attempt: CodeAttempt): Promise<string> => {
  const sent = await checkCode(visit, purpose, attempt)
  if (!(await MailedCode.remove(visit.db, sent))) {
    throw wrongCode()
  }
  return sent.userId
}
