import { chargesOf } from '@/lang/charges'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { KnownBooking } from '@/types/booking'
import { page, tag } from './page'

const STYLE = `
  body { max-width: 150mm; margin: 0 auto; font-size: 11pt }
  .brand { font-size: 24pt }
  h1 { margin: 2mm 0 6mm; font-size: 16pt }
  table { width: 100%; margin-bottom: 6mm; border-collapse: collapse }
  td { padding: 2.2mm 0; border-bottom: 0.3mm solid #d9d8d9; vertical-align: top }
  td:first-child { padding-right: 6mm; white-space: nowrap }
  td + td { text-align: right }
  .total { font-size: 15pt; font-weight: 700 }`

const rows = (lines: [string, string | null | undefined][], className = ''): string =>
  lines
    .map(([label, value]) =>
      value ? `<tr>${tag('td', label, className || 'muted')}${tag('td', value, className)}</tr>` : '',
    )
    .join('')

export const receiptHtml = (booking: KnownBooking, paymentState: string): string => {
  const { items, afterwards } = chargesOf(booking)
  const at = (time: string): string => format.time(time, 'full', booking.timeZone)
  const facts = rows([
    [t('receipt.reference'), booking.id.toUpperCase()],
    [t('receipt.bookedOn'), at(booking.createdAt)],
    [t('booking.driver'), booking.driverName],
    [t('vehicle.one'), booking.plate],
    [t('booking.host'), booking.hostName],
    [t('zone.one'), format.facts(booking.zoneName, booking.address)],
    [t('spot.one'), booking.spotLabel],
    [t('booking.startAt'), at(booking.startAt)],
    [t('booking.endAt'), at(booking.endAt)],
    [t('receipt.status'), t(`status.${booking.status}`)],
    [t('pay.title'), paymentState],
  ])
  const money =
    rows(items) +
    rows([[t('payment.total'), format.money(booking.totalPrice, booking.currency)]], 'total') +
    rows(afterwards)
  const note = t('receipt.note', { currency: booking.currency, timeZone: booking.timeZone })
  const heading = tag('p', 'Baylet', 'brand') + tag('h1', t('receipt.title'))
  return page(
    t('receipt.title'),
    STYLE,
    `${heading}<table>${facts}</table><table>${money}</table>${tag('p', note, 'muted')}`,
  )
}
