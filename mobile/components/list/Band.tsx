import { createContext, Fragment, type ReactNode, use, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** After a fling the bands are filled in over this many frames, since all at once would hold the list up. */
const WAVES = 4

const WavesDone = createContext(WAVES)

/** Surrounds a list's bands. Those that are drawn while it is `flung` stay brief until it no longer is. */
export const Waves = ({ flung, children }: { flung: boolean; children: ReactNode }): ReactNode => {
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

export interface BandLook<Item> {
  columns: number
  /** Between rows. */
  gap: number
  rowHeight: number
  renderItem(row: { item: Item }): ReactNode
  renderBrief(item: Item, height: number): ReactNode
}

/** Some rows of a list. Once it has been drawn whole it stays so, until it is reused for others. */
const Band = <Item,>({ items, index, ...look }: BandLook<Item> & { items: Item[]; index: number }): ReactNode => {
  const due = use(WavesDone) > index % WAVES
  const [filledAt, setFilledAt] = useState<number>()
  if (due && filledAt !== index) {
    setFilledAt(index)
  }
  const brief = !due && filledAt !== index
  return (
    <View aria-busy={brief || undefined} style={[{ rowGap: look.gap }, look.columns > 1 && styles.grid]}>
      {items.map((item, place) => (
        <Fragment key={place}>{brief ? look.renderBrief(item, look.rowHeight) : look.renderItem({ item })}</Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
})

export default Band
