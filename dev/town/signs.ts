import { found } from '@baylet/backend/src/refusal'
import type { Runtime } from '@baylet/backend/src/runtime'
import { qrContent, shortCodeOf } from '@baylet/rules'
import type { SpotQr } from '@baylet/types'

/** What a driver reads when standing at a spot. The API gives it only to the host. */
export const readSign = async ({ db }: Runtime, spotId: string): Promise<Pick<SpotQr, 'content' | 'shortCode'>> => {
  const { rows } = await db.$client.query('select qr_secret as secret from spots where id = $1', [spotId])
  const { secret } = found(rows[0])
  return { content: qrContent(spotId, secret), shortCode: shortCodeOf(secret) }
}
