import type { ReactNode, Ref } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, SIZES } from '@/config/theme.config'
import PullToRefresh from './PullToRefresh'

interface ColumnProps {
  ref?: Ref<ScrollView>
  children: ReactNode
  /** It can be pulled down to read the screen again. */
  refreshes?: boolean
}

/** A screen's scrolling content. */
const Column = ({ ref, children, refreshes }: ColumnProps): ReactNode => (
  <ScrollView
    ref={ref}
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    refreshControl={refreshes ? <PullToRefresh /> : undefined}
    contentContainerStyle={[styles.content, { paddingBottom: SIZES.gutter + useSafeAreaInsets().bottom }]}
  >
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({ content: { ...COLUMN, flexGrow: 1, gap: SIZES.gap } })

export default Column
