import type { Notification, NotificationKind } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/ui/Card'
import Icon, { type IconName } from '@/components/ui/Icon'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { FONTS, SIZES } from '@/config/theme.config'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import * as InboxService from '@/services/InboxService'
import OfferButton from './OfferButton'

const ICONS: Record<NotificationKind, IconName> = {
  start_reminder: 'alarm',
  end_reminder: 'hourglass-bottom',
  extension_offer: 'more-time',
  booking_confirmed: 'event-available',
  cash_received: 'payments',
  completed_automatically: 'timer-off',
  booking_cancelled: 'event-busy',
  cancelled_after_access: 'vpn-key',
  booking_moved: 'swap-horiz',
  spot_taken: 'car-crash',
  previous_car_present: 'car-crash',
  payment_refunded: 'account-balance-wallet',
}

const NotificationRow = ({ notification, now }: { notification: Notification; now: number }): ReactNode => {
  const { kind, body, read, createdAt, offer } = notification
  const age = t('inbox.ago', { time: format.duration(now - Date.parse(createdAt)) })
  return (
    <Card flush>
      <Touchable style={styles.body} onPress={() => InboxService.open(notification)}>
        <Icon name={ICONS[kind] ?? 'notifications'} ink={read ? 'muted' : 'accent'} />
        <Stack grow gap={2}>
          <Text kind="detail" style={!read && styles.unread}>
            {body}
          </Text>
          <Text kind="caption" ink={read ? 'muted' : 'accent'}>
            {format.facts(!read && t('inbox.new'), age)}
          </Text>
        </Stack>
      </Touchable>
      {offer && <OfferButton notification={notification} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: 12, padding: SIZES.inset },
  unread: { fontFamily: FONTS.semibold },
})

export default memo(NotificationRow)
