import { LegendList } from '@legendapp/list/react-native'
import { type ReactElement, type ReactNode, useState } from 'react'
import { type NativeScrollEvent, type NativeSyntheticEvent, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import EmptyState, { type EmptyStateProps } from '@/components/layout/EmptyState'
import NotLoaded from '@/components/layout/NotLoaded'
import PullToRefresh from '@/components/layout/PullToRefresh'
import Button from '@/components/ui/Button'
import Spinner from '@/components/ui/Spinner'
import { COLUMN, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import type { Listing } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import RecycledList from './RecycledList'

export interface PagedListProps<Item> {
  source: Listing<Item>
  empty: EmptyStateProps
  header?: ReactElement
  /** About how tall a row is, which says how many to draw at first. */
  rowHeight?: number
  /** Rows touch each other. */
  tight?: boolean
  /** A new one has every row drawn and measured again. */
  renderItem(row: { item: Item }): ReactElement
  /** For a list of thousands: what a row shows during a fling. Such rows are reused, so they must hold no state. */
  renderBrief?(item: Item, height: number): ReactNode
  /** Of such a list. Its items set their own width. */
  columns?: number
  keyOf?(item: Item): string
}

/**
 * In points. The list draws half as much again ahead, and half of it behind. It grows by a step for each frame of
 * scrolling, so that near rows do not wait for far ones. Reused rows are cheap to keep. Above 50, a list at its
 * top draws one more item, which in a recycled list is a screen of rows.
 */
const REACH = { first: 50, step: 200, plain: 700, recycled: 1500 }

/** About as many as lie behind, five at a time. Flings gather speed, and would stop dead at the end of a page. */
const screensToLoad = (scrolled: number): number => 3 + 5 * Math.trunc(scrolled / 2500)

const NO_ROWS: never[] = []

/** In a browser the list would put this on its element. */
const WITH_KEYBOARD = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' as const } })

const idOf = (item: unknown): string => (item as { id: string }).id

/** Draws only the rows near the screen, more once it is scrolled, and asks for the next page before they run out. */
const PagedList = <Item,>({
  source,
  empty,
  header,
  rowHeight = 100,
  tight,
  renderItem,
  renderBrief,
  columns = 1,
  keyOf = idOf,
}: PagedListProps<Item>): ReactNode => {
  const [reach, setReach] = useState(REACH.first)
  const [screensAhead, setScreensAhead] = useState(screensToLoad(0))
  const keepAhead = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    setReach(Math.min(reach + REACH.step, renderBrief ? REACH.recycled : REACH.plain))
    setScreensAhead(screensToLoad(nativeEvent.contentOffset.y))
  }
  const gap = tight ? 0 : SIZES.gap
  const list = {
    showImmediately: true,
    tabIndex: 0 as const,
    data: source.data ?? NO_ROWS,
    renderItem,
    extraData: renderItem,
    keyExtractor: keyOf,
    estimatedItemSize: rowHeight,
    onEndReached: source.loadMore,
    onEndReachedThreshold: screensAhead,
    drawDistance: reach,
    onScroll: keepAhead,
    ...WITH_KEYBOARD,
    refreshControl: <PullToRefresh />,
    ListHeaderComponent: header,
    ListHeaderComponentStyle: styles.header,
    ListEmptyComponent: source.data ? <EmptyState {...empty} /> : <NotLoaded source={source} compact={empty.compact} />,
    ListFooterComponent: source.hasMore ? (
      source.error ? (
        <Button look="link" label={t('common.retry')} onPress={source.loadMore} />
      ) : (
        <Spinner />
      )
    ) : null,
    ListFooterComponentStyle: styles.footer,
    // A browser scrolls only an opaque list without waiting for the app's thread.
    style: { flex: 1, backgroundColor: usePalette().page },
    contentContainerStyle: [styles.content, { gap, paddingBottom: SIZES.gutter + useSafeAreaInsets().bottom }],
  }
  return renderBrief ? (
    <RecycledList {...list} columns={columns} gap={gap} renderBrief={renderBrief} />
  ) : (
    <LegendList {...list} recycleItems={false} />
  )
}

// In a browser the list takes these as CSS, so they spell out what a phone has by default.
const styles = {
  content: { ...COLUMN, display: 'flex', flexDirection: 'column', flexGrow: 1, marginInline: 'auto' },
  header: { paddingBottom: SIZES.gap },
  footer: { paddingTop: SIZES.gutter },
} as const

export default PagedList
