import { addedStay } from '@baylet/rules'
import type { Booking, BookingDetail } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import FormSheet from '@/components/overlay/FormSheet'
import LengthStepper from '@/components/reserve/LengthStepper'
import AmountRow from '@/components/ui/AmountRow'
import { useExtend } from '@/hooks/booking/useExtend'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

interface ExtendSheetProps {
  booking: Booking
  now: number
  onExtended(booking: BookingDetail): void
  onClose(): void
}

const ExtendSheet = ({ booking, now, onExtended, onClose }: ExtendSheetProps): ReactNode => {
  const { unit, rate, currency, timeZone, paymentMethod } = booking
  const [quantity, setQuantity] = useState(1)
  const extend = useExtend(booking.id, onExtended)
  const submit = {
    label: t('extend.by', { length: format.length(unit, quantity) }),
    busy: extend.busy,
    onPress: () => extend.run(quantity),
  }
  return (
    <FormSheet title={t('extend.title')} submit={submit} onClose={onClose}>
      <LengthStepper unit={unit} value={quantity} onChange={setQuantity} />
      <AmountRow
        label={t('extend.newEnd')}
        amount={format.labelledMoment(addedStay(booking, quantity).end, timeZone, now)}
      />
      <AmountRow total label={t(`pay.${paymentMethod}`)} amount={format.money(rate * quantity, currency)} />
    </FormSheet>
  )
}

export default ExtendSheet
