import {
  type AdaptiveRenderConfig,
  LegendList,
  type LegendListProps,
  type LegendListRef,
} from '@legendapp/list/react-native'
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react'
import Band, { type BandLook, Waves } from './Band'

/** In points a millisecond. Nobody can read a list that moves at several screens a second. The delay outlasts a slow frame. */
const FLING = { enterVelocity: 7, exitVelocity: 5, exitDelay: 250 }

/** About a screen. The list spends more on moving and measuring an item than on what it holds, so its items are bands of rows. */
const BAND_HEIGHT = 800

const bandsOf = <Item,>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, band) => items.slice(band * size, (band + 1) * size))

const holdTheSame = <Item,>(band: Item[], other: Item[]): boolean =>
  band.length === other.length && band.every((item, at) => item === other[at])

interface RecycledListProps<Item> extends Omit<BandLook<Item>, 'rowHeight'> {
  data: Item[]
  /** Of a row. */
  estimatedItemSize: number
  keyExtractor(item: Item): string
}

/** Draws rows that scroll away again as others. During a fling it draws brief ones, since whole rows would not keep up. */
const RecycledList = <Item,>({
  data,
  estimatedItemSize,
  keyExtractor,
  columns,
  gap,
  renderItem,
  renderBrief,
  ...list
}: RecycledListProps<Item> & Omit<LegendListProps<Item[]>, keyof RecycledListProps<Item> | 'children'>): ReactNode => {
  const [flung, setFlung] = useState(false)
  const [rowHeight, setRowHeight] = useState(estimatedItemSize)
  const handle = useRef<LegendListRef>(null)
  const rows = Math.round(BAND_HEIGHT / (estimatedItemSize + gap))

  const fling = useMemo(
    (): AdaptiveRenderConfig => ({
      ...FLING,
      onChange: (mode) => {
        setFlung(mode === 'light')
        // Larger text and long labels make rows taller than their estimate. Only the last band can be short of rows.
        const state = handle.current?.getState()
        const measured = state && state.data.length > 1 && state.sizeAtIndex(0)
        setRowHeight((last) => (measured ? Math.round(measured / rows) - gap : last))
      },
    }),
    [rows, gap],
  )
  const renderBand = useCallback(
    ({ item, index }: { item: Item[]; index: number }) => (
      <Band items={item} index={index} {...{ columns, gap, rowHeight, renderItem, renderBrief }} />
    ),
    [columns, gap, rowHeight, renderItem, renderBrief],
  )
  return (
    <Waves flung={flung}>
      <LegendList
        {...list}
        ref={handle}
        recycleItems
        data={useMemo(() => bandsOf(data, rows * columns), [data, rows, columns])}
        itemsAreEqual={holdTheSame}
        keyExtractor={useCallback(([first]: Item[]) => keyExtractor(first), [keyExtractor])}
        estimatedItemSize={rows * (estimatedItemSize + gap) - gap}
        renderItem={renderBand}
        experimental_adaptiveRender={fling}
      />
    </Waves>
  )
}

export default RecycledList
