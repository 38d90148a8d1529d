import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import IconButton from '@/components/ui/IconButton'
import LiveText from '@/components/ui/LiveText'
import Row from '@/components/ui/Row'
import { RADII } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'

const KINDS = {
  length: { down: 'remove', up: 'add' },
  day: { down: 'chevron-left', up: 'chevron-right' },
  month: { down: 'chevron-left', up: 'chevron-right' },
} as const

interface StepperProps {
  kind: keyof typeof KINDS
  text: string
  atStart?: boolean
  atEnd?: boolean
  onStep(step: 1 | -1): void
}

const Stepper = ({ kind, text, atStart, atEnd, onStep }: StepperProps): ReactNode => {
  const { outline } = usePalette()
  return (
    <Row gap={0} style={kind === 'length' && [styles.field, { borderColor: outline }]}>
      <IconButton
        icon={KINDS[kind].down}
        ink="accent"
        label={t(`stepDown.${kind}`)}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <LiveText kind="strong" centred style={styles.text}>
        {text}
      </LiveText>
      <IconButton
        icon={KINDS[kind].up}
        ink="accent"
        label={t(`stepUp.${kind}`)}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
  field: { flexGrow: 1, minWidth: 160, borderWidth: 1, borderRadius: RADII.control },
})

export default Stepper
