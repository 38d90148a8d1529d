import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Stack from './Stack'
import Text from './Text'

/** A label over its value. In a wrapping row, two share a line. */
const Fact = ({ label, value, detail }: { label: string; value: string; detail?: string | null }): ReactNode => (
  <Stack gap={1} style={styles.fact}>
    <Text kind="label" ink="muted">
      {label}
    </Text>
    <Text kind="strong">{value}</Text>
    {detail ? (
      <Text kind="detail" ink="muted">
        {detail}
      </Text>
    ) : null}
  </Stack>
)

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: '45%' } })

export default Fact
