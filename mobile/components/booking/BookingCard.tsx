import { rangeOf } from '@baylet/rules'
import type { Booking } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/ui/Card'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SIZES } from '@/config/theme.config'
import * as format from '@/lang/format'
import type { Navigation } from '@/types/navigation'
import MarkCashButton from './MarkCashButton'
import { paymentOf, placeOf, spotOf, statusOf } from './wording'

/** A driver looks for the place, and a host for the car. */
const BookingCard = ({ booking, now, forHost }: { booking: Booking; now: number; forHost?: boolean }): ReactNode => {
  const navigation = useNavigation<Navigation>()
  return (
    <Card flush>
      <Touchable style={styles.body} onPress={() => navigation.navigate('Booking', { id: booking.id })}>
        <Stack gap={2}>
          <Row top>
            <Text kind="section" numberOfLines={2} grow>
              {forHost ? format.facts(booking.plate, booking.driverName) : placeOf(booking)}
            </Text>
            <Text kind="section">{format.money(booking.totalPrice, booking.currency)}</Text>
          </Row>
          <Text kind="detail">{format.labelledRange(rangeOf(booking), booking.timeZone)}</Text>
          <Text kind="detail" ink="muted" numberOfLines={1}>
            {format.facts(spotOf(booking), forHost ? booking.zoneName : booking.plate)}
          </Text>
        </Stack>
        <Row wrap gap={6}>
          <Pill {...statusOf(booking, now)} />
          {booking.status !== 'pending_payment' && <Pill {...paymentOf(booking)} />}
        </Row>
      </Touchable>
      {forHost && booking.cashDue > 0 && <MarkCashButton small look="second" booking={booking} style={styles.action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { padding: SIZES.inset, gap: SIZES.gap },
  action: { margin: SIZES.inset, marginTop: 0 },
})

export default memo(BookingCard)
