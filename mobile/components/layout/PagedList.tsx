import { type ReactElement, type ReactNode, useState } from 'react'
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Button from '@/components/ui/Button'
import Spinner from '@/components/ui/Spinner'
import { COLUMN, SIZES } from '@/config/theme.config'
import type { Listing } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import EmptyState, { type EmptyStateProps } from './EmptyState'
import NotLoaded from './NotLoaded'
import PullToRefresh from './PullToRefresh'

interface PagedListProps<Item> {
  source: Listing<Item>
  renderItem: ListRenderItem<Item>
  empty: EmptyStateProps
  header?: ReactElement
  columns?: number
  /** Rows touch each other. */
  tight?: boolean
  keyOf?(item: Item): string
}

export const Gap = (): ReactNode => <View style={styles.gap} />

/** Draws only the rows near the screen, more once it is scrolled, and asks for the next page before they run out. */
const PagedList = <Item,>({
  source,
  renderItem,
  empty,
  header,
  columns = 1,
  tight,
  keyOf,
}: PagedListProps<Item>): ReactNode => {
  const [scrolled, setScrolled] = useState(false)
  return (
    <FlatList
      key={columns}
      tabIndex={0}
      data={source.data}
      renderItem={renderItem}
      keyExtractor={keyOf}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.columns : undefined}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={30}
      windowSize={scrolled ? 5 : 2}
      onScroll={() => setScrolled(true)}
      onEndReached={source.loadMore}
      onEndReachedThreshold={3}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh reload={source.reload} />}
      ItemSeparatorComponent={tight ? undefined : Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        source.data ? <EmptyState {...empty} /> : <NotLoaded source={source} compact={empty.compact} />
      }
      ListFooterComponent={
        source.hasMore ? (
          source.error ? (
            <Button look="link" label={t('common.retry')} onPress={source.loadMore} />
          ) : (
            <Spinner />
          )
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, { paddingBottom: SIZES.gutter + useSafeAreaInsets().bottom }]}
    />
  )
}

const styles = StyleSheet.create({
  content: { ...COLUMN, flexGrow: 1 },
  gap: { height: SIZES.gap },
  columns: { justifyContent: 'space-between' },
  header: { marginBottom: SIZES.gap },
  footer: { paddingTop: SIZES.gutter },
})

export default PagedList
