import { toIso } from '@baylet/rules'
import type { Handler } from '../call'
import { networkOf, voiceOf } from '../http/caller'
import { translate } from '../lang/i18n'
import * as Session from '../models/account/Session'
import * as User from '../models/account/User'
import { Refusal } from '../refusal'
import { redeemCode, requestCode } from '../services/account/codes'
import { checkPassword, hashPassword } from '../services/account/passwords'
import { openSession, setPassword } from '../services/account/sessions'

export const signUp: Handler<'signUp'> = async (call) => {
  const { db, limits, request, body, now } = call
  await limits.spend('signUps', networkOf(request))
  const { language } = voiceOf(request)
  const passwordHash = await hashPassword(call, body.password)
  // Others see the name, so it is never made from the address.
  const displayName = body.displayName || translate(language, 'common.unnamed')
  const user = await User.insert(db, { email: body.email, passwordHash, displayName, language, createdAt: toIso(now) })
  if (!user) {
    throw new Refusal('email_taken', { field: 'email' })
  }
  return openSession(call, user, passwordHash)
}

export const signIn: Handler<'signIn'> = async (call) => {
  const login = await User.readLogin(call.db, 'email', call.body.email)
  const right = await checkPassword(call, { ...call.body, source: networkOf(call.request) }, login?.passwordHash)
  if (!login || !right) {
    throw new Refusal('wrong_credentials')
  }
  return openSession(call, login.user, login.passwordHash)
}

export const signOut: Handler<'signOut'> = ({ db, sessionId }) => Session.remove(db, sessionId)

export const requestPasswordCode: Handler<'requestPasswordCode'> = (call) =>
  requestCode(call, networkOf(call.request), call.body.email, 'reset_password')

export const recoverPassword: Handler<'recoverPassword'> = async (call) => {
  const userId = await redeemCode(call, 'reset_password', { ...call.body, network: networkOf(call.request) })
  const passwordHash = await hashPassword(call, call.body.password)
  return openSession(call, await setPassword(call, userId, { passwordHash, emailConfirmed: true }), passwordHash)
}
