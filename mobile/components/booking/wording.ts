import { deadlineOf, isOverdue, rangeOf } from '@baylet/rules'
import type { Booking, BookingStatus } from '@baylet/types'
import type { Tone } from '@/config/theme.config'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { KnownBooking } from '@/types/booking'

interface Worded {
  tone: Tone
  label: string
}

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending_payment: 'due',
  confirmed: 'confirmed',
  checked_in: 'free',
  completed: 'done',
  cancelled: 'cancelled',
  expired: 'expired',
}

export const statusOf = (booking: Pick<Booking, 'status' | 'endAt'>, now: number): Worded =>
  isOverdue(booking, now)
    ? { tone: 'cancelled', label: t('status.overdue') }
    : { tone: STATUS_TONES[booking.status], label: t(`status.${booking.status}`) }

export const paymentOf = (booking: KnownBooking): Worded => {
  const { status, paymentStatus, paymentMethod, totalPrice, cashReceived, refundPending = 0 } = booking
  if (totalPrice === 0) {
    return { tone: 'done', label: t('payment.free') }
  }
  if (status === 'cancelled' && paymentMethod === 'cash') {
    return cashReceived > 0
      ? { tone: 'due', label: t('payment.owedBack') }
      : { tone: 'expired', label: t('payment.nothingDue') }
  }
  if (status === 'cancelled' && (paymentStatus === 'paid' || refundPending > 0)) {
    return { tone: 'due', label: t('payment.refunding') }
  }
  const tones = {
    pending: 'due',
    cash_due: 'due',
    paid: 'done',
    cash_received: 'done',
    refunded: 'done',
    failed: 'expired',
  } as const
  return { tone: tones[paymentStatus], label: t(`payment.${paymentStatus}`) }
}

/** "10 min left to pay", "Starts in 20 min", "1 h left" or "5 min over"; null once the booking must have ended. */
export const countdownOf = (booking: Booking, now: number): string | null => {
  const { start, end } = rangeOf(booking)
  const deadline = deadlineOf(booking)
  if (!deadline || deadline.time <= now) {
    return null
  }
  if (booking.status === 'pending_payment') {
    return t('booking.leftToPay', { time: format.duration(deadline.time - now) })
  }
  if (now < start && booking.status !== 'checked_in') {
    return t('booking.startsIn', { time: format.duration(start - now) })
  }
  return t(now < end ? 'booking.left' : 'booking.over', { time: format.duration(Math.abs(end - now)) })
}

export const placeOf = (booking: Booking): string => booking.zoneName ?? t('booking.placeGone')

export const spotOf = (booking: Booking): string | null =>
  booking.spotLabel && t('spot.named', { label: booking.spotLabel })
