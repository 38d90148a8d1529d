import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { filled, inked } from '@/config/paint.config'
import { RADII, type Tone } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import Text from './Text'

const Pill = ({ tone, label }: { tone: Tone; label: string }): ReactNode => {
  const { fill, text } = usePalette().tones[tone]
  return (
    <View style={[styles.pill, filled(fill)]}>
      <Text kind="label" style={inked(text)}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: { minHeight: 28, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: 11, borderRadius: RADII.pill },
})

export default memo(Pill)
