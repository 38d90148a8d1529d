import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/ui/Card'
import Fact from '@/components/ui/Fact'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { KnownBooking } from '@/types/booking'
import { countdownOf, placeOf, spotOf, statusOf } from './wording'

const TIMES = ['startAt', 'endAt', 'checkedInAt', 'checkedOutAt'] as const

interface PassProps {
  booking: KnownBooking
  now: number
  forHost?: boolean
  /** Under the address. */
  children?: ReactNode
}

/** Where, when and which car. */
const Pass = ({ booking, now, forHost, children }: PassProps): ReactNode => {
  const { tint } = usePalette()
  const { timeZone } = booking
  const person = forHost ? booking.driverName : booking.hostName
  const note = format.timeZoneNote(timeZone, Date.parse(booking.startAt))
  return (
    <Card flush style={styles.pass}>
      <Stack style={[styles.part, { backgroundColor: tint }]}>
        <Row spread wrap gap={4}>
          <Pill {...statusOf(booking, now)} />
          <Text kind="strong">{countdownOf(booking, now)}</Text>
        </Row>
        <Stack gap={0}>
          {booking.spotLabel && <Text kind="display">{spotOf(booking)}</Text>}
          <Text kind="section">{placeOf(booking)}</Text>
          {booking.address && (
            <Text kind="detail" ink="muted">
              {booking.address}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
      <Row wrap top gap={12} style={styles.part}>
        {TIMES.map((field) => {
          const time = booking[field]
          return (
            time && (
              <Fact
                key={field}
                label={t(`booking.${field}`)}
                value={format.time(time, 'time', timeZone)}
                detail={format.facts(format.time(time, 'date', timeZone), note)}
              />
            )
          )
        })}
      </Row>
      <Row wrap top gap={12} style={[styles.part, styles.last]}>
        <Fact
          label={t('vehicle.one')}
          value={booking.plate}
          detail={format.facts(booking.vehicleMake, booking.vehicleColour)}
        />
        {person && <Fact label={t(forHost ? 'booking.driver' : 'booking.host')} value={person} />}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  pass: { overflow: 'hidden' },
  part: { padding: SIZES.inset },
  last: { paddingTop: 0 },
})

export default Pass
