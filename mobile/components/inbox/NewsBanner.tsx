import { useEffect, useRef } from 'react'
import { useInbox } from '@/hooks/useInbox'
import * as InboxService from '@/services/InboxService'
import { queryClient } from '@/services/queryClient'
import * as ToastService from '@/services/ToastService'
import OfferButton from './OfferButton'

const POLL_MS = 10_000

/** Shows a banner for a notification that arrives while the app is open. */
const NewsBanner = (): null => {
  const { data } = useInbox({ pollMs: POLL_MS })
  const seen = useRef<Set<string> | null>(null)

  useEffect(() => {
    const arrived = data?.filter(({ id, read }) => !read && seen.current?.has(id) === false) ?? []
    seen.current = data ? new Set(data.map(({ id }) => id)) : null
    // A refund comes on the heels of its cause, which matters more.
    const news = arrived.find(({ kind }) => kind !== 'payment_refunded') ?? arrived.at(0)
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
