import { DAY, toIso } from '@baylet/rules'
import type { Session as SessionReply, User as UserReply } from '@baylet/types'
import type { Visit } from '../../call'
import * as Session from '../../models/account/Session'
import * as User from '../../models/account/User'
import { transaction } from '../../models/transaction'
import { found, Refusal } from '../../refusal'

/** Only if the password that was checked is still the account's: a change meanwhile must sign this device out too. */
export const openSession = async (
  { db, tokens, settings, now }: Visit,
  user: UserReply,
  passwordHash: string,
): Promise<SessionReply> => {
  const expiresAt = now + settings.SESSION_DAYS * DAY
  const sessionId = await transaction(db, async (tx) => {
    const current = await User.lock(tx, user)
    if (current?.passwordHash !== passwordHash) {
      throw new Refusal('wrong_credentials')
    }
    if (current.suspended) {
      throw new Refusal('account_suspended')
    }
    return Session.insert(tx, user.id, toIso(expiresAt))
  })
  return { accessToken: await tokens.sign(sessionId, expiresAt), user }
}

/** Signs out every device but that of `changer`, whose proof is void if the password has changed meanwhile. */
export const setPassword = (
  { db }: Visit,
  userId: string,
  values: { passwordHash: string; emailConfirmed?: true },
  changer?: { sessionId: string; passwordHash: string },
): Promise<UserReply> =>
  transaction(db, async (tx) => {
    if (changer && (await User.lock(tx, { id: userId }))?.passwordHash !== changer.passwordHash) {
      throw new Refusal('wrong_password', { field: 'currentPassword' })
    }
    const user = found(await User.update(tx, userId, values))
    await Session.removeAllOf(tx, userId, changer?.sessionId)
    return user
  })
