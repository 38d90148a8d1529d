import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, type ViewStyle } from 'react-native'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import { FONTS, RADII } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'

interface SearchBoxProps extends Pick<TextInputProps, 'onFocus' | 'onSubmitEditing' | 'maxLength'> {
  label: string
  value: string
  style?: StyleProp<ViewStyle>
  onChange(text: string): void
}

const SearchBox = ({ label, value, style, onChange, ...input }: SearchBoxProps): ReactNode => {
  const { card, border, text, muted } = usePalette()
  return (
    <Row gap={2} style={[styles.box, { backgroundColor: card, borderColor: border }, style]}>
      <Icon name="search" size={22} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChange}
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
    borderRadius: RADII.control,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
})

export default SearchBox
