import { LIFECYCLE, MINUTE, qrContent, readShortCode, shortCodeOf, toIso } from '@baylet/rules'
import type { Handler } from '../../call'
import * as Spot from '../../models/listing/Spot'
import { found, Refusal } from '../../refusal'
import { changeBooking, lockOwnBooking } from './access'
import { transition } from './changes'

const MAX_WRONG_CODES = 10
const WRONG_CODE_WINDOW = 10 * MINUTE

const attend =
  (event: 'check_in' | 'check_out', stamp: 'checkedInAt' | 'checkedOutAt'): Handler<'checkIn'> =>
  async (call) => {
    const { now, body } = call
    const result = await changeBooking(call, async (tx) => {
      const booking = await lockOwnBooking(tx, call, 'driver')
      if (!LIFECYCLE[event].from.includes(booking.status)) {
        throw new Refusal('wrong_status')
      }

      const shortCode = readShortCode(body.code)
      const wrongCodes = booking.wrongCodes?.filter((time) => time > now - WRONG_CODE_WINDOW) ?? []
      if (shortCode && wrongCodes.length >= MAX_WRONG_CODES) {
        throw new Refusal('too_often', {
          retryAfterSeconds: Math.ceil((wrongCodes[0] + WRONG_CODE_WINDOW - now) / 1000),
        })
      }

      const { id, qrSecret } = found(await Spot.readSecret(tx, { id: booking.spotId }))
      if (body.code === qrContent(id, qrSecret) || shortCode === shortCodeOf(qrSecret)) {
        return transition(booking, event, now, { [stamp]: toIso(now) })
      }
      return shortCode
        ? { before: booking, booking: { ...booking, wrongCodes: [...wrongCodes, now] }, notices: [] }
        : null
    })
    // Refused only now, so that the wrong try has been committed.
    if (result.status !== LIFECYCLE[event].to) {
      throw new Refusal('qr_mismatch', { field: 'code' })
    }
    return result
  }

export const checkIn = attend('check_in', 'checkedInAt')

export const checkOut = attend('check_out', 'checkedOutAt')
