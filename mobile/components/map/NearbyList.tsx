import type { NearbyZone } from '@baylet/types'
import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet'
import { memo, type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import PassCard from '@/components/booking/PassCard'
import { hasRoom } from '@/components/listing/vacancy'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import Spinner from '@/components/ui/Spinner'
import Text from '@/components/ui/Text'
import { COLUMN, SIZES } from '@/config/theme.config'
import type { Nearby } from '@/hooks/map/useNearby'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import NearbyCard from './NearbyCard'

export interface NearbyListProps {
  nearby: Nearby
  selectedId: string | null
  whenEmpty: ReactElement
  /** Until then most of the list lies below the screen, and it needs no cards beyond its own height. */
  raised: boolean
  /** At the end of its bar. */
  action: ReactNode
}

const TOP = { offset: 0, animated: false }

const Gap = memo(function Gap(): ReactNode {
  return <View style={styles.gap} />
})

const priceRank = (zone: NearbyZone): number => (hasRoom(zone) ? Number(zone.lowestPrice) : Number.MAX_VALUE)

const NearbyList = ({
  nearby: { data, stay, outdated, doubt },
  selectedId,
  whenEmpty,
  raised,
  action,
}: NearbyListProps): ReactNode => {
  const online = useOnline()
  const list = useRef<BottomSheetFlatListMethods>(null)
  const [wantsCheapest, setWantsCheapest] = useState(false)
  const byPrice = useAfterFrame(wantsCheapest)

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
      list.current?.scrollToOffset(TOP)
    }
  }, [selectedId])

  const switchOrder = (): void => {
    list.current?.scrollToOffset(TOP)
    setWantsCheapest(!wantsCheapest)
  }

  const renderCard = useCallback(
    ({ item }: { item: NearbyZone }) => (
      <NearbyCard zone={item} stay={stay} doubt={doubt} selected={item.id === selectedId} />
    ),
    [stay, doubt, selectedId],
  )

  return (
    <>
      <Row gap={0} style={styles.bar}>
        <Text kind="section" level={2} numberOfLines={1} grow>
          {zones?.length
            ? t(outdated && !online ? 'map.savedCount' : 'map.nearbyCount', { count: zones.length })
            : t('map.nearby')}
        </Text>
        {outdated && online && <Spinner />}
        {zones && zones.length > 1 && (
          <Button
            small
            look="link"
            icon="swap-vert"
            label={t(wantsCheapest ? 'map.cheapest' : 'map.nearest')}
            onPress={switchOrder}
          />
        )}
        {action}
      </Row>
      <BottomSheetFlatList
        ref={list}
        tabIndex={0}
        data={zones}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={raised ? 3 : 1}
        renderItem={renderCard}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={selectedId ? null : PassCard}
        ListEmptyComponent={whenEmpty}
        contentContainerStyle={styles.content}
      />
    </>
  )
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, paddingVertical: 0, paddingRight: 6 },
  content: { ...COLUMN, paddingTop: 4 },
  gap: { height: SIZES.gap },
})

export default NearbyList
