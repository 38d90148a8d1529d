import type { Notification } from '@baylet/types'
import { useEffect, useRef } from 'react'
import { useInbox } from '@/hooks/useInbox'
import { navigationRef } from '@/navigation/navigationRef'
import * as InboxService from '@/services/InboxService'
import { queryClient } from '@/services/queryClient'
import * as ToastService from '@/services/ToastService'
import OfferButton from './OfferButton'

const POLL_MS = 10_000

/** The confirmation of a booking that this phone has only just made, or shown. */
const isOldNews = ({ kind, bookingId }: Notification): boolean =>
  kind === 'booking_confirmed' &&
  (navigationRef.getCurrentRoute()?.name === 'BookingForm' ||
    queryClient.getQueryData(['readBooking', { id: bookingId }]) !== undefined)

/** Shows a banner for a notification that arrives while the app is open. */
const NewsBanner = (): null => {
  const { data } = useInbox({ pollMs: POLL_MS })
  const seen = useRef<Set<string> | null>(null)

  useEffect(() => {
    const arrived = data?.filter(({ id, read }) => !read && seen.current?.has(id) === false) ?? []
    seen.current = data ? new Set(data.map(({ id }) => id)) : null
    const known = arrived.filter(isOldNews)
    if (known.length > 0) {
      InboxService.markRead(known.map(({ id }) => id))
    }
    const news = arrived.find((each) => !known.includes(each))
    if (news) {
      void queryClient.invalidateQueries()
      ToastService.show('news', news.body, {
        extra: <OfferButton key={news.id} notification={news} />,
        onOpen: () => InboxService.open(news),
      })
    }
  }, [data])

  return null
}

export default NewsBanner
