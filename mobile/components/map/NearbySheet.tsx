import type { NearbyZone } from '@baylet/types'
import BottomSheet, { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet'
import { type ReactElement, type ReactNode, use, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import PassCard from '@/components/booking/PassCard'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Spinner from '@/components/ui/Spinner'
import Text from '@/components/ui/Text'
import { COLUMN, FLOATING, RADII, SIZES } from '@/config/theme.config'
import { FocusContext } from '@/context/FocusContext'
import { usePalette } from '@/context/PaletteContext'
import type { Nearby } from '@/hooks/map/useNearby'
import { useBackButton } from '@/hooks/useBackButton'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import NearbyCard from './NearbyCard'

interface NearbySheetProps {
  nearby: Nearby
  selectedId: string | null
  /** The room that it leaves above when raised, and its height at rest. */
  insets: { top: number; bottom: number }
  /** Follows the sheet's top edge. */
  top: SharedValue<number>
  whenEmpty: ReactElement
}

const LOWERED_HEIGHT = 58
const AT_REST = 1
const RAISED = 2

const Gap = (): ReactNode => <View style={styles.gap} />

const priceRank = (zone: NearbyZone): number => (zone.freeSpots > 0 ? Number(zone.lowestPrice) : Number.MAX_VALUE)

const NearbySheet = ({
  nearby: { data, stay, outdated },
  selectedId,
  insets,
  top,
  whenEmpty,
}: NearbySheetProps): ReactNode => {
  const { card, border } = usePalette()
  const online = useOnline()
  const sheet = useRef<BottomSheet>(null)
  const list = useRef<BottomSheetFlatListMethods>(null)
  const [raised, setRaised] = useState(false)
  const [byPrice, setByPrice] = useState(false)

  // The server gives them nearest first.
  const zones = useMemo(() => {
    const ordered = byPrice
      ? data?.slice().sort((a, b) => priceRank(a) - priceRank(b) || a.distance - b.distance)
      : data
    return (
      ordered && [...ordered.filter(({ id }) => id === selectedId), ...ordered.filter(({ id }) => id !== selectedId)]
    )
  }, [data, selectedId, byPrice])

  useEffect(() => {
    if (selectedId) {
      sheet.current?.snapToIndex(AT_REST)
      list.current?.scrollToOffset({ offset: 0, animated: false })
    }
  }, [selectedId])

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
      onChange={(index) => setRaised(index === RAISED)}
    >
      <View style={[styles.grip, { backgroundColor: border }]} />
      <Row gap={0} style={styles.bar}>
        <Text kind="section" level={2} numberOfLines={1} grow>
          {zones?.length ? t('map.nearbyCount', { count: zones.length }) : t('map.nearby')}
        </Text>
        {outdated && online && <Spinner />}
        {zones && zones.length > 1 && (
          <Button
            small
            look="link"
            icon="swap-vert"
            label={t(byPrice ? 'map.cheapest' : 'map.nearest')}
            onPress={() => setByPrice(!byPrice)}
          />
        )}
        <IconButton
          icon={raised ? 'expand-more' : 'expand-less'}
          label={t(raised ? 'map.showMap' : 'map.showList')}
          onPress={() => sheet.current?.snapToIndex(raised ? AT_REST : RAISED)}
        />
      </Row>
      <BottomSheetFlatList
        ref={list}
        tabIndex={0}
        data={zones}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={3}
        renderItem={({ item }) => <NearbyCard zone={item} stay={stay} selected={item.id === selectedId} />}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={selectedId ? null : PassCard}
        ListEmptyComponent={whenEmpty}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  sheet: { ...FLOATING, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  grip: { alignSelf: 'center', width: 36, height: 4, marginTop: 8, borderRadius: 2 },
  bar: { ...COLUMN, paddingVertical: 0, paddingRight: 6 },
  content: { ...COLUMN, paddingTop: 4 },
  gap: { height: SIZES.gap },
})

export default NearbySheet
