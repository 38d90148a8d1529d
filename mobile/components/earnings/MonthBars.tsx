import { takenOf, decimalsOf } from '@baylet/rules'
import type { Earnings } from '@baylet/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { usePalette } from '@/context/PaletteContext'
import * as format from '@/lang/format'

const TALLEST = 96

interface MonthBarsProps {
  earnings: Earnings
  /** Stands in for each figure. */
  blank?: string
  onPick(month: string): void
}

const MonthBars = ({ earnings, blank, onPick }: MonthBarsProps): ReactNode => {
  const { months, currency } = earnings
  const { brand, outline } = usePalette()
  const most = Math.max(1, ...months.map(takenOf))
  const whole = 10 ** decimalsOf(currency)
  return (
    <Row gap={2} style={styles.chart}>
      {months.map((each) => {
        const [taken, chosen] = [takenOf(each), !blank && each.month === earnings.month]
        const ink = chosen ? 'text' : 'muted'
        return (
          <Touchable
            key={each.month}
            aria-label={`${format.month(each.month, 'month')}: ${blank ?? format.money(taken, currency)}`}
            style={styles.month}
            onPress={() => onPick(each.month)}
          >
            <Text kind="caption" ink={ink} numberOfLines={1} adjustsFontSizeToFit>
              {blank ?? format.moneyBriefly(Math.round(taken / whole) * whole, currency)}
            </Text>
            <View
              style={[styles.bar, { height: 2 + (TALLEST * taken) / most, backgroundColor: chosen ? brand : outline }]}
            />
            <Text
              kind={chosen ? 'label' : 'caption'}
              ink={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.name}
            >
              {format.month(each.month, 'monthShort')}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  chart: { alignItems: 'stretch' },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  bar: { width: 28, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  name: { lineHeight: 18 },
})

export default MonthBars
