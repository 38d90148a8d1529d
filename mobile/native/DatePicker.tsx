import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import Sheet from '@/components/overlay/Sheet'
import Button from '@/components/ui/Button'
import { usePalette } from '@/context/PaletteContext'
import { t, voice } from '@/lang/i18n'
import type { DatePickerProps } from '@/types/adapters'
import { firstShown, toPickerOptions, toWallClock } from './wallClock'

/** The library's own component resets the open dialog whenever it is given a new callback. */
const AndroidDialog = (props: DatePickerProps): null => {
  const { mode } = props
  const options = useEffectEvent(() => toPickerOptions(props))
  const pick = useEffectEvent((date: Date) => props.onPick(toWallClock(mode, date)))
  const dismiss = useEffectEvent(() => props.onDismiss())

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options(),
      mode,
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    })
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}

/** iOS has no dialog for this, and its picker reports every turn of a wheel. */
const IosSheet = (props: DatePickerProps): ReactElement => {
  const { mode, title, onPick, onDismiss } = props
  const [value, setValue] = useState(firstShown(props))
  return (
    <Sheet
      flush
      title={title}
      footer={<Button label={t('common.done')} onPress={() => onPick(value)} />}
      onClose={onDismiss}
    >
      <DateTimePicker
        {...toPickerOptions({ ...props, value })}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={voice.locale}
        accentColor={usePalette().accent}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(toWallClock(mode, date))}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } })

export default Platform.OS === 'android' ? AndroidDialog : IosSheet
