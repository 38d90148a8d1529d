import BottomSheet from '@gorhom/bottom-sheet'
import { type ReactNode, use, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import IconButton from '@/components/ui/IconButton'
import { FLOATING, RADII } from '@/config/theme.config'
import { FocusContext } from '@/context/FocusContext'
import { usePalette } from '@/context/PaletteContext'
import { useBackButton } from '@/hooks/useBackButton'
import { t } from '@/lang/i18n'
import NearbyList, { type NearbyListProps } from './NearbyList'

interface NearbySheetProps extends Omit<NearbyListProps, 'raised' | 'action'> {
  /** The room that it leaves above when raised, and its height at rest. */
  insets: { top: number; bottom: number }
  /** Follows the sheet's top edge. */
  top: SharedValue<number>
}

const LOWERED_HEIGHT = 58
const AT_REST = 1
const RAISED = 2

const NearbySheet = ({ insets, top, ...list }: NearbySheetProps): ReactNode => {
  const { card, border } = usePalette()
  const sheet = useRef<BottomSheet>(null)
  const [raised, setRaised] = useState(false)

  useEffect(() => {
    if (list.selectedId) {
      sheet.current?.snapToIndex(AT_REST)
    }
  }, [list.selectedId])

  useBackButton(use(FocusContext) && raised, () => sheet.current?.snapToIndex(AT_REST))

  return (
    <BottomSheet
      ref={sheet}
      index={AT_REST}
      snapPoints={useMemo(() => [LOWERED_HEIGHT, insets.bottom, '100%'], [insets])}
      topInset={insets.top}
      animatedPosition={top}
      enableDynamicSizing={false}
      animateOnMount={false}
      // Left on, these would make the whole sheet one slider to a screen reader; the button in its bar does that job.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: card }]}
      onChange={useCallback((index: number) => setRaised(index === RAISED), [])}
    >
      <View style={[styles.grip, { backgroundColor: border }]} />
      <NearbyList
        {...list}
        raised={raised}
        action={
          <IconButton
            icon={raised ? 'expand-more' : 'expand-less'}
            label={t(raised ? 'map.showMap' : 'map.showList')}
            onPress={() => sheet.current?.snapToIndex(raised ? AT_REST : RAISED)}
          />
        }
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  sheet: { ...FLOATING, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  grip: { alignSelf: 'center', width: 36, height: 4, marginTop: 8, borderRadius: 2 },
})

export default NearbySheet
