import type { User as UserReply } from '@baylet/types'
import type { Handler, SignedIn } from '../call'
import { networkOf } from '../http/caller'
import * as PersonalData from '../models/account/PersonalData'
import * as User from '../models/account/User'
import { found, Refusal } from '../refusal'
import { redeemCode, requestCode } from '../services/account/codes'
import { checkPassword, hashPassword } from '../services/account/passwords'
import { removeAccount } from '../services/account/removeAccount'
import { setPassword } from '../services/account/sessions'
import { exportFile } from '../services/exportFile'

export const readMe = async ({ db, userId }: SignedIn): Promise<UserReply> => found(await User.read(db, { id: userId }))

export const removeMe: Handler<'removeMe'> = (call) => removeAccount(call, call.userId)

export const replacePassword: Handler<'replacePassword'> = async (call) => {
  const { db, userId, sessionId, body } = call
  const { user, passwordHash } = found(await User.readLogin(db, 'id', userId))
  const attempt = { source: sessionId, email: user.email, password: body.currentPassword }
  if (!(await checkPassword(call, attempt, passwordHash))) {
    throw new Refusal('wrong_password', { field: 'currentPassword' })
  }
  return setPassword(
    call,
    userId,
    { passwordHash: await hashPassword(call, body.newPassword) },
    { sessionId, passwordHash },
  )
}

export const requestEmailCode: Handler<'requestEmailCode'> = async (call) =>
  requestCode(call, networkOf(call.request), (await readMe(call)).email, 'confirm_address')

export const confirmAddress: Handler<'confirmAddress'> = async (call) => {
  const { email } = await readMe(call)
  const userId = await redeemCode(call, 'confirm_address', { ...call.body, email, network: networkOf(call.request) })
  return found(await User.update(call.db, userId, { emailConfirmed: true }))
}

export const exportMe: Handler<'exportMe'> = async (call) => {
  await call.limits.spend('exports', call.userId)
  const user = await readMe(call)
  return exportFile(call.db, (tx) => PersonalData.writeJson(tx, user))
}
