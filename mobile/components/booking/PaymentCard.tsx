import type { ReactNode } from 'react'
import AmountRow from '@/components/ui/AmountRow'
import Card from '@/components/ui/Card'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { chargesOf } from '@/lang/charges'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { KnownBooking } from '@/types/booking'
import { paymentOf } from './wording'

const rows = (lines: [string, string][]): ReactNode =>
  lines.map(([label, amount], index) => <AmountRow key={index} label={label} amount={amount} />)

const PaymentCard = ({ booking, forHost }: { booking: KnownBooking; forHost?: boolean }): ReactNode => {
  const { items, afterwards } = chargesOf(booking, forHost)
  return (
    <Card>
      <Row spread wrap>
        <Text kind="section" level={2}>
          {t('pay.title')}
        </Text>
        <Pill {...paymentOf(booking)} />
      </Row>
      {rows(items)}
      <AmountRow total label={t('payment.total')} amount={format.money(booking.totalPrice, booking.currency)} />
      {rows(afterwards)}
      {booking.cashDue > 0 && !forHost && (
        <Text kind="detail" ink="muted">
          {t('pay.cash')}
        </Text>
      )}
    </Card>
  )
}

export default PaymentCard
