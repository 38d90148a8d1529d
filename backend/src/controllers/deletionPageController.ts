import { type RefusalBody, routes } from '@baylet/types'
import type { Request, Response } from 'express'
import type { Handler } from '../call'
import { deletionPage } from '../documents/deletionPage'
import { networkOf, voiceOf } from '../http/caller'
import { checkCode, requestCode } from '../services/account/codes'
import { removeAccount } from '../services/account/removeAccount'

export const showDeletionPage: Handler<'showDeletionPage'> = async ({ request }) =>
  deletionPage(voiceOf(request).language, 'email')

export const requestDeletionCode: Handler<'requestDeletionCode'> = async (call) => {
  await requestCode(call, networkOf(call.request), call.body.email, 'delete_account')
  return deletionPage(voiceOf(call.request).language, 'code', call.body.email)
}

export const deleteAccountByCode: Handler<'deleteAccountByCode'> = async (call) => {
  // The code goes with the account, so it still works after a refusal for live bookings.
  const { userId } = await checkCode(call, 'delete_account', { ...call.body, network: networkOf(call.request) })
  await removeAccount(call, userId)
  return deletionPage(voiceOf(call.request).language, 'done')
}

/** Shows the same step again, with what went wrong. */
export const presentRefusal = ({ message, fields = {} }: RefusalBody, request: Request, response: Response): void => {
  const step = request.route.path === routes.deleteAccountByCode.path ? 'code' : 'email'
  const [problem = message] = Object.values(fields)
  response.type('html').send(deletionPage(voiceOf(request).language, step, String(request.body?.email ?? ''), problem))
}
