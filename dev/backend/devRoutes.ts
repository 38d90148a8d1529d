import { found, invalidField } from '@baylet/backend/src/refusal'
import { toIso } from '@baylet/rules'
import { fields } from '@baylet/types'
import express from 'express'
import * as z from 'zod'
import type { DevBackend } from './devBackend'

const clockSchema = z.object({ now: fields.instant })
const paymentSchema = z.object({
  bookingId: fields.id,
  amount: fields.amount,
  outcome: z.enum(['paid', 'failed']).default('paid'),
})

const parse = <Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> => {
  const result = schema.safeParse(body ?? {})
  if (!result.success) {
    throw invalidField(String(result.error.issues[0].path[0]), 'invalid')
  }
  return result.data
}

export const mountDevRoutes = (router: express.Router, { runtime, setClock, wallet, outbox }: DevBackend): void => {
  router.use('/dev', express.json())

  router.get('/dev/clock', (_request, response) => response.json({ now: toIso(runtime.clock()) }))

  router.post('/dev/clock', async (request, response) => {
    await setClock(parse(clockSchema, request.body).now)
    response.json({ now: toIso(runtime.clock()) })
  })

  router.post('/dev/wallet/payments', async (request, response) => {
    const { bookingId, amount, outcome } = parse(paymentSchema, request.body)
    response.status(201).json(await wallet.pay(bookingId, amount, outcome))
  })

  router.get('/dev/wallet/payments/:providerRef', async (request, response) =>
    response.json(found(await wallet.read(request.params.providerRef))),
  )

  router.get('/dev/outbox', (_request, response) => response.json({ items: outbox.toReversed(), nextCursor: null }))
}
