import { memo, type ReactNode, use, useMemo, useState } from 'react'
import ToggleChip from '@/components/choice/ToggleChip'
import { FLOATING } from '@/config/theme.config'
import { FocusContext } from '@/context/FocusContext'
import { filterCount, useSearch } from '@/context/SearchContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import FilterSheet from './FilterSheet'

/** Its sheet has too many controls to build during a tap, so a fresh one always waits out of sight. */
const FilterChip = (): ReactNode => {
  const [search] = useSearch()
  const filters = filterCount(search)
  const currency = useRead('health', {}).data?.currency
  const [{ open, visit }, setSheet] = useState({ open: false, visit: 0 })
  const key = JSON.stringify([visit, search])
  const due = useAfterFrame(key, '') === key
  const sheet = useMemo(
    () =>
      due &&
      currency && (
        <FilterSheet key={key} currency={currency} onClose={() => setSheet({ open: false, visit: visit + 1 })} />
      ),
    [due, key, currency, visit],
  )
  return (
    <>
      <ToggleChip
        role="button"
        icon="tune"
        on={filters > 0}
        label={format.facts(t('filter.title'), filters > 0 && String(filters))}
        style={FLOATING}
        onPress={() => setSheet({ open: true, visit })}
      />
      <FocusContext value={use(FocusContext) && open}>{sheet}</FocusContext>
    </>
  )
}

export default memo(FilterChip)
