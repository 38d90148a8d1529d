import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ToastConfigParams } from 'react-native-toast-message'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { FLOATING, type Ink, RADII, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import type { ToastKind } from '@/services/ToastService'

const LOOKS: Record<ToastKind, { icon: IconName; fill: Ink; ink: Ink }> = {
  done: { icon: 'check-circle', fill: 'inverse', ink: 'onInverse' },
  news: { icon: 'notifications-active', fill: 'inverse', ink: 'onInverse' },
  failed: { icon: 'error', fill: 'danger', ink: 'onBrand' },
}

const ToastCard = ({ type, text1, isVisible, props, onPress }: ToastConfigParams<{ extra?: ReactNode }>): ReactNode => {
  const palette = usePalette()
  const { icon, fill, ink } = LOOKS[type as ToastKind]
  return (
    <View role="alert" style={styles.room}>
      {isVisible && (
        <View style={[styles.toast, { backgroundColor: palette[fill] }]}>
          <Touchable style={styles.message} onPress={onPress}>
            <Icon name={icon} size={22} ink={ink} />
            <Text kind="detail" ink={ink} grow>
              {text1}
            </Text>
            {type === 'news' && <Icon name="chevron-right" ink={ink} />}
          </Touchable>
          {props.extra}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  room: { width: '100%', maxWidth: SIZES.column, paddingHorizontal: 12 },
  toast: { ...FLOATING, borderRadius: RADII.control },
  message: { flexDirection: 'row', alignItems: 'center', gap: SIZES.gap, padding: SIZES.inset },
})

export default ToastCard
