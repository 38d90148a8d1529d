import { memo, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import ToggleChip from '@/components/choice/ToggleChip'
import Row from '@/components/ui/Row'
import { FLOATING } from '@/config/theme.config'
import { filterCount, useSearch } from '@/context/SearchContext'
import { useNow } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import FilterSheet from './FilterSheet'
import WhenSheet from './WhenSheet'

/** When and what the driver is looking for, each with a sheet that stays open if the chips are `hidden`. */
const SearchChips = ({ timeZone, hidden }: { timeZone: string; hidden: boolean }): ReactNode => {
  const [search] = useSearch()
  const { stay } = search
  const filters = filterCount(search)
  const now = useNow()
  const currency = useRead('health', {}).data?.currency
  const [sheet, setSheet] = useState<'when' | 'filters' | null>(null)
  return (
    <>
      {!hidden && (
        <Row wrap gap={8} style={styles.chips}>
          <ToggleChip
            role="button"
            icon="schedule"
            on={stay !== null}
            label={stay ? format.stay(stay, timeZone, now) : t('stay.now')}
            accessibilityHint={t('stay.when')}
            style={FLOATING}
            onPress={() => setSheet('when')}
          />
          <ToggleChip
            role="button"
            icon="tune"
            on={filters > 0}
            label={format.facts(t('filter.title'), filters > 0 && String(filters))}
            style={FLOATING}
            onPress={() => setSheet('filters')}
          />
        </Row>
      )}
      {sheet === 'when' && <WhenSheet timeZone={timeZone} onClose={() => setSheet(null)} />}
      {sheet === 'filters' && currency && <FilterSheet currency={currency} onClose={() => setSheet(null)} />}
    </>
  )
}

const styles = StyleSheet.create({ chips: { alignSelf: 'flex-start' } })

export default memo(SearchChips)
