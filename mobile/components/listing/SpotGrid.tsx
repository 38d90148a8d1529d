import type { ListedSpot } from '@baylet/types'
import { type ReactNode, useCallback, useMemo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import PagedList, { type PagedListProps } from '@/components/layout/PagedList'
import SpotTile, { BriefSpotTile, type SpotTileProps } from './SpotTile'

type SpotGridProps = Pick<PagedListProps<ListedSpot>, 'source' | 'empty' | 'header'> &
  Omit<SpotTileProps, 'spot' | 'doubt' | 'half'>

/** Above this text size, two tiles no longer fit side by side. */
const LARGE_TEXT = 1.3

const rowsOf = (spots: ListedSpot[], columns: number): ListedSpot[][] =>
  Array.from({ length: Math.ceil(spots.length / columns) }, (_, row) => spots.slice(row * columns, (row + 1) * columns))

const keyOf = ([first]: ListedSpot[]): string => first.id

/** It makes its own rows, since the list's columns would leave neighbours of unequal height. */
const SpotGrid = ({ source, currency, takenLabel, onOpen, ...list }: SpotGridProps): ReactNode => {
  const columns = useWindowDimensions().fontScale > LARGE_TEXT ? 1 : 2
  const rows = useMemo(() => source.data && rowsOf(source.data, columns), [source.data, columns])
  const renderRow = useCallback(
    ({ item }: { item: ListedSpot[] }) => (
      <View style={styles.row}>
        {item.map((spot, column) => (
          <SpotTile
            key={column}
            spot={spot}
            currency={currency}
            takenLabel={takenLabel}
            doubt={source.doubt}
            half={columns > 1}
            onOpen={onOpen}
          />
        ))}
      </View>
    ),
    [columns, currency, takenLabel, source.doubt, onOpen],
  )
  const renderBrief = useCallback(
    (row: ListedSpot[]) =>
      row.map(({ label }, column) => <BriefSpotTile key={column} label={label} half={columns > 1} />),
    [columns],
  )
  return (
    <PagedList
      {...list}
      rowHeight={154}
      source={{ ...source, data: rows }}
      keyOf={keyOf}
      renderItem={renderRow}
      renderBrief={renderBrief}
    />
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'space-between' } })

export default SpotGrid
