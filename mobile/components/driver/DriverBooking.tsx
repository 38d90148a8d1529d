import { allows, eventRefusal, isLive, opensAt } from '@baylet/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useEffect, useRef } from 'react'
import type { ScrollView } from 'react-native'
import CancelNotice from '@/components/booking/CancelNotice'
import NextStep from '@/components/booking/NextStep'
import Pass from '@/components/booking/Pass'
import PaymentCard from '@/components/booking/PaymentCard'
import { placeOf } from '@/components/booking/wording'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { useAdapters } from '@/context/AdaptersContext'
import { useConfirm } from '@/context/ConfirmContext'
import { useBookingAction } from '@/hooks/booking/useBooking'
import { useAction } from '@/hooks/useAction'
import { useNow } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import * as ToastService from '@/services/ToastService'
import type { KnownBooking } from '@/types/booking'
import type { Position } from '@/types/map'
import type { Navigation, StackParams } from '@/types/navigation'
import BookingNotices from './BookingNotices'
import DriverMenu from './DriverMenu'
import ExtendSheet from './ExtendSheet'
import PaymentSheet from './PaymentSheet'

interface DriverBookingProps {
  booking: KnownBooking
  /** The sheet that is open. */
  open: StackParams['Booking']['open']
}

const DriverBooking = ({ booking, open }: DriverBookingProps): ReactNode => {
  const { id, lat, lng, spotId, unit, quantity, paymentMethod, status, takenOutcome } = booking
  const navigation = useNavigation<Navigation>()
  const { wallet, outlets } = useAdapters()
  const confirm = useConfirm()
  const now = useNow()
  const show = (sheet?: typeof open): void => navigation.setParams({ open: sheet })

  // What has just happened is said at the top.
  const column = useRef<ScrollView>(null)
  useEffect(() => column.current?.scrollTo({ y: 0 }), [status, takenOutcome])

  const directions = useAction((position: Position) => outlets.openDirections(position, placeOf(booking)))
  const taken = useBookingAction(async () => {
    const after = await call('reportSpotTaken', { id })
    if (after.takenOutcome === takenOutcome) {
      ToastService.show('failed', t('taken.stillNone'))
    }
    return after
  })
  const askTaken = (): void =>
    confirm({ title: t('taken.title'), body: t('taken.body'), action: t('taken.confirm'), onConfirm: taken.run })

  const live = isLive(booking)
  const unpaid = booking.cancelCause === 'payment_failed' || booking.cancelCause === 'hold_lapsed'
  const startAt = unpaid ? booking.startAt : undefined
  const bookAgain =
    spotId && booking.spotListed
      ? () =>
          navigation.navigate('BookingForm', {
            spotId,
            vehicleId: booking.vehicleId ?? undefined,
            unit,
            quantity,
            paymentMethod,
            startAt,
          })
      : undefined
  // The form would wait for the spot before it could ask for its free hours.
  useRead('readSpot', { id: spotId ?? '' }, { enabled: bookAgain !== undefined })

  return (
    <>
      <Column ref={column} refreshes>
        <CancelNotice booking={booking} toDriver />
        <BookingNotices booking={booking} now={now} onPay={() => show('payment')} onTaken={askTaken}>
          <Pass booking={booking} now={now}>
            {live && typeof lat === 'number' && typeof lng === 'number' && (
              <Button
                small
                look="plain"
                icon="directions"
                label={t('booking.directions')}
                onPress={() => directions.run({ lat, lng })}
              />
            )}
          </Pass>
        </BookingNotices>
        <PaymentCard booking={booking} />
        <DriverMenu booking={booking} now={now} onTaken={askTaken} onBookAgain={live ? bookAgain : undefined} />
      </Column>
      {live && (
        <Footer>
          {eventRefusal(booking, 'check_in', now) === 'too_early' && (
            <Text kind="detail" ink="muted" centred>
              {t('booking.checkInFrom', {
                when: format.labelledMoment(opensAt(booking, 'check_in'), booking.timeZone, now),
              })}
            </Text>
          )}
          <Row wrap gap={8}>
            {allows(booking, 'extend', now) && (
              <Button
                needsServer
                grow
                look="second"
                icon="more-time"
                label={t('extend.action')}
                onPress={() => show(booking.walletDue ? 'payment' : 'extension')}
              />
            )}
            <NextStep booking={booking} now={now} onPay={() => show('payment')} />
          </Row>
        </Footer>
      )}
      {!live && bookAgain && (
        <Footer>
          <Button needsServer icon="replay" label={t(unpaid ? 'common.retry' : 'booking.again')} onPress={bookAgain} />
        </Footer>
      )}
      {open === 'extension' && allows(booking, 'extend', now) && (
        <ExtendSheet
          booking={booking}
          now={now}
          onExtended={({ walletDue }) => show(walletDue > 0 ? 'payment' : undefined)}
          onClose={() => show()}
        />
      )}
      {open === 'payment' && wallet && Boolean(booking.walletDue) && (
        <PaymentSheet booking={booking} wallet={wallet} onClose={() => show()} />
      )}
    </>
  )
}

export default DriverBooking
