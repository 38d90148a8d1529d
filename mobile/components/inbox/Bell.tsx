import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '@/components/ui/IconButton'
import Text from '@/components/ui/Text'
import { useAuth } from '@/context/AuthContext'
import { usePalette } from '@/context/PaletteContext'
import { useInbox } from '@/hooks/useInbox'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

const Bell = (): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const { requireUser } = useAuth()
  const { onBrand, header } = usePalette()
  const count = useInbox().firstPage?.unreadCount ?? 0
  const label = count > 0 ? `${t('inbox.title')}, ${t('inbox.unread', { count })}` : t('inbox.title')
  return (
    <IconButton
      icon="notifications"
      ink="onBrand"
      label={label}
      onPress={() => requireUser(() => navigation.navigate('Notifications'))}
    >
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: onBrand, borderColor: header }]}>
          <Text kind="label" ink="brand" allowFontScaling={false} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </IconButton>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 21,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: 11,
  },
  count: { fontSize: 11, lineHeight: 17, textAlign: 'center' },
})

export default Bell
