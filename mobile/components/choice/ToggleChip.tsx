import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable, { type TouchableProps } from '@/components/ui/Touchable'
import { edged, filled } from '@/config/paint.config'
import { FONTS } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'

interface ToggleChipProps extends TouchableProps {
  label: string
  icon?: IconName
  on: boolean
}

const ToggleChip = ({ label, icon, on, role = 'checkbox', style, ...rest }: ToggleChipProps): ReactNode => {
  const { brand, card, border } = usePalette()
  const ink = on ? 'onBrand' : 'text'
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : on}
      {...rest}
      style={[styles.chip, filled(on ? brand : card), edged(on ? brand : border), style]}
    >
      {icon && <Icon name={icon} size={18} ink={ink} />}
      <Text kind="detail" ink={ink} style={[styles.label, on && styles.on]}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: 22,
  },
  label: { flexShrink: 1 },
  on: { fontFamily: FONTS.semibold },
})

export default ToggleChip
