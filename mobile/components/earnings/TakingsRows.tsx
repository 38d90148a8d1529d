import type { Takings } from '@baylet/types'
import type { ReactNode } from 'react'
import AmountRow from '@/components/ui/AmountRow'
import Stack from '@/components/ui/Stack'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

const PARTS = ['wallet', 'cashReceived', 'cashDue', 'refunded'] as const

interface TakingsRowsProps {
  takings: Takings & { occupancy: number | null }
  currency: string
  /** Stands in for each figure. */
  blank?: string
}

const TakingsRows = ({ takings, currency, blank }: TakingsRowsProps): ReactNode => (
  <Stack gap={6}>
    {PARTS.map((part) => (
      <AmountRow key={part} label={t(`earnings.${part}`)} amount={blank ?? format.money(takings[part], currency)} />
    ))}
    {takings.occupancy !== null && (
      <AmountRow label={t('earnings.occupancy')} amount={blank ?? format.percent(takings.occupancy)} />
    )}
  </Stack>
)

export default TakingsRows
