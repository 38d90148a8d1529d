import type { ListedSpot } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { t } from '@/lang/i18n'
import { kindOf, ratesOf, TYPE_ICONS } from './spotKinds'

export interface SpotTileProps {
  spot: ListedSpot
  currency: string
  /** What to call a spot that is not free. */
  takenLabel: string
  half: boolean
  onOpen(spot: ListedSpot): void
}

const SpotTile = ({ spot, currency, takenLabel, half, onOpen }: SpotTileProps): ReactNode => {
  const [hourly, daily] = ratesOf(spot, currency)
  const free = spot.status === 'free'
  return (
    <Card style={[styles.tile, half && styles.half]} onPress={() => onOpen(spot)}>
      <Row top>
        <Text kind="name" grow>
          {spot.label}
        </Text>
        <Icon name={TYPE_ICONS[spot.type]} ink={free ? 'accent' : 'muted'} />
      </Row>
      <Text kind="detail" ink="muted" style={styles.detail}>
        {kindOf(spot)}
      </Text>
      <Text kind="section">{hourly}</Text>
      <Text kind="detail" ink="muted" style={styles.detail}>
        {daily}
      </Text>
      <Row style={styles.status}>
        <Pill tone={free ? 'free' : 'expired'} label={free ? t('spot.free') : takenLabel} />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: { width: '100%', gap: 0, padding: 12 },
  half: { width: '48.6%' },
  detail: { marginBottom: 6 },
  status: { marginTop: 'auto' },
})

export default memo(SpotTile)
