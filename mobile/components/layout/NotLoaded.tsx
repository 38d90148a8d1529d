import type { ReactNode } from 'react'
import { useAuth } from '@/context/AuthContext'
import { useOnline } from '@/hooks/useOnline'
import type { Loadable } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { messageOf, refusalOf } from '@/services/apiClient'
import EmptyState from './EmptyState'
import Skeleton from './Skeleton'

/** What stands in the place of data that is not here: why not, and what to do. */
const NotLoaded = ({ source, compact }: { source: Loadable<unknown>; compact?: boolean }): ReactNode => {
  const online = useOnline()
  const { requireUser } = useAuth()
  if (source.needsUser) {
    return (
      <EmptyState
        compact={compact}
        icon="lock-outline"
        title={t('auth.needed')}
        action={{ label: t('auth.signIn'), onPress: requireUser }}
      />
    )
  }
  if (!online) {
    return <EmptyState compact={compact} icon="cloud-off" title={t('offline.notSaved')} body={t('offline.willLoad')} />
  }
  if (refusalOf(source.error)?.code === 'not_found') {
    return <EmptyState compact={compact} icon="search-off" title={messageOf(source.error)} />
  }
  if (source.error) {
    const action = { label: t('common.retry'), onPress: source.reload }
    return (
      <EmptyState
        compact={compact}
        icon="error-outline"
        title={t('common.loadFailed')}
        body={messageOf(source.error)}
        action={action}
      />
    )
  }
  return <Skeleton />
}

export default NotLoaded
