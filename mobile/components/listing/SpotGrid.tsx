import type { ListedSpot } from '@baylet/types'
import { type ReactNode, useCallback } from 'react'
import { useWindowDimensions } from 'react-native'
import PagedList, { type PagedListProps } from '@/components/list/PagedList'
import SpotTile, { briefSpotTile, type SpotTileProps } from './SpotTile'

type SpotGridProps = Pick<PagedListProps<ListedSpot>, 'source' | 'empty' | 'header'> &
  Omit<SpotTileProps, 'spot' | 'doubt' | 'half'>

/** Above this text size, two tiles no longer fit side by side. */
const LARGE_TEXT = 1.3

const SpotGrid = ({ currency, takenLabel, onOpen, ...list }: SpotGridProps): ReactNode => {
  const half = useWindowDimensions().fontScale <= LARGE_TEXT
  const { doubt } = list.source
  const renderTile = useCallback(
    ({ item }: { item: ListedSpot }) => <SpotTile spot={item} {...{ currency, takenLabel, doubt, half, onOpen }} />,
    [currency, takenLabel, doubt, half, onOpen],
  )
  const renderBrief = useCallback(({ label }: ListedSpot, height: number) => briefSpotTile(label, height, half), [half])
  return (
    <PagedList {...list} columns={half ? 2 : 1} rowHeight={154} renderItem={renderTile} renderBrief={renderBrief} />
  )
}

export default SpotGrid
