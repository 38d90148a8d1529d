import { priceOf, toIso, weeklyStarts } from '@baylet/rules'
import type { BookingDetail, RefusalBody, SeriesPreview, SpotDetail } from '@baylet/types'
import { useMemo } from 'react'
import { useAdapters } from '@/context/AdaptersContext'
import { usePreferences } from '@/context/PreferencesContext'
import { serverNow } from '@/services/ClockService'
import * as PaymentService from '@/services/PaymentService'
import type { Order } from '@/types/stay'
import { useAction } from './useAction'
import { useOnce } from './useOnce'
import { type Loadable, useRead } from './useRead'

interface Reservation {
  /** Of a repeated stay; null while that has no dates. */
  preview: Loadable<SeriesPreview> | null
  /** How many bookings Confirm would make, and for how much. */
  count: number
  total: number
  busy: boolean
  /** Why the order, as it now stands, was refused. */
  refusal: RefusalBody | undefined
  confirm(vehicleId: string): void
}

/** Prices an order as the driver changes it, and places it. */
export const useReserve = (
  spot: SpotDetail,
  order: Order,
  onDone: (result: BookingDetail | PaymentService.SeriesOutcome) => void,
): Reservation => {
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
  const preview = useRead('previewSeries', { body: { ...what, starts } }, { enabled: starts.length > 0 })
  const freeStarts = preview.data?.dates.filter(({ clash }) => !clash).map((date) => date.startAt) ?? []
  const total = repeat ? (preview.data?.totalPrice ?? 0) : priceOf(spot, unit, quantity)

  const wish = JSON.stringify([spot.id, order])
  const place = useAction(
    async ({ vehicleId }: { wish: string; vehicleId: string }) => {
      const body = { ...what, vehicleId, paymentMethod, expectedPrice: total }
      prefer({ paymentMethod })
      if (repeat) {
        return PaymentService.payEach(
          wallet,
          (await once(wish, 'reserveSeries', { body: { ...body, starts: freeStarts } })).items,
        )
      }
      return once(wish, 'reserve', { body: { ...body, startAt: startAt ?? toIso(serverNow()) } })
    },
    { onDone },
  )

  return {
    preview: starts.length > 0 ? preview : null,
    count: repeat ? freeStarts.length : 1,
    total,
    busy: place.busy,
    refusal: place.input?.wish === wish ? place.refusal : undefined,
    confirm: (vehicleId) => place.run({ wish, vehicleId }),
  }
}
