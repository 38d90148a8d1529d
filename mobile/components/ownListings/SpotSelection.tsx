import { MAX_SPOTS_AT_ONCE, type OwnSpot } from '@baylet/types'
import { type ReactNode, useCallback, useMemo, useState } from 'react'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import { SelectionContext } from '@/context/SelectionContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import type { Listing } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import BatchEditSheet from './BatchEditSheet'

interface SpotSelectionProps {
  spots: Listing<OwnSpot>
  selecting: boolean
  /** The list of those spots. */
  children: ReactNode
  onDone(): void
}

const NONE: ReadonlySet<string> = new Set()

/** Lets a host tick spots and change them together. */
const SpotSelection = ({ spots, selecting, children, onDone }: SpotSelectionProps): ReactNode => {
  const { data: all = [], hasMore } = spots
  const [ids, setIds] = useState(NONE)
  const [editing, setEditing] = useState(false)
  const toggle = useCallback(
    (id: string) => setIds((last) => new Set(last.has(id) ? [...last].filter((each) => each !== id) : [...last, id])),
    [],
  )
  const ticking = useAfterFrame(selecting)
  const selection = useMemo(() => (ticking ? { ids, toggle } : null), [ticking, ids, toggle])
  if (!ticking && ids !== NONE) {
    setIds(NONE)
  }

  // A filter may have hidden some of those that were ticked.
  const selected = all.filter(({ id }) => ids.has(id))
  const finish = (): void => {
    setEditing(false)
    onDone()
  }

  return (
    <>
      <SelectionContext value={selection}>{children}</SelectionContext>
      {selecting && (
        <Footer inTab>
          <Row wrap gap={8}>
            <Button
              small
              grow
              look="plain"
              label={t(all.length > MAX_SPOTS_AT_ONCE ? 'spots.selectFirst' : 'spots.selectAll', {
                limit: MAX_SPOTS_AT_ONCE,
              })}
              disabled={hasMore}
              onPress={() => setIds(new Set(all.slice(0, MAX_SPOTS_AT_ONCE).map(({ id }) => id)))}
            />
            <Button
              small
              grow
              needsServer
              label={t('spots.change', { count: selected.length })}
              disabled={selected.length === 0}
              onPress={() => setEditing(true)}
            />
          </Row>
        </Footer>
      )}
      {editing && selected[0] && (
        <BatchEditSheet
          ids={selected.map(({ id }) => id)}
          currency={selected[0].currency}
          onDone={finish}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  )
}

export default SpotSelection
