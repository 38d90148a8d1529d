import { toIso } from '@baylet/rules'
import type { Handler } from '../call'
import { earningsCsv } from '../documents/earningsCsv'
import { voiceOf } from '../http/caller'
import * as Block from '../models/hosting/Block'
import * as Zone from '../models/listing/Zone'
import * as Earnings from '../models/money/Earnings'
import { owned } from '../refusal'
import { exportFile } from '../services/exportFile'
import { scopeOf } from '../services/money/earnings'

export const listBlocks: Handler<'listBlocks'> = async ({ db, userId, params, query, now }) =>
  Block.listCurrent(db, owned(await Zone.readOwner(db, params), userId).id, query, toIso(now))

export const exportEarnings: Handler<'exportEarnings'> = async (call) => {
  await call.limits.spend('exports', call.userId)
  const scope = await scopeOf(call)
  const { language } = voiceOf(call.request)
  const csv = await exportFile(call.db, (tx) => earningsCsv(Earnings.readPayments(tx, scope), language))
  call.response.attachment(`baylet-earnings-${scope.month}.csv`)
  return csv
}
