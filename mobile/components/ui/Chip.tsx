import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { usePalette } from '@/context/PaletteContext'
import Icon, { type IconName } from './Icon'
import Row from './Row'
import Text from './Text'

/** A fact, not a control. */
const Chip = ({ icon, label }: { icon: IconName; label: string }): ReactNode => (
  <Row gap={5} style={[styles.chip, { backgroundColor: usePalette().fill }]}>
    <Icon name={icon} size={16} />
    <Text kind="detail" style={styles.label}>
      {label}
    </Text>
  </Row>
)

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 4, borderRadius: 6 },
  label: { flexShrink: 1 },
})

export default Chip
