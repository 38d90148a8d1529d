import type { Place } from '@baylet/types'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import SearchBox from '@/components/form/SearchBox'
import Card from '@/components/ui/Card'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { COLUMN, FLOATING, SIZES } from '@/config/theme.config'
import { useAddresses } from '@/hooks/map/useAddresses'
import { t } from '@/lang/i18n'
import { messageOf } from '@/services/apiClient'
import * as RegionService from '@/services/RegionService'
import type { Position } from '@/types/map'
import SearchChips from './SearchChips'
import Suggestions from './Suggestions'

interface MapControlsProps {
  near: Position | null
  timeZone: string
  /** Shown under the chips. */
  children: ReactNode
  typing: boolean
  onTyping(typing: boolean): void
  onPlace(place: Place): void
}

const SAME_PLACE_METRES = 20

/** Where, when and what: the controls that float at the top of the map. */
const MapControls = ({ near, timeZone, children, typing, onTyping, onPlace }: MapControlsProps): ReactNode => {
  const [text, setText] = useState('')
  const [picked, setPicked] = useState<Place>()
  const stillThere = picked && near && !RegionService.isBeyond(SAME_PLACE_METRES, picked, near)
  const { data: places, error, outdated } = useAddresses(typing ? text : '', near)
  const suggesting = typing && Boolean(places ?? error)

  const pick = (place?: Place): void => {
    if (place) {
      onTyping(false)
      setText('')
      setPicked(place)
      onPlace(place)
    }
  }

  // The keyboard's Search key takes the first result for all that was typed, which may still be on its way.
  const submitted = useRef(false)
  const submit = (): void => {
    submitted.current = outdated
    pick(outdated ? undefined : places?.[0])
  }
  const resubmit = useEffectEvent(() => submitted.current && submit())
  useEffect(() => void resubmit(), [outdated])
  const type = (typed: string): void => {
    submitted.current = false
    setText(typed)
    setPicked(undefined)
    onTyping(true)
  }

  return (
    <Stack gap={8} style={[styles.controls, suggesting && styles.overSheet]}>
      <SearchBox
        label={t('map.search')}
        value={stillThere ? picked.label : text}
        maxLength={200}
        style={FLOATING}
        onChange={type}
        onSubmitEditing={submit}
      />
      <SearchChips timeZone={timeZone} hidden={suggesting} />
      {suggesting ? (
        <Card flush style={styles.suggestions}>
          <ScrollView keyboardShouldPersistTaps="handled">
            {places?.length ? (
              <Suggestions places={places} onPick={pick} />
            ) : (
              <Text role="status" kind="detail" ink="muted" style={styles.none}>
                {places ? t('map.noAddress') : messageOf(error)}
              </Text>
            )}
          </ScrollView>
        </Card>
      ) : (
        children
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  controls: { ...COLUMN, position: 'absolute', maxHeight: '100%', padding: 12, pointerEvents: 'box-none' },
  overSheet: { zIndex: 1 },
  suggestions: { ...FLOATING, flexShrink: 1 },
  none: { padding: SIZES.inset },
})

export default MapControls
