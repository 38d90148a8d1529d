import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge } from 'react-native-paper'
import IconButton from '@/components/ui/IconButton'
import { FONTS } from '@/config/theme.config'
import { useAuth } from '@/context/AuthContext'
import { usePalette } from '@/context/PaletteContext'
import { useInbox } from '@/hooks/useInbox'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

const Bell = (): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const { requireUser } = useAuth()
  const { onBrand, brand } = usePalette()
  const count = useInbox().firstPage?.unreadCount ?? 0
  const label = count > 0 ? `${t('inbox.title')}, ${format.unread(count)}` : t('inbox.title')
  return (
    <IconButton
      icon="notifications"
      ink="onBrand"
      label={label}
      onPress={() => requireUser(() => navigation.navigate('Notifications'))}
    >
      {count > 0 && (
        <Badge size={18} allowFontScaling={false} style={[styles.badge, { backgroundColor: onBrand, color: brand }]}>
          {format.badge(count)}
        </Badge>
      )}
    </IconButton>
  )
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 3, right: 1, fontFamily: FONTS.bold, fontSize: 11 },
})

export default memo(Bell)
