import { priceOf, toIso, weeklyStarts } from '@baylet/rules'
import type { BookingDetail, RefusalBody, SeriesPreview, SpotDetail } from '@baylet/types'
import { useMemo } from 'react'
import { useAdapters } from '@/context/AdaptersContext'
import { usePreferences } from '@/context/PreferencesContext'
import { useAction } from '@/hooks/useAction'
import { useOnce } from '@/hooks/useOnce'
import { type Loadable, useRead } from '@/hooks/useRead'
import { serverNow } from '@/services/ClockService'
import * as PaymentService from '@/services/PaymentService'
import * as StayService from '@/services/StayService'
import type { Order } from '@/types/stay'

export type OnPlaced = (result: BookingDetail | PaymentService.SeriesOutcome) => void

interface Reservation {
  /** Of a repeated stay; null while that has no dates. */
  preview: Loadable<SeriesPreview> | null
  /** How many bookings Confirm would make, and for how much. */
  count: number
  total: number
  busy: boolean
  /** Why the order, as it now stands, was refused. */
  refusal: RefusalBody | undefined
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
        const series = await once(wish, 'reserveSeries', { body: { ...body, starts: freeStarts(preview.data) } })
        return PaymentService.payEach(wallet, series.items)
      }
      const { start } = StayService.toRange(order.stay, serverNow())
      return once(wish, 'reserve', { body: { ...body, startAt: toIso(start) } })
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
    confirm: (vehicleId, onPlaced) => place.run({ wish, vehicleId, preview, onPlaced }),
  }
}
