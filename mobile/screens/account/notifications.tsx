import type { Notification } from '@baylet/types'
import { type ReactNode, useCallback } from 'react'
import NotificationRow from '@/components/inbox/NotificationRow'
import Screen from '@/components/layout/Screen'
import PagedList from '@/components/list/PagedList'
import IconButton from '@/components/ui/IconButton'
import { useAction } from '@/hooks/useAction'
import { useInbox } from '@/hooks/useInbox'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

const NotificationsScreen = (): ReactNode => {
  const now = useNow()
  const notifications = useInbox({ limit: 50 })
  const readAll = useAction(() => call('readNotifications', { body: {} }))
  const unread = Boolean(notifications.firstPage?.unreadCount)
  const renderRow = useCallback(
    ({ item }: { item: Notification }) => <NotificationRow notification={item} now={now} />,
    [now],
  )
  return (
    <Screen
      title={t('inbox.title')}
      updatedAt={notifications.updatedAt}
      actions={
        unread && (
          <IconButton
            needsServer
            icon="done-all"
            ink="onBrand"
            label={t('inbox.readAll')}
            busy={readAll.busy}
            onPress={readAll.run}
          />
        )
      }
    >
      <PagedList
        source={notifications}
        renderItem={renderRow}
        empty={{ icon: 'notifications-none', title: t('inbox.none'), body: t('inbox.noneBody') }}
      />
    </Screen>
  )
}

export default NotificationsScreen
