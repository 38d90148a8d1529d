import { plainMoney } from '@baylet/rules'
import type { Language } from '@baylet/types'
import { stringify } from 'csv-stringify/sync'
import { translate } from '../lang/i18n'
import type { PaymentLine } from '../models/money/Earnings'

const COLUMNS = ['date', 'zone', 'spot', 'plate', 'method', 'status', 'amount', 'currency'] as const

/** The byte-order mark tells spreadsheets that it is UTF-8, and a cell that looks like a formula is marked as text. */
const linesOf = (payments: PaymentLine[], language: Language, { header = false } = {}): string =>
  stringify(
    payments.map((payment): Record<(typeof COLUMNS)[number], string | null> => ({
      date: payment.localDate,
      zone: payment.zoneName,
      spot: payment.spotLabel,
      plate: payment.plate,
      method: translate(language, `csv.${payment.method}`),
      status: translate(language, `csv.${payment.status}`),
      amount: plainMoney(payment.amount, payment.currency),
      currency: payment.currency,
    })),
    {
      header,
      columns: COLUMNS.map((key) => ({ key, header: translate(language, `csv.${key}`) })),
      bom: header,
      escape_formulas: true,
      // Spreadsheets set to French or Spanish split at semicolons.
      quoted_match: ';',
      record_delimiter: 'windows',
    },
  )

export const earningsCsv = async function* (
  batches: AsyncIterable<PaymentLine[]>,
  language: Language,
): AsyncGenerator<string> {
  yield linesOf([], language, { header: true })
  for await (const payments of batches) {
    yield linesOf(payments, language)
  }
}
