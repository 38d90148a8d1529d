import type { OwnSpot } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode, use } from 'react'
import { StyleSheet } from 'react-native'
import { kindOf, ratesOf } from '@/components/listing/spotKinds'
import SpotPhoto from '@/components/listing/SpotPhoto'
import Card, { BriefCard } from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SelectionContext } from '@/context/SelectionContext'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

interface OwnSpotRowProps {
  spot: OwnSpot
  onEdit(spot: OwnSpot): void
}

interface TickableRowProps extends OwnSpotRowProps {
  /** Both are undefined unless spots are being selected. */
  selected?: boolean
  toggle?(id: string): void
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

const TickableRow = memo(function TickableRow({ spot, selected, toggle, onEdit }: TickableRowProps): ReactNode {
  const navigation = useNavigation<Navigation>()
  return (
    <Card flush selected={selected} style={styles.card}>
      <Touchable
        role={toggle ? 'checkbox' : 'button'}
        aria-checked={selected}
        style={styles.body}
        onPress={() => (toggle ? toggle(spot.id) : onEdit(spot))}
      >
        <KeptSummary spot={spot} />
        {toggle && (
          <Icon name={selected ? 'check-box' : 'check-box-outline-blank'} ink={selected ? 'accent' : 'muted'} />
        )}
      </Touchable>
      {!toggle && (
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
})

const OwnSpotRow = (props: OwnSpotRowProps): ReactNode => {
  const selection = use(SelectionContext)
  return <TickableRow {...props} selected={selection?.ids.has(props.spot.id)} toggle={selection?.toggle} />
}

export const briefOwnSpotRow = ({ label }: OwnSpot, height: number): ReactNode => (
  <BriefCard kind="section" label={label} height={height} style={styles.brief} />
)

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 8 },
  brief: { paddingTop: 12, paddingLeft: 76 },
  title: { flexShrink: 1 },
  qr: { marginRight: 4 },
})

export default OwnSpotRow
