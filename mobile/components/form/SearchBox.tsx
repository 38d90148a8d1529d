import { type ReactNode, useState } from 'react'
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, type ViewStyle } from 'react-native'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import { FONTS, NO_OUTLINE, RADII, ringOf } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'

interface SearchBoxProps extends Pick<TextInputProps, 'onSubmitEditing' | 'maxLength'> {
  label: string
  value: string
  style?: StyleProp<ViewStyle>
  onChange(text: string): void
}

const SearchBox = ({ label, value, style, onChange, ...input }: SearchBoxProps): ReactNode => {
  const { card, border, accent, text, muted } = usePalette()
  const [focused, setFocused] = useState(false)
  const edge = focused ? { borderColor: accent, ...ringOf(accent) } : { borderColor: border }
  return (
    <Row gap={2} style={[styles.box, { backgroundColor: card }, style, edge]}>
      <Icon name="search" size={22} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: text }]}
        {...input}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  box: { paddingLeft: 12, borderWidth: 1, borderRadius: RADII.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 6,
    ...NO_OUTLINE,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
})

export default SearchBox
