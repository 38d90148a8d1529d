import { priceOf, toIso, weeklyStarts } from '@baylet/rules'
import type { BodyInput, Booking, BookingDetail, RefusalBody, SeriesPreview, SpotDetail } from '@baylet/types'
import { useMemo, useState } from 'react'
import { useAdapters } from '@/context/AdaptersContext'
import { usePreferences } from '@/context/PreferencesContext'
import { useAction } from '@/hooks/useAction'
import { useOnce } from '@/hooks/useOnce'
import { type Loadable, useRead } from '@/hooks/useRead'
import { isDefinite, refusalOf } from '@/services/apiClient'
import { serverNow } from '@/services/ClockService'
import * as PaymentService from '@/services/PaymentService'
import * as StayService from '@/services/StayService'
import type { Order } from '@/types/stay'

export type OnPlaced = (result: BookingDetail | PaymentService.SeriesOutcome) => void

export type SentStay = Pick<Booking, 'spotId' | 'startAt'>

interface Reservation {
  /** Of a repeated stay; null while that has no dates. */
  preview: Loadable<SeriesPreview> | null
  /** How many bookings Confirm would make, and for how much. */
  count: number
  total: number
  busy: boolean
  /** Why the order, as it now stands, was refused. */
  refusal: RefusalBody | undefined
  /** The single stays that were sent and got no answer. Any of them may have been booked. */
  unanswered: SentStay[]
  confirm(vehicleId: string, onPlaced: OnPlaced): void
}

const freeStarts = (preview?: SeriesPreview): string[] =>
  preview?.dates.flatMap(({ clash, startAt }) => (clash ? [] : startAt)) ?? []

/** Prices an order as the driver changes it, and places it. */
export const useReserve = (spot: SpotDetail, order: Order): Reservation => {
  const { wallet } = useAdapters()
  const { prefer } = usePreferences()
  const once = useOnce()
  const { repeat, paymentMethod } = order
  const { startAt, unit, quantity } = order.stay
  const { timeZone } = spot.zone

  const what = { spotId: spot.id, unit, quantity }
  const starts = useMemo(
    () =>
      repeat && startAt ? weeklyStarts(Date.parse(startAt), repeat.weekdays, repeat.until, timeZone).map(toIso) : [],
    [repeat, startAt, timeZone],
  )
  const latest = useRead('previewSeries', { body: { ...what, starts } }, { enabled: starts.length > 0 })
  const totalOf = (dates?: SeriesPreview): number => (repeat ? (dates?.totalPrice ?? 0) : priceOf(spot, unit, quantity))

  const wish = JSON.stringify([spot.id, order])
  const [unanswered, setUnanswered] = useState<SentStay[]>([])
  const reserve = (terms: Omit<BodyInput<'reserve'>, 'startAt'>): Promise<BookingDetail> => {
    const body = { ...terms, startAt: toIso(StayService.toRange(order.stay, serverNow()).start) }
    return once('reserve', { body }, wish).catch((error) => {
      if (!isDefinite(error)) {
        setUnanswered([...unanswered, body])
      }
      throw error
    })
  }

  const place = useAction(
    async ({
      vehicleId,
      preview,
    }: {
      wish: string
      vehicleId: string
      preview: Loadable<SeriesPreview>
      onPlaced: OnPlaced
    }) => {
      const body = { ...what, vehicleId, paymentMethod, expectedPrice: totalOf(preview.data) }
      prefer({ paymentMethod, vehicleId })
      if (repeat) {
        const series = await once('reserveSeries', { body: { ...body, starts: freeStarts(preview.data) } }, wish)
        return PaymentService.payEach(wallet, series.items)
      }
      // After an outage, the "Now" that is sent again can be too old. Its refusal shows that nothing was booked.
      return reserve(body).catch((error) =>
        startAt === null && refusalOf(error)?.code === 'start_in_past' ? reserve(body) : Promise.reject(error),
      )
    },
    { onDone: (result, { onPlaced }) => onPlaced(result) },
  )

  const sent = place.input?.wish === wish ? place.input : undefined
  // While the order may have gone through, a new preview would show the driver's own bookings as clashes.
  const preview = sent && place.undecided ? sent.preview : latest
  return {
    preview: starts.length > 0 ? preview : null,
    count: repeat ? freeStarts(preview.data).length : 1,
    total: totalOf(preview.data),
    busy: place.busy,
    refusal: sent && place.refusal,
    unanswered,
    confirm: (vehicleId, onPlaced) => place.run({ wish, vehicleId, preview, onPlaced }),
  }
}
