import type { ListedSpot } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Card, { BriefCard } from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import type { Doubt } from '@/hooks/useDoubt'
import { kindOf, ratesOf, TYPE_ICONS } from './spotKinds'
import { vacancyOfSpot } from './vacancy'

export interface SpotTileProps {
  spot: ListedSpot
  currency: string
  /** What to call a spot that is not free. */
  takenLabel: string
  doubt: Doubt | null
  half: boolean
  onOpen(spot: ListedSpot): void
}

const SpotTile = ({ spot, currency, takenLabel, doubt, half, onOpen }: SpotTileProps): ReactNode => {
  const [hourly, daily] = ratesOf(spot, currency)
  const vacancy = vacancyOfSpot(spot.status, takenLabel, doubt)
  return (
    <Card style={[styles.tile, half && styles.half]} onPress={() => onOpen(spot)}>
      <Row top>
        <Text kind="name" grow>
          {spot.label}
        </Text>
        <Icon name={TYPE_ICONS[spot.type]} ink={vacancy.tone === 'free' ? 'accent' : 'muted'} />
      </Row>
      <Text kind="detail" ink="muted" style={styles.detail}>
        {kindOf(spot)}
      </Text>
      <Text kind="section">{hourly}</Text>
      <Text kind="detail" ink="muted" style={styles.detail}>
        {daily}
      </Text>
      <Row style={styles.status}>
        <Pill {...vacancy} />
      </Row>
    </Card>
  )
}

export const briefSpotTile = (label: string, height: number, half: boolean): ReactNode => (
  <BriefCard kind="name" label={label} height={height} style={[styles.tile, half && styles.half]} />
)

const styles = StyleSheet.create({
  tile: { width: '100%', gap: 0, padding: 12 },
  half: { width: '48.6%' },
  detail: { marginBottom: 6 },
  status: { marginTop: 'auto' },
})

export default memo(SpotTile)
