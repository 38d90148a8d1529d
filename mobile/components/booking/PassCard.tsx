import { eventRefusal } from '@baylet/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { useLiveBookings } from '@/hooks/booking/useLiveBookings'
import { useNow } from '@/hooks/useNow'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'
import NextStep from './NextStep'
import { countdownOf, spotOf, statusOf } from './wording'

/** The driver's current or next booking, for the Map. */
const PassCard = (): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const { tint } = usePalette()
  const now = useNow()
  // Offline, the saved lists still hold bookings that have ended since.
  const booking = useLiveBookings().find((each) => countdownOf(each, now))
  if (!booking) {
    return null
  }
  const { id } = booking
  return (
    <Card selected style={[styles.card, { backgroundColor: tint }]}>
      <Stack gap={0}>
        <Row spread wrap gap={4}>
          <Text kind="name">{countdownOf(booking, now)}</Text>
          <Pill {...statusOf(booking, now)} />
        </Row>
        <Text kind="detail" numberOfLines={2}>
          {format.facts(spotOf(booking), booking.zoneName)}
        </Text>
      </Stack>
      <Row wrap gap={8}>
        <Button
          small
          grow
          look="plain"
          label={t('booking.view')}
          onPress={() => navigation.navigate('Booking', { id })}
        />
        {eventRefusal(booking, 'check_in', now) !== 'too_early' && (
          <NextStep
            small
            booking={booking}
            now={now}
            onPay={() => navigation.navigate('Booking', { id, open: 'payment' })}
          />
        )}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginBottom: SIZES.gap } })

export default PassCard
