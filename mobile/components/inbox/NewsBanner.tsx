import { useIsMutating } from '@tanstack/react-query'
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
  // The news of an action can arrive before its reply.
  const acting = useIsMutating() > 0

  useEffect(() => {
    if (acting && data) {
      return
    }
    const arrived = data?.filter(({ id, read }) => !read && seen.current?.has(id) === false) ?? []
    seen.current = data ? new Set(data.map(({ id }) => id)) : null
    const known = arrived.filter(InboxService.isOldNews)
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
  }, [data, acting])

  return null
}

export default NewsBanner
