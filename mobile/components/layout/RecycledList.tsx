import {
  type AdaptiveRenderConfig,
  LegendList,
  type LegendListProps,
  type LegendListRef,
} from '@legendapp/list/react-native'
import { createContext, type ReactNode, use, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** In points a millisecond. Nobody can read a list that moves at several screens a second. */
const FLING = { enterVelocity: 7, exitVelocity: 5, exitDelay: 100 }

/** After a fling the rows are filled in over this many frames, since all at once would hold the list up. */
const WAVES = 8

const WavesDone = createContext(WAVES)

const Waves = ({ flung, children }: { flung: boolean; children: ReactNode }): ReactNode => {
  const [done, setDone] = useState(WAVES)
  if (flung && done > 0) {
    setDone(0)
  }
  useEffect(() => {
    if (!flung && done < WAVES) {
      const frame = requestAnimationFrame(() => setDone(done + 1))
      return () => cancelAnimationFrame(frame)
    }
  }, [flung, done])
  return <WavesDone value={done}>{children}</WavesDone>
}

interface SlotProps {
  index: number
  height: number
  brief: ReactNode
  children: ReactNode
}

/** A row that has been drawn whole stays so. */
const Slot = ({ index, height, brief, children }: SlotProps): ReactNode => {
  const due = use(WavesDone) > index % WAVES
  const [filledAt, setFilledAt] = useState<number>()
  if (due && filledAt !== index) {
    setFilledAt(index)
  }
  return due || filledAt === index ? (
    children
  ) : (
    <View aria-busy style={[styles.brief, { height }]}>
      {brief}
    </View>
  )
}

type RecycledListProps<Item> = Omit<LegendListProps<Item>, 'children' | 'renderItem'> & {
  data: Item[]
  estimatedItemSize: number
  /** Between rows. */
  gap: number
  renderItem(row: { item: Item }): ReactNode
  renderBrief(item: Item): ReactNode
}

/** Draws a row that scrolls away again as another. During a fling it draws brief ones, since whole rows would not keep up. */
const RecycledList = <Item,>({ gap, renderItem, renderBrief, ...list }: RecycledListProps<Item>): ReactNode => {
  const [flung, setFlung] = useState(false)
  const [height, setHeight] = useState(list.estimatedItemSize)
  const handle = useRef<LegendListRef>(null)
  const fling = useMemo(
    (): AdaptiveRenderConfig => ({
      ...FLING,
      onChange: (mode) => {
        setFlung(mode === 'light')
        // Larger text and long labels make rows taller than their estimate.
        const [measured] = Object.values(handle.current?.getState().getAverageItemSizes() ?? {})
        setHeight((last) => (measured ? Math.round(measured.average) - gap : last))
      },
    }),
    [gap],
  )
  const renderSlot = useCallback(
    (row: { item: Item; index: number }) => (
      <Slot index={row.index} height={height} brief={renderBrief(row.item)}>
        {renderItem(row)}
      </Slot>
    ),
    [renderItem, renderBrief, height],
  )
  return (
    <Waves flung={flung}>
      <LegendList {...list} ref={handle} recycleItems renderItem={renderSlot} experimental_adaptiveRender={fling} />
    </Waves>
  )
}

const styles = StyleSheet.create({ brief: { flexDirection: 'row', justifyContent: 'space-between' } })

export default RecycledList
