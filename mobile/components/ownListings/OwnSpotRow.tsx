import type { OwnSpot } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { kindOf, ratesOf } from '@/components/listing/spotKinds'
import SpotPhoto from '@/components/listing/SpotPhoto'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

interface OwnSpotRowProps {
  spot: OwnSpot
  /** Undefined unless spots are being selected. */
  selected: boolean | undefined
  onPress(spot: OwnSpot): void
}

const Summary = ({ spot }: { spot: OwnSpot }): ReactNode => (
  <>
    <SpotPhoto thumbnail spot={spot} />
    <Stack grow gap={0}>
      <Row gap={8}>
        <Text kind="section" numberOfLines={1} style={styles.title}>
          {spot.label}
          <Text kind="detail" ink="muted">{`  ${spot.zoneName}`}</Text>
        </Text>
        {!spot.active && <Pill tone="expired" label={t('spots.inactive')} />}
      </Row>
      <Text kind="detail" ink="muted">
        {kindOf(spot)}
      </Text>
      <Text kind="detail">{format.facts(...ratesOf(spot, spot.currency))}</Text>
    </Stack>
  </>
)

/** Ticking every row draws only their boxes again. */
const KeptSummary = memo(Summary)

const OwnSpotRow = ({ spot, selected, onPress }: OwnSpotRowProps): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const selecting = selected !== undefined
  return (
    <Card flush selected={selected} style={styles.card}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        style={styles.body}
        onPress={() => onPress(spot)}
      >
        <KeptSummary spot={spot} />
        {selecting && (
          <Icon name={selected ? 'check-box' : 'check-box-outline-blank'} ink={selected ? 'accent' : 'muted'} />
        )}
      </Touchable>
      {!selecting && (
        <IconButton
          icon="qr-code-2"
          ink="accent"
          label={`${t('qr.show')}: ${spot.label}`}
          style={styles.qr}
          onPress={() => navigation.navigate('SpotQr', { id: spot.id })}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 8 },
  title: { flexShrink: 1 },
  qr: { marginRight: 4 },
})

export default memo(OwnSpotRow)
